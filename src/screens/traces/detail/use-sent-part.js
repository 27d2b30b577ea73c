import { useRead } from '../../../components/use-read.js';
import { useServices } from '../../../context/ServicesContext.js';
import { joinBounds } from '../../../rules/geo.js';
import { isUnanswered, mayBeOnline, sentRanges } from '../../../rules/receipts.js';

/** TraceMap's props, such that it frames and marks all that went, whatever is trimmed since. */
export const useSentPart = (trace, cut) => {
  const { review } = useServices();
  const sent = mayBeOnline(trace) && cut?.trace.trackKey === trace.trackKey && sentRanges(trace);
  const { data: figures } = useRead(
    ['sentFigures', trace.trackKey, sent],
    () => sent && review.readFigures(trace, ...sent),
  );
  const { ends, bounds } = (sent && figures) || {};
  return {
    sent,
    canRetry: isUnanswered(trace),
    cut: ends ? { ...cut, ends } : cut,
    bounds: ends ? joinBounds(trace.bounds, bounds) : trace.bounds,
  };
};
