import { useServices } from '../../context/ServicesContext.js';
import { snapView } from '../../rules/track/view.js';
import { useRead } from '../use-read.js';

const NO_LINES = [];

/**
 * The lines of a trace's `ranges`, detailed inside `view` (what BaseMap's onViewChange gave, or
 * null). It reads again only when the ranges change or the view has moved far enough to matter.
 */
export const useTraceLine = (trace, ranges, view) => {
  const { review } = useServices();
  const snapped = view && snapView(view);
  const traceId = trace && ranges?.length > 0 ? trace.id : null;

  const { data } = useRead(
    ['line', traceId, trace?.trackKey, ranges, traceId && snapped?.key],
    async ({ signal }) =>
      traceId && { traceId, lines: await review.readLine(trace, ranges, snapped, { signal }) },
    // Comparing thousands of vertices with the last answer's would cost more than drawing them.
    { structuralSharing: false },
  );

  return data && data.traceId === traceId ? data.lines : NO_LINES;
};
