/**
 * A marker as other apps show it. A preset gives the name, and the type lets an import find the
 * preset again in any language.
 */
export const markerToWaypoint = (marker, presetLabel) =>
  marker.preset
    ? { ...marker, name: presetLabel(marker.preset), description: marker.note, type: marker.preset }
    : { ...marker, name: marker.note };
