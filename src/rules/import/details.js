import { MAX_TAG_COUNT, MAX_TEXT_LENGTH, splitTags } from '@treadline/contract/trace-details.js';
import { MAX_NAME_LENGTH, shorten } from '../gpx/limits.js';
import { waypointToMarker } from '../gpx/waypoints.js';
import { createZoneFinder } from '../zones.js';

const FILE_EXTENSIONS = /(.)(\.gpx)?(\.gz)?$/i;
/** That app gives every track the same name, in the phone's language, with its own name in it. */
const APPS_OWN_NAME = /OSMTracker/i;

const oneLine = (text, length) => shorten(text.replace(/\s+/g, ' '), length).trim();

/** A document's title is the user's own, but only the tracks' names can tell outings apart. */
const chooseName = ({ title }, track, { tracks, fileName }) => {
  const trackName = APPS_OWN_NAME.test(track.name) ? '' : track.name;
  const isTellingApart = track.name !== (track === tracks[0] ? tracks.at(-1) : tracks[0]).name;
  return (
    (isTellingApart && trackName) ||
    title ||
    trackName ||
    fileName.normalize('NFC').replace(FILE_EXTENSIONS, '$1')
  );
};

/**
 * The name, description and tags of a trace that starts in `track`.
 *
 * @param tracks The track that each of the file's traces starts in.
 */
export const importedDetails = (found, track, { tracks, fileName }) => {
  const name = oneLine(chooseName(found, track, { tracks, fileName }), MAX_NAME_LENGTH);
  const description = oneLine(found.description || track.description, MAX_TEXT_LENGTH);
  const tags = splitTags(found.keywords.join()).slice(0, MAX_TAG_COUNT);
  const importedWords = [description, ...tags].filter(Boolean);
  return { name, importedName: name, description, tags, importedWords };
};

/** A file's description and tags were not written for publication, so the user must see them first. */
export const hasUnseenWords = ({ description, tags, importedWords }) =>
  [description, ...tags].some((text) => importedWords.includes(text));

export const withoutImportedWords = ({ description, tags, importedWords }) => ({
  description: importedWords.includes(description) ? '' : description,
  tags: tags.filter((tag) => !importedWords.includes(tag)),
});

export const markersOutside = (zones, { waypoints, creator }) => {
  const { zoneAt } = createZoneFinder(zones);
  return waypoints
    .map((waypoint) => waypointToMarker(waypoint, creator))
    .filter((marker) => !zoneAt(marker));
};
