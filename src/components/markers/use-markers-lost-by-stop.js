import { useAppStore } from '../../context/ServicesContext.js';
import { MIN_TRACE_POINTS } from '../../rules/track/ranges.js';
import { useMarkerList } from './use-marker-list.js';

const idIfTooShort = ({ trace }) =>
  trace?.storedPointCount < MIN_TRACE_POINTS ? trace.id : undefined;

/** How many markers Stop would erase now, by discarding a trace that is too short. */
export const useMarkersLostByStop = () =>
  useMarkerList(useAppStore('recorder', idIfTooShort)).list.length;
