import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import { useFormat } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';
import { mayBeOnline, mayBeOnlineOutside, receiptsToShow } from '../../../rules/receipts.js';
import { keptRanges } from '../../../rules/track/ranges.js';

/** The figures follow today's trim. Where something else went online, this says so beside them. */
const FiguresNote = ({ trace }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const receipts = mayBeOnline(trace) ? receiptsToShow(trace) : [];
  const sentCounts = receipts.flatMap(({ pointCount }) => pointCount ?? []);
  const sentCount = Math.max(0, ...sentCounts);
  const wentBeyond = sentCount > trace.pointCount || mayBeOnlineOutside(trace, keptRanges(trace));
  const differs = wentBeyond || sentCounts.some((count) => count !== trace.pointCount);
  if (receipts.length === 0 || !differs) return null;

  return (
    <AppText variant="secondary" color={wentBeyond && colors.warning}>
      {sentCounts.length === receipts.length
        ? t('traces.figures.otherThanSent', { points: format.count(sentCount) })
        : t('traces.figures.maybeLessThanSent')}
    </AppText>
  );
};

export default FiguresNote;
