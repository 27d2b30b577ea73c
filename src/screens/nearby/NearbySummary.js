import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import { sizes, space } from '../../config/theme.js';
import { useFormat, useServices } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';
import { boundsContain } from '../../rules/nearby/area.js';
import { countPointsInView } from '../../rules/nearby/in-view.js';
import { isPartial } from '../../rules/nearby/loaded-area.js';
import { describeFailure } from './describe-failure.js';

const summaryKey = ({ status, loaded, wayToMore }, viewBounds) => {
  if (status === 'loading') return 'nearby.summary.loading';
  if (wayToMore === 'zoomIn') return 'nearby.summary.full';
  if (isPartial(loaded)) return 'nearby.summary.partial';
  const isCovered = boundsContain(loaded.area.bounds, viewBounds);
  return isCovered ? 'nearby.summary.complete' : 'nearby.summary.edgeMissing';
};

/** Heads the list: says how many of the view's points are there, and offers the rest. */
const NearbySummary = ({ progress, viewBounds }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { nearby } = useServices();
  const format = useFormat();
  const { status, loaded, wayToMore } = progress;
  const count = useMemo(() => countPointsInView(loaded.traces, viewBounds), [loaded, viewBounds]);

  if (status === 'failed') return <Banner {...describeFailure(t, progress, nearby.retry)} />;
  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <AppText role="heading" aria-level={2} variant="section">
          {t('nearby.summary.title')}
        </AppText>
        <AppText role="status" variant="secondary">
          {t(summaryKey(progress, viewBounds), { count, points: format.count(count) })}
        </AppText>
      </View>
      {status === 'loading' && <ActivityIndicator aria-hidden color={colors.accent} />}
      {wayToMore === 'loadMore' && (
        <Button
          variant="secondary"
          label={t('nearby.summary.loadMore')}
          onPress={nearby.loadMore}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
  },
  words: { flexGrow: 1, flexBasis: '45%' },
});

export default NearbySummary;
