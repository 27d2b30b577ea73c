import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { ownTracesOverlay, traceIdAt } from '../../components/map/own-traces-overlay.js';
import { useRead } from '../../components/use-read.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { TOPICS } from '../../rules/topics.js';
import { tilesInView } from '../../rules/track/tiles.js';

const NOTHING = [];

/** The layer of the user's finished traces, and which of them lies under a tap. */
export const useOwnTraces = (view) => {
  const { ownTraces } = useServices();
  const isOn = useAppStore('preferences', ({ settings }) => settings.showOwnTraces);
  const isFocused = useIsFocused();
  const tiles = isOn && view ? tilesInView(view) : NOTHING;

  useRead([...TOPICS.library, 'tiling'], ownTraces.catchUp, { enabled: isOn && isFocused });
  const { data: parts = NOTHING } = useRead(
    [...TOPICS.tiles, tiles],
    () => ownTraces.readTiles(tiles),
    { structuralSharing: false },
  );

  return {
    overlay: useMemo(() => ownTracesOverlay(parts), [parts]),
    traceIdAt: (tap) => view && traceIdAt(parts, tap, view.zoom),
  };
};
