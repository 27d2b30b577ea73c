import { useServices } from '../../context/ServicesContext.js';
import { TOPICS } from '../../rules/topics.js';
import { useRead } from '../use-read.js';

const NO_MARKERS = [];

/** What `useRead` gives, with the markers as `list`. With no trace, it is empty. */
export const useMarkerList = (traceId) => {
  const { markers } = useServices();
  const read = useRead(TOPICS.markers(traceId), () => traceId && markers.list(traceId));
  return { ...read, list: (!read.isLoading && read.data) || NO_MARKERS };
};
