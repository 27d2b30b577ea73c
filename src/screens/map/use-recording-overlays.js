import { useMemo } from 'react';
import { joinTracks, markersOverlay, trackOverlay } from '../../components/map/overlays.js';
import { useTraceLine } from '../../components/map/use-trace-line.js';
import { useRead } from '../../components/use-read.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { TOPICS } from '../../rules/topics.js';

const NO_MARKERS = [];

/**
 * The line and markers of the trace being recorded. The line is two sources, a long history that
 * seldom changes and a short tail, so that a fix costs the same at any length.
 */
export const useRecordingOverlays = (view) => {
  const services = useServices();
  const { trace, tail, settledSeq } = useAppStore('recorder');

  const settledRanges = settledSeq < 0 ? [] : [{ fromSeq: 0, toSeq: settledSeq }];
  const history = useTraceLine(trace, settledRanges, view);
  const historyOverlay = useMemo(() => trackOverlay(history, { id: 'track-history' }), [history]);
  const tailOverlay = useMemo(() => trackOverlay(tail, { id: 'track-tail' }), [tail]);

  const { data: markers = NO_MARKERS } = useRead(TOPICS.markers(trace?.id), () =>
    trace ? services.markers.list(trace.id) : NO_MARKERS,
  );
  const markerOverlay = useMemo(() => markersOverlay(markers), [markers]);

  return { markers, markerOverlay, lineOverlay: joinTracks(historyOverlay, tailOverlay) };
};
