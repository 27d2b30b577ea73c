import { foldText } from '../search-text.js';
import { markerTags, presetName } from './describe-marker.js';
import { PRESETS, PRESET_IDS } from './presets.js';
import { writeTags } from './tags.js';

/** @typedef {Pick<Marker, 'preset' | 'value' | 'ownPreset'>} PresetChoice */

export const NO_PRESET = { preset: null, value: null, ownPreset: null };

export const choiceId = ({ preset, ownPreset }) => preset ?? ownPreset?.id;

/** The recent presets, then the user's own in their order, then the rest. */
export const orderChoices = (recentIds, ownPresets) => {
  const all = [
    ...ownPresets.map((ownPreset) => ({ ...NO_PRESET, ownPreset })),
    ...PRESET_IDS.map((preset) => ({ ...NO_PRESET, preset })),
  ];
  const recent = recentIds.flatMap((id) => all.find((choice) => choiceId(choice) === id) ?? []);
  return [...new Set([...recent, ...all])];
};

/** The answers to what a choice still asks, if it asks anything. */
export const valueChoices = (choice) =>
  ((!choice.value && PRESETS[choice.preset]?.values) || []).map((value) => ({ ...choice, value }));

/**
 * Finds by name or by tag. "Bakery" finds that kind of shop, and "shop" finds Shop alone. Names
 * whose words begin as typed come first.
 */
export const searchChoices = (t, choices, query) => {
  const words = foldText(query).split(/\s+/);
  const isMatch = (choice) => {
    const text = foldText(`${presetName(t, choice)} ${writeTags(markerTags(choice))}`);
    return words.every((word) => text.includes(word));
  };
  const beginsAsTyped = (choice) =>
    words.every((word) => ` ${foldText(presetName(t, choice))}`.includes(` ${word}`));
  const found = choices.flatMap((choice) =>
    isMatch(choice) ? [choice] : valueChoices(choice).filter(isMatch),
  );
  return [...new Set([...found.filter(beginsAsTyped), ...found])];
};
