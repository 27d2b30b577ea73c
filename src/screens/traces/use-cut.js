import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { keptRange } from '../../rules/track/ranges.js';
import { usePacedRead } from './use-paced-read.js';

/**
 * What the trim and today's zones leave of a trace: `data` is `{ trace, plan, ends, figures }`, all
 * of the same moment.
 */
export const useCut = (trace) => {
  const { publishing, review } = useServices();
  const zones = useAppStore('preferences', (state) => state.zones);
  const secret = useAppStore('preferences', (state) => state.publishingSecret);
  const kept = keptRange(trace);

  return usePacedRead(['cut', trace.trackKey, kept, zones, secret], async () => {
    const { ends, ...figures } = await review.readFigures(trace, kept);
    return { trace, plan: await publishing.plan(trace), ends, figures };
  });
};
