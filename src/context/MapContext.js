import { createContext, useContext, useMemo } from 'react';

const MapContext = createContext(null);

/** Hands the entry's map view and style catalogue to every map. */
export const MapProvider = ({ MapView, mapStyles, children }) => {
  const provided = useMemo(() => ({ MapView, mapStyles }), [MapView, mapStyles]);
  return <MapContext value={provided}>{children}</MapContext>;
};

export const useMapKit = () => useContext(MapContext);
