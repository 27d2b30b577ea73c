import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { useOpenUrl } from '../../components/use-open-url.js';
import { mapColors, radii, space } from '../../config/theme.js';
import { useFormat } from '../../context/ServicesContext.js';
import { themedStyles, useColors } from '../../context/ThemeContext.js';

const ICONS = {
  identifiable: 'person-outline',
  trackable: 'footsteps-outline',
  anonymous: 'ellipsis-horizontal',
};

const keepOnOneLine = (text) => text.replaceAll(' ', '\u00a0');

const PublicTraceItem = ({ trace, isSelected, onSelect }) => {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const openUrl = useOpenUrl();
  const { kind, user, url, pointCount } = trace;

  const date = trace.startedAt && keepOnOneLine(format.date(trace.startedAt));
  const extent =
    kind === 'anonymous'
      ? t('nearby.trace.points', { count: pointCount, points: format.count(pointCount) })
      : t('nearby.trace.lengthHere', { distance: format.distance(trace.lengthM) });

  return (
    <View style={[styles.item, isSelected && styles.selectedItem]}>
      <Row
        isPlain
        aria-expanded={isSelected}
        leading={
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            <Icon name={ICONS[kind]} />
          </View>
        }
        title={trace.description || trace.name || t(`nearby.trace.titles.${kind}`)}
        detail={user ? t('nearby.trace.contributorAndDate', { user, date }) : date}
        trailing={
          <Icon name={isSelected ? 'chevron-up' : 'chevron-down'} color={colors.textFaint} />
        }
        onPress={() => onSelect(isSelected ? null : trace)}
      >
        <AppText variant="secondary">{extent}</AppText>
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
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.screen,
  },
  selectedBadge: { backgroundColor: mapColors.highlight },
}));

export default memo(PublicTraceItem);
