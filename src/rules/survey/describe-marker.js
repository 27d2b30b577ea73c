import { PRESETS } from './presets.js';

export const HOUSE_NUMBER_KEY = 'addr:housenumber';

/** A speed limit reads the same in every language. */
export const valueName = (t, preset, value) =>
  t(`presets.values.${PRESETS[preset].key}.${value}`, { defaultValue: value });

/** What the marker stands for, such as "Surface: Gravel", or null. */
export const presetName = (t, { preset, value, ownPreset }) => {
  if (!preset) return ownPreset?.name ?? null;
  const name = t(`presets.names.${preset}`);
  return value ? `${name}: ${valueName(t, preset, value)}` : name;
};

/** A marker's number and preset, or empty if it has neither. */
export const markerSubject = (t, marker) =>
  [marker.houseNumber, presetName(t, marker)].filter(Boolean).join(' · ');

const contentKind = ({ photo, audio }) => (photo && 'photo') || (audio && 'audio');

export const markerTitle = (t, marker) =>
  markerSubject(t, marker) || marker.note || t(`markers.kinds.${contentKind(marker) || 'plain'}`);

/** A key of MARKER_ICONS. */
export const markerIcon = (marker) =>
  marker.preset ||
  marker.ownPreset?.icon ||
  (marker.houseNumber && 'house') ||
  contentKind(marker) ||
  (marker.note ? 'note' : 'flag');

/** The OpenStreetMap tags of what the marker stands for. */
export const markerTags = ({ preset, value, ownPreset, houseNumber }) => ({
  ...(preset ? PRESETS[preset] : ownPreset)?.tags,
  ...(value && { [PRESETS[preset].key]: value }),
  ...(houseNumber && { [HOUSE_NUMBER_KEY]: houseNumber }),
});
