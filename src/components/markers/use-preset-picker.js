import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { markerIcon, presetName, valueName } from '../../rules/survey/describe-marker.js';
import { choiceId, valueChoices } from '../../rules/survey/preset-choices.js';
import { useBusyAction } from '../use-busy-action.js';

/**
 * Picking a preset and then, if it asks for one, its value. Each step is saved by `save(choice)`,
 * so leaving halfway keeps the preset. `asking` is the choice whose values are on offer.
 */
export const usePresetPicker = ({ choices, save, onDone }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(null);

  const [handlePick] = useBusyAction(async (choice) => {
    await save(choice);
    if (valueChoices(choice).length > 0) setAsking(choice);
    else onDone();
  });

  const tiles = (asking ? valueChoices(asking) : choices).map((choice) => ({
    key: `${choiceId(choice)} ${choice.value}`,
    label: asking ? valueName(t, choice.preset, choice.value) : presetName(t, choice),
    icon: asking ? null : markerIcon(choice),
    onPress: () => handlePick(choice),
  }));

  return { asking, tiles };
};
