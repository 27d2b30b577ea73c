import { useMemo, useState } from 'react';

const STREET_ZOOM = 16;
/** From further out than this, centring on the user also zooms in. */
const DISTRICT_ZOOM = 12;
const GLIDE_MS = 500;

/** A camera that keeps the user's position in the middle of the uncovered map, until they pan. */
export const useFollowCamera = ({ fix, coveredHeight }) => {
  // A new object for each request, so that centring works again while the user stands still.
  const [following, setFollowing] = useState({ zoom: STREET_ZOOM });
  const [firstFix, setFirstFix] = useState(fix);
  if (fix && !firstFix) setFirstFix(fix);
  const { lat, lon } = fix ?? {};

  const camera = useMemo(() => {
    if (!following || lat === undefined) return undefined;
    const isArriving = lat === firstFix?.lat && lon === firstFix?.lon && !following.isRequested;
    return {
      center: [lon, lat],
      zoom: following.zoom,
      padding: { top: 0, right: 0, bottom: coveredHeight, left: 0 },
      durationMs: isArriving ? 0 : GLIDE_MS,
    };
  }, [following, lat, lon, firstFix, coveredHeight]);

  return {
    camera,
    isFollowing: camera !== undefined,
    release: () => setFollowing(null),
    follow: (currentZoom) =>
      setFollowing({
        zoom: following?.zoom ?? (currentZoom >= DISTRICT_ZOOM ? currentZoom : STREET_ZOOM),
        isRequested: true,
      }),
  };
};
