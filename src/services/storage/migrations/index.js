import firstSchema from './01-first-schema.js';
import activeTracePerOwner from './02-active-trace-per-owner.js';
import uploadReceipts from './03-upload-receipts.js';
import lastNearbyArea from './04-last-nearby-area.js';
import packedPoints from './05-packed-points.js';
import surveyMarkers from './06-survey-markers.js';
import mapChecksAndTiles from './07-map-checks-and-tiles.js';
import importsAndSearch from './08-imports-and-search.js';
import losses from './09-losses.js';

/** Step N takes the schema to version N. A released step never changes. */
export const MIGRATIONS = [
  firstSchema,
  activeTracePerOwner,
  uploadReceipts,
  lastNearbyArea,
  packedPoints,
  surveyMarkers,
  mapChecksAndTiles,
  importsAndSearch,
  losses,
];
