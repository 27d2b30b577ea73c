import { useMemo } from 'react';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { orderChoices } from '../../rules/survey/preset-choices.js';
import { TOPICS } from '../../rules/topics.js';
import { useRead } from '../use-read.js';

/** Every preset, with the recent ones first. */
export const usePresetChoices = () => {
  const { markers } = useServices();
  const ownPresets = useAppStore('preferences', ({ settings }) => settings.ownPresets);
  const { data: recentIds } = useRead(TOPICS.recentPresets, markers.listRecentPresets);
  return useMemo(() => orderChoices(recentIds ?? [], ownPresets), [recentIds, ownPresets]);
};
