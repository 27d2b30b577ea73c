import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { usePacedRead } from './use-paced-read.js';

/**
 * What the trim and today's zones leave of a trace: `data` is `{ trace, plan, ends, figures }`, all
 * of the same moment.
 */
export const useCut = (trace) => {
  const { publishing, review } = useServices();
  const zones = useAppStore('preferences', (state) => state.zones);
  const secret = useAppStore('preferences', (state) => state.publishingSecret);

  return usePacedRead(['cut', trace.trackKey, trace.trim, zones, secret], async () => {
    const { ends, ...figures } = await review.readKeptFigures(trace);
    return { trace, plan: await publishing.plan(trace), ends, figures };
  });
};
