import { useServices } from '../../context/ServicesContext.js';
import { firstLabelLayerId, middleTileUrl } from '../../rules/map-style.js';
import { snapView } from '../../rules/track/view.js';
import { useRead } from '../use-read.js';

const RETRY_MS = 15_000;

const addressOf = (mapStyle) => (typeof mapStyle === 'string' ? mapStyle : null);

/** Why new parts of the map cannot load, if so. It asks when the view reaches new ground. */
export const useMapServerError = (mapStyle, view) => {
  const { mapServer, adapters } = useServices();
  const url = view && (addressOf(mapStyle) ?? middleTileUrl(mapStyle, view));
  const { data: error } = useRead(
    ['mapServer', url, url && addressOf(mapStyle) && snapView(view).key],
    // As data, the last answer stays on screen while the next is awaited.
    async ({ signal }) => url && mapServer.requireReachable(url, signal).catch((reason) => reason),
    {
      staleTime: 0,
      refetchInterval: ({ state }) =>
        Boolean(state.data) && adapters.appState.isForeground() && RETRY_MS,
    },
  );
  return url && error;
};

export const useFirstLabelLayerId = (mapStyle) => {
  const { mapServer } = useServices();
  const url = addressOf(mapStyle);
  const { data } = useRead(
    ['firstLabelLayer', url],
    async ({ signal }) => url && firstLabelLayerId(await mapServer.readStyle(url, signal)),
    { placeholderData: undefined },
  );
  return (url ? data : firstLabelLayerId(mapStyle)) ?? undefined;
};
