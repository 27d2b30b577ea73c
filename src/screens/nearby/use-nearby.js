import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { NOTHING_NEARBY } from '../../services/nearby/nearby.js';

/** Loads the public traces in `view`, which may be null, while the screen is in front. */
export const useNearby = (view) => {
  const { nearby } = useServices();
  const viewer = useId();
  const bounds = useIsFocused() ? view?.bounds : undefined;

  useEffect(() => {
    if (bounds) nearby.show(viewer, bounds);
    else nearby.hide(viewer);
  }, [nearby, viewer, bounds]);
  useEffect(() => () => nearby.hide(viewer), [nearby, viewer]);

  return useAppStore('nearby', (state) => (state.viewer === viewer ? state : NOTHING_NEARBY));
};
