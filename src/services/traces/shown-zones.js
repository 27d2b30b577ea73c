import { differingFields } from '@treadline/contract/zone.js';
import { AppError } from '../../rules/app-error.js';
import { publishingCircles } from '../../rules/publishing-circle.js';
import { subtractRanges } from '../../rules/track/range-sets.js';
import { totalLength } from '../../rules/track/ranges.js';
import { createZoneFinder } from '../../rules/zones.js';

const isUnchangedIn = (zones, zone) =>
  zones.some((other) => other.id === zone.id && differingFields(other, zone).length === 0);

/**
 * Gives `noteShownZones`, to call as the user taps Upload or Share. It returns a check that
 * throws if a later plan gives away anything that the zones on show at that tap were hiding.
 */
export const createShownZones =
  ({ preferences, publishing }) =>
  () => {
    const shown = preferences.state.getState();

    return async (trace, { ranges, markers }) => {
      const { zones, publishingSecret } = await preferences.load();
      if (zones === shown.zones && publishingSecret === shown.publishingSecret) return;

      const circles = publishingCircles(shown);
      const { zoneAt } = createZoneFinder(circles);
      const planShown = await publishing.planWith(trace, circles);
      const zonesOfMarkers = markers.flatMap((marker) => zoneAt(marker)?.zone ?? []);
      const count = totalLength(subtractRanges(ranges, planShown.ranges)) + zonesOfMarkers.length;
      if (count === 0) return;

      const hiding = [...planShown.withheld.zones, ...zonesOfMarkers];
      const { name } = hiding.find((zone) => !isUnchangedIn(zones, zone)) ?? hiding[0];
      throw new AppError('sync.hidesLess', { count, name });
    };
  };
