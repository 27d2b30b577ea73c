import { useMemo, useRef, useState } from 'react';
import { outlastDoubleTap } from '../../../components/outlast-double-tap.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useServices, useToast } from '../../../context/ServicesContext.js';
import {
  MAX_HOUSE_NUMBER_LENGTH,
  suggestHouseNumbers,
} from '../../../rules/survey/house-numbers.js';

/** A number begun any later is for a house further on than where the pad was opened. */
const OPENING_SPOT_LIFE_MS = 30_000;

/** What the pad's keys do. A number belongs where the user was at its first tap. */
export const useHouseNumbers = ({ traceId, markers, opening }) => {
  const services = useServices();
  const { clock } = services.adapters;
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const [savedIds, setSavedIds] = useState([]);
  const usedOpening = useRef(null);
  const typedAt = useRef(null);
  const suggestions = useMemo(() => suggestHouseNumbers(markers), [markers]);
  const lastSaved = markers.findLast(({ id }) => savedIds.includes(id));
  const numberFor = (side) => typed || suggestions[side];

  const type = (character) => {
    if (typed === '') {
      const isAtOpening =
        opening !== usedOpening.current && clock.nowMs() - opening.atMs < OPENING_SPOT_LIFE_MS;
      typedAt.current = isAtOpening ? opening.spot : services.spot.here().catch(toast.showError);
    }
    setTyped((before) => (before + character).slice(0, MAX_HOUSE_NUMBER_LENGTH));
  };

  const store = async (side) => {
    const begunAt = typed && typedAt.current;
    // Saving can take seconds, and keys pressed meanwhile begin the next number.
    usedOpening.current = opening;
    setTyped('');
    try {
      const spot = (await begunAt) || (await services.spot.here());
      const id = await services.markers.add(traceId, spot, { houseNumber: numberFor(side), side });
      setSavedIds([...savedIds, id]);
    } catch (error) {
      typedAt.current = begunAt;
      setTyped(typed);
      throw error;
    }
  };
  const [save, isSaving] = useBusyAction((side) => outlastDoubleTap(store(side)));
  const [undo] = useBusyAction(() =>
    outlastDoubleTap(services.markers.remove(traceId, lastSaved.id)),
  );

  return {
    typed,
    lastSaved,
    isSaving,
    numberFor,
    type,
    erase: () => setTyped(typed.slice(0, -1)),
    save,
    undo,
  };
};
