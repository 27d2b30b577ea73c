import { useMemo } from 'react';
import { joinTracks, trackOverlay } from '../../components/map/overlays.js';
import { useTraceLine } from '../../components/map/use-trace-line.js';
import { useAppStore } from '../../context/ServicesContext.js';

/**
 * The line of the trace being recorded. It is two sources, a long history that
 * seldom changes and a short tail, so that a fix costs the same at any length.
 */
export const useRecordingLine = (view) => {
  const { trace, tail, settledSeq } = useAppStore('recorder');

  const settledRanges = settledSeq < 0 ? [] : [{ fromSeq: 0, toSeq: settledSeq }];
  const history = useTraceLine(trace, settledRanges, view);
  const historyOverlay = useMemo(() => trackOverlay(history, { id: 'track-history' }), [history]);
  const tailOverlay = useMemo(() => trackOverlay(tail, { id: 'track-tail' }), [tail]);

  return joinTracks(historyOverlay, tailOverlay);
};
