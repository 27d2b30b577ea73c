import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import StatusChip from '../../components/StatusChip.js';
import TrackOutline from '../../components/TrackOutline.js';
import { useOpenUrl } from '../../components/use-open-url.js';
import { useRead } from '../../components/use-read.js';
import { radii, space } from '../../config/theme.js';
import { useFormat, useServices } from '../../context/ServicesContext.js';
import { themedStyles, useColors } from '../../context/ThemeContext.js';
import { countPointsInView, lengthInViewM } from '../../rules/nearby/in-view.js';
import { outlineOf, paceOf } from '../../rules/nearby/public-traces.js';
import { TOPICS } from '../../rules/topics.js';

const keepOnOneLine = (text) => text.replaceAll(' ', '\u00a0');

const PublicTraceItem = ({ trace, viewBounds, isSelected, onSelect }) => {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const openUrl = useOpenUrl();
  const { ownUploads } = useServices();
  const { kind, user, url } = trace;
  const outline = useMemo(() => outlineOf(trace), [trace]);
  const { data: isOwn } = useRead(
    [...TOPICS.library, 'ownUpload', trace.key, trace.lines[0][0]],
    () => ownUploads.includes(trace),
  );

  const date = trace.startedAt && keepOnOneLine(format.date(trace.startedAt));
  const extent = useMemo(() => {
    if (kind !== 'anonymous') {
      const distance = format.distance(lengthInViewM(trace, viewBounds));
      return t('nearby.trace.lengthHere', { distance });
    }
    const count = countPointsInView([trace], viewBounds);
    return t('nearby.trace.points', { count, points: format.count(count) });
  }, [t, format, kind, trace, viewBounds]);
  const speed = format.speed(trace.speedMps);

  return (
    <View style={[styles.item, isSelected && styles.selectedItem]}>
      <Row
        isPlain
        aria-expanded={isSelected}
        leading={<TrackOutline lines={outline} />}
        title={
          trace.description ||
          trace.name ||
          t(`nearby.trace.titles.${paceOf(trace) ?? kind}`, { speed })
        }
        detail={[user, date].filter(Boolean).join(' · ')}
        trailing={
          <Icon name={isSelected ? 'chevron-up' : 'chevron-down'} color={colors.textFaint} />
        }
        onPress={() => onSelect(isSelected ? null : trace)}
      >
        <AppText variant="secondary">{extent}</AppText>
        {isOwn && <StatusChip tone="success" icon="person-outline" label={t('nearby.trace.own')} />}
      </Row>
      {isSelected && url && (
        <Button
          role="link"
          variant="secondary"
          icon="open-outline"
          label={t('nearby.trace.open')}
          onPress={() => openUrl(url)}
        />
      )}
      {isSelected && !url && (
        <AppText variant="secondary">{t(`nearby.trace.whyNoPage.${kind}`)}</AppText>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  item: {
    gap: space.sm,
    padding: 12,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selectedItem: { borderColor: colors.accent },
}));

export default memo(PublicTraceItem);
