import { MARKER_PRESETS } from '../markers.js';
import { GPX_CREATOR } from './writer.js';

/**
 * A marker as other apps show it. A preset gives the name, and the type lets an import find the
 * preset again in any language.
 */
export const markerToWaypoint = (marker, presetLabel) =>
  marker.preset
    ? { ...marker, name: presetLabel(marker.preset), description: marker.note, type: marker.preset }
    : { ...marker, name: marker.note };

/** Another app's name, description and comment all go into the note, each said once. */
export const waypointToMarker = (waypoint, creator) => {
  const { timeMs, lat, lon, ele, name, description, comment, type, record } = waypoint;
  const preset = creator === GPX_CREATOR && MARKER_PRESETS.includes(type) ? type : null;
  const texts = new Set(preset ? [description] : [name, description, comment]);
  return { timeMs, lat, lon, ele, preset, note: [...texts].filter(Boolean).join('\n'), ...record };
};
