import { Platform } from 'react-native';

import { isOnEarth } from '../rules/geo.js';
import { geoidHeightM } from '../rules/geoid.js';

// expo-location passes the system's values on as they are: an unknown one is negative on iOS and
// zero on Android.
const isAndroid = Platform.OS === 'android';

const hasSpeed = ({ speed }) => speed > 0 || (speed === 0 && !isAndroid);

// Some Android receivers give an altitude but never its accuracy.
const hasAltitude = ({ altitude, altitudeAccuracy }) =>
  Number.isFinite(altitude) && (altitudeAccuracy > 0 || (isAndroid && altitude !== 0));

/** A fix with no elevation, which is all that the position dot needs. */
export const toPlainFix = ({ coords, timestamp }) => ({
  timeMs: Math.round(timestamp),
  lat: coords.latitude,
  lon: coords.longitude,
  ele: null,
  accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  eleAccuracyM: null,
  speedMs: hasSpeed(coords) ? coords.speed : null,
});

/** The task's altitudes are above the WGS 84 ellipsoid on both platforms; GPX wants sea level. */
export const toRecordedFix = (location) => {
  const fix = toPlainFix(location);
  if (!isOnEarth(fix) || !hasAltitude(location.coords)) return fix;
  const { altitude, altitudeAccuracy } = location.coords;
  return {
    ...fix,
    ele: altitude - geoidHeightM(fix),
    eleAccuracyM: altitudeAccuracy > 0 ? altitudeAccuracy : null,
  };
};
