import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { markersAt } from '../map/markers-at.js';
import { markersOverlay } from '../map/markers-overlay.js';
import MarkerSheet from './MarkerSheet.js';
import { useMarkerList } from './use-marker-list.js';

/** Which markers have room for their icons is worked out this often in each zoom level. */
const LAYOUTS_PER_ZOOM = 2;

/**
 * The markers of `trace`, if there is one, for a screen with a map. The screen renders `sheet`.
 * `handlePress` returns whether the tap hit a marker.
 */
export const useMarkers = (trace) => {
  const navigation = useNavigation();
  const [opened, setOpened] = useState(null);
  const traceId = trace?.id;
  const read = useMarkerList(traceId);

  const handlePress = (place, view) => {
    const candidates = view ? markersAt(read.list, place, view.zoom) : [];
    if (candidates.length > 0) setOpened({ candidates });
    return candidates.length > 0;
  };

  return {
    ...read,
    handlePress,
    handleLongPress: (place) =>
      trace ? setOpened({ place }) : navigation.navigate('ZoneEditor', place),
    open: (marker, startsWith) => setOpened({ candidates: [marker], startsWith }),
    sheet: trace && opened && (
      <MarkerSheet traceId={traceId} {...opened} onClose={() => setOpened(null)} />
    ),
  };
};

export const useMarkersOverlay = (markers, view) => {
  const zoom = Math.floor((view?.zoom ?? 0) * LAYOUTS_PER_ZOOM) / LAYOUTS_PER_ZOOM;
  return useMemo(() => markersOverlay(markers ?? [], zoom), [markers, zoom]);
};
