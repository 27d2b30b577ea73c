import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext.js';
import { useFindings } from '../check/use-findings.js';
import { usePacedRead } from '../use-paced-read.js';
import { useSentPart } from './use-sent-part.js';

const CHART_HEIGHT = 56;

/** The props of a TraceMap, and of an ElevationChart that moves a dot on it. */
export const useTraceView = (trace, cut) => {
  const { review } = useServices();
  const sentPart = useSentPart(trace, cut);
  const findings = useFindings(cut);
  const [pick, setPick] = useState(null);
  // A new trim, or an erasure under a zone, may cut the picked place away.
  const shape = JSON.stringify([trace.trackKey, trace.trim]);
  const picked = pick?.shape === shape ? pick.sample : null;
  const dot = usePacedRead(
    ['point', trace.trackKey, picked?.seq],
    () => picked && review.readPoint(trace, picked.seq),
  );
  const onPick = (sample) => setPick({ sample, shape });

  return {
    mapProps: { ...sentPart, stretches: findings?.stretches, dot: dot.data },
    chartProps: { trace, picked, onPick, height: CHART_HEIGHT },
  };
};
