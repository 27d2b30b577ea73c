/** Fixed limits, all stated in doc/deployment.md. The adjustable ones are in environment.js. */

export const MAX_JSON_BYTES = 1_000_000;
export const MAX_UPLOAD_BYTES = 250_000_000;
export const MAX_OPEN_UPLOADS_PER_USER = 32;

export const CLIENT_SILENCE_MS = 120_000;
/** Lets the largest upload arrive over a 100 kbit/s link. */
export const MAX_REQUEST_MS = 6 * 3_600_000;

export const SESSION_LIFETIME_S = 365 * 86_400;
export const UPLOAD_RECORD_LIFETIME_S = 30 * 86_400;
/** How long OpenStreetMap may still be working on a file for which it gave no clear answer. */
export const UNKNOWN_OUTCOME_WAIT_S = 600;

export const MAX_NEARBY_PAGE = 999;
/** From OpenStreetMap's API usage policy. It holds for all processes together. */
export const OSM_DOWNLOAD_CONNECTIONS = 2;
