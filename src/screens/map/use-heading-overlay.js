import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { headingOverlay } from '../../components/map/heading-overlay.js';
import { useServices } from '../../context/ServicesContext.js';

export const useHeadingOverlay = (fix, view) => {
  const { heading } = useServices();
  const [headingDeg, setHeadingDeg] = useState(null);
  const zoom = view?.zoom;
  useFocusEffect(useCallback(() => heading.watch(setHeadingDeg), [heading]));
  return useMemo(() => headingOverlay({ place: fix, headingDeg, zoom }), [fix, headingDeg, zoom]);
};
