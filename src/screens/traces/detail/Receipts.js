import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import { useFormat } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';
import { isUnanswered, mayBeOnline, receiptsToShow } from '../../../rules/receipts.js';
import { subtractRanges } from '../../../rules/track/range-sets.js';
import { totalLength } from '../../../rules/track/ranges.js';

const Detail = ({ label, value, children }) =>
  Boolean(value) && (
    <View style={styles.detail}>
      <AppText variant="secondary">{label}</AppText>
      <AppText selectable>{value}</AppText>
      {children}
    </View>
  );

const SentDetails = ({ description, tags, visibility }) => {
  const { t } = useTranslation();
  return (
    <>
      <Detail label={t('traces.form.description')} value={description} />
      <Detail label={t('traces.form.tags')} value={tags.join(', ')} />
      <Detail
        label={t('common.visibility.label')}
        value={t(`common.visibility.names.${visibility}`)}
      />
    </>
  );
};

const SentPoints = ({ trace, plan, receipt: { ranges, pointCount } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const label = t('traces.figures.points');
  if (!ranges) return <Detail label={label} value={t('upload.receipt.pointsUnknown')} />;

  const warn = (key, count) =>
    mayBeOnline(trace) &&
    count > 0 && (
      <AppText variant="secondary" color={colors.warning}>
        {t(key, { points: format.count(count) })}
      </AppText>
    );
  const value = t(mayBeOnline(trace) ? 'upload.receipt.pointsOnMap' : 'upload.receipt.points', {
    points: format.count(pointCount),
  });
  return (
    <Detail label={label} value={value}>
      {plan && warn('upload.receipt.hiddenSince', totalLength(subtractRanges(ranges, plan.ranges)))}
      {warn('upload.receipt.erasedSince', pointCount - totalLength(ranges))}
    </Detail>
  );
};

/** What went to OpenStreetMap, or may have, whatever has been edited since. */
const Receipts = ({ trace, plan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isInDoubt = isUnanswered(trace);
  const title = t(isInDoubt ? 'upload.receipt.unansweredTitle' : 'upload.receipt.title');
  const hint = isInDoubt
    ? t('upload.receipt.retryHint', { points: format.count(plan?.pointCount) })
    : t('upload.receipt.editHint');

  return receiptsToShow(trace).map((receipt) => (
    <Card key={receipt.id ?? 'unknown'} title={title}>
      {receipt.sentAtMs !== null && (
        <AppText variant="secondary">{format.dateTime(receipt.sentAtMs)}</AppText>
      )}
      {receipt.details && <SentDetails {...receipt.details} />}
      <SentPoints trace={trace} plan={plan} receipt={receipt} />
      {mayBeOnline(trace) && <AppText variant="caption">{hint}</AppText>}
    </Card>
  ));
};

const styles = StyleSheet.create({
  detail: { gap: 2 },
});

export default Receipts;
