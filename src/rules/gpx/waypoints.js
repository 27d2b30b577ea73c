import {
  HOUSE_NUMBER_KEY,
  markerSubject,
  markerTags,
  markerTitle,
} from '../survey/describe-marker.js';
import { MAX_HOUSE_NUMBER_LENGTH } from '../survey/house-numbers.js';
import { PRESETS, PRESET_IDS } from '../survey/presets.js';
import { readTags, writeTags } from '../survey/tags.js';
import { GPX_CREATOR } from './writer.js';

const ADDRESS_TYPE = 'address';

/**
 * A marker as other apps show it, with its tags as the comment. From those and the type, an import
 * finds the preset and the house number again in any language.
 */
export const markerToWaypoint = (t, marker) => {
  const { preset, ownPreset, note, photo, audio } = marker;
  const name = markerSubject(t, marker);
  if (!name) return { ...marker, name: photo || audio ? markerTitle(t, marker) : note };
  const type = ownPreset ? null : (preset ?? ADDRESS_TYPE);
  return { ...marker, name, comment: writeTags(markerTags(marker)), description: note, type };
};

const readSubject = ({ type, comment }) => {
  const preset = PRESET_IDS.includes(type) ? type : null;
  if (!preset && type !== ADDRESS_TYPE) return null;
  const { tags } = readTags(comment ?? '');
  const { key, values = [] } = PRESETS[preset] ?? {};
  return {
    preset,
    ...(values.includes(tags[key]) && { value: tags[key] }),
    ...(tags[HOUSE_NUMBER_KEY]?.length <= MAX_HOUSE_NUMBER_LENGTH && {
      houseNumber: tags[HOUSE_NUMBER_KEY],
    }),
  };
};

/** Another app's name, description and comment all go into the note, each said once. */
export const waypointToMarker = (waypoint, creator) => {
  const { timeMs, lat, lon, ele, name, description, comment, record } = waypoint;
  const subject = creator === GPX_CREATOR ? readSubject(waypoint) : null;
  const texts = new Set(subject ? [description] : [name, description, comment]);
  const note = [...texts].filter(Boolean).join('\n');
  return { timeMs, lat, lon, ele, preset: null, ...subject, note, ...record };
};
