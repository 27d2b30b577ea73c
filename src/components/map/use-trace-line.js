import { useServices } from '../../context/ServicesContext.js';
import { snapView } from '../../rules/track/view.js';
import { useAsyncRead } from '../use-async-read.js';

const NO_LINES = [];

/**
 * The lines of a trace's `ranges`, detailed inside `view` (what BaseMap's onViewChange gave, or
 * null). It reads again only when the ranges change or the view has moved far enough to matter.
 */
export const useTraceLine = (trace, ranges, view) => {
  const { review } = useServices();
  const snapped = view && snapView(view);
  const traceId = trace && ranges?.length > 0 ? trace.id : null;

  const { data } = useAsyncRead(
    async () => traceId && { traceId, lines: await review.readLine(trace, ranges, snapped) },
    [traceId, trace?.trackKey, JSON.stringify(ranges), traceId && snapped?.key],
  );

  return data && data.traceId === traceId ? data.lines : NO_LINES;
};
