import { OfflineManager } from '@maplibre/maplibre-react-native';
import { useEffect, useState } from 'react';

/** Ten times MapLibre's default. It holds only what was viewed: providers forbid fetching ahead. */
const TILE_CACHE_BYTES = 500 * 2 ** 20;

let enlarging = null;

/**
 * Says when a map may be shown. MapLibre forgets the cache's size at each launch, and a tile saved
 * before it is set again would shrink the cache to the default. The entry cannot set it, because on
 * Android MapLibre has not started by then.
 */
export const useIsTileCacheReady = () => {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // A map with a small cache is better than none.
    enlarging ??= OfflineManager.setMaximumAmbientCacheSize(TILE_CACHE_BYTES).catch(() => {});
    enlarging.then(() => setIsReady(true));
  }, []);
  return isReady;
};
