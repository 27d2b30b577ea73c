/**
 * What a write can change. A read's key starts with the topic that it depends on, and the read runs
 * again when a write names that topic.
 */
export const TOPICS = {
  library: ['library'],
  trace: (traceId) => ['trace', traceId],
  markers: (traceId) => ['markers', traceId],
  recentPresets: ['recentPresets'],
  mapCheck: (traceId) => ['mapCheck', traceId],
  tiles: ['tiles'],
};

/** A trace shows on its own screens and in lists. */
export const topicsOfTrace = (traceId) => [TOPICS.trace(traceId), TOPICS.library];

/** A trace's tiles are deleted with its points, and the map must not go on showing them. */
export const topicsOfErasure = (traceId) => [...topicsOfTrace(traceId), TOPICS.tiles];
