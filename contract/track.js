/** OpenStreetMap's importer fails a trace with more. */
export const MAX_TRACE_POINTS = 1_000_000;

/** Two points that are further apart than both of these are never joined by a line. */
export const SIGNAL_GAP = { distanceM: 100, durationMs: 60_000 };
