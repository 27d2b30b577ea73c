/** How wide and how high a box of nearby traces may be. */
export const MAX_NEARBY_SPAN_DEG = 0.25;

/** Allowed for when a span is measured: 0.55 - 0.3 is a little over 0.25 in floating point. */
export const SPAN_ROUNDING_DEG = 1e-9;

/** Set by OpenStreetMap. */
export const NEARBY_POINTS_PER_PAGE = 5_000;

export const NEARBY_CACHE_LIFETIME_S = 600;
