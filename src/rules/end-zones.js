import { DEFAULT_ZONE_RADIUS_M } from '@treadline/contract/zone.js';
import { distanceM } from './geo.js';

/**
 * The zones that hide the given ends of traces. Ends that lie well inside the same zone, as those
 * of a round trip do, share it.
 */
export const zonesForEnds = (ends) => {
  const zones = [];
  for (const end of ends) {
    const isCovered = zones.some((zone) => distanceM(zone, end) <= zone.radiusM / 2);
    if (!isCovered) zones.push({ ...end, radiusM: DEFAULT_ZONE_RADIUS_M });
  }
  return zones;
};
