import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import { sizes, space } from '../../config/theme.js';
import { useFormat, useServices } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';
import { describeError } from '../../rules/app-error.js';
import { canGrow, isPartial } from '../../rules/nearby/picture.js';

const describeProgress = (t, { status, picture, points }) => {
  if (status === 'loading') return t('nearby.summary.loading', { points });
  if (canGrow(picture)) return t('nearby.summary.partial', { points });
  if (isPartial(picture)) return t('nearby.summary.full', { points });
  return t('nearby.summary.complete', { count: picture.pointCount, points });
};

/** Heads the list: says how much of the picture is there, and offers the rest. */
const NearbySummary = ({ status, picture, error }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { nearby } = useServices();
  const points = useFormat().count(picture.pointCount);

  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        title={t('nearby.errors.notUpdated')}
        message={describeError(t, error)}
        actionLabel={t('common.retry')}
        onAction={nearby.retry}
      />
    );
  }
  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <AppText role="heading" aria-level={2} variant="section">
          {t('nearby.summary.title')}
        </AppText>
        <AppText role="status" variant="secondary">
          {describeProgress(t, { status, picture, points })}
        </AppText>
      </View>
      {status === 'loading' && <ActivityIndicator aria-hidden color={colors.accent} />}
      {status === 'ready' && canGrow(picture) && (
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
