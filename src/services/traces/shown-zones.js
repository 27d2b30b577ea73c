import { AppError } from '../../rules/app-error.js';
import { publishingCircle } from '../../rules/publishing-circle.js';
import { rangeLength, totalLength } from '../../rules/track/ranges.js';
import { isInside } from '../../rules/zones.js';
import { cutByCircles } from './cut-by-circles.js';

/**
 * Gives `noteShownZones`, to call as the user taps Upload or Share. It returns a check that
 * throws if a later plan gives away anything that the zones on show at that tap were hiding.
 */
export const createShownZones =
  ({ storage, preferences }) =>
  () => {
    const shown = preferences.state.getState();

    return async (trace, { ranges, markers }) => {
      const { zones, publishingSecret } = await preferences.load();
      if (zones === shown.zones && publishingSecret === shown.publishingSecret) return;

      const circles = shown.zones.map((zone) => publishingCircle(zone, shown.publishingSecret));
      const entered = markers
        .map((marker) => circles.find((circle) => isInside(circle, marker)))
        .filter(Boolean);
      let count = entered.length;
      for (const range of ranges) {
        const cut = await cutByCircles(storage, trace, range, circles);
        count += rangeLength(range) - totalLength(cut.ranges);
        entered.push(...cut.circles);
      }
      if (count > 0) throw new AppError('sync.hidesLess', { count, name: entered[0].zone.name });
    };
  };
