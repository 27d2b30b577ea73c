// OpenStreetMap's list of a user's traces tells two things about a file's content: its name, and
// where its first point is.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { roundDegrees } from '../track/stored-points.js';
import { groupBy } from '../group-by.js';

/**
 * @typedef {object} ImportOrigin What is kept of a trace's file until it has been looked for online.
 * @property {string} fileName
 * @property {string[]} starts Hashes of the trace's and the file's first positions, which may lie
 *   in an exclusion zone and so are not stored.
 */

/** Some loggers write local time as UTC, which is at most this far ahead. */
const MAX_TIME_ZONE_MS = 14 * 3_600_000;
const HASH_LENGTH = 12;

const hashPosition = ({ lat, lon }) =>
  bytesToHex(sha256(utf8ToBytes([lat, lon].map(roundDegrees).join()))).slice(0, HASH_LENGTH);

/** OpenStreetMap turns most characters into underscores, and a file may have been packed since. */
const comparableName = (fileName) =>
  fileName
    .normalize('NFC')
    .replace(/(\.(gpx|gz|bz2|zip))+$/i, '')
    .replace(/[^A-Za-z\d]+/g, '_')
    .toLowerCase();

/** Five decimals are a metre's grid, on which many journeys from one door start alike. */
const isPrecise = ({ lat, lon }) => [lat, lon].some((degrees) => degrees !== +degrees.toFixed(5));

/** @returns {ImportOrigin} */
export const originOf = (fileName, starts) => ({ fileName, starts: starts.map(hashPosition) });

/** Gives a function that finds, among the user's traces online, the one that holds an import. */
export const createOnlineMatcher = (onlineTraces) => {
  const startOf = ({ firstPoint }) => firstPoint && hashPosition(firstPoint);
  const tracesOfStart = groupBy(onlineTraces, startOf);

  return ({ importOrigin: origin, startedAt }) => {
    const name = comparableName(origin.fileName);
    // One that is still being processed has no first point yet, and its name must do.
    const candidates = [...origin.starts, null]
      .flatMap((start) => tracesOfStart.get(start) ?? [])
      .filter(({ uploadedAt }) => Date.parse(uploadedAt) + MAX_TIME_ZONE_MS >= startedAt);
    return (
      candidates.find(({ fileName }) => comparableName(fileName) === name) ??
      candidates.find(({ firstPoint }) => firstPoint && isPrecise(firstPoint))
    );
  };
};
