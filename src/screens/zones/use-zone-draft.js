import { DEFAULT_ZONE_RADIUS_M } from '@treadline/contract/zone.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useBusyAction } from '../../components/use-busy-action.js';
import { space } from '../../config/theme.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { circleBounds, wrapLon } from '../../rules/geo.js';
import { publishingCircle } from '../../rules/publishing-circle.js';

const NEW_ZONE = { name: '', radiusM: DEFAULT_ZONE_RADIUS_M, hasPublishingCircle: true };
const PADDING = { top: space.xl, right: space.sm, bottom: space.sm, left: space.sm };
const GLIDE_MS = 500;

/** The map zooms in a few steps. If it followed the slider, the circle would not seem to grow. */
const FRAMED_RADII_M = [300, 900, 2000];
const framedRadiusM = (radiusM) => FRAMED_RADII_M.find((framedM) => radiusM <= framedM);

const centreAt = ({ lat, lon }) => ({ lat, lon: wrapLon(lon) });

export const isPlaced = (draft) => draft.lat !== undefined;

/**
 * The zone being edited, and a camera that keeps it in view. A new zone starts at `place`, or else
 * where the user is.
 */
export const useZoneDraft = (zone, place) => {
  const { position } = useServices();
  const secret = useAppStore('preferences', (state) => state.publishingSecret);
  const frame = ({ lat, lon, radiusM }, durationMs) => ({
    bounds: circleBounds(publishingCircle({ lat, lon, radiusM: framedRadiusM(radiusM) }, secret)),
    padding: PADDING,
    durationMs,
  });

  const [draft, setDraft] = useState(
    zone ?? { ...NEW_ZONE, ...(isPlaced(place) && centreAt(place)) },
  );
  const [camera, setCamera] = useState(isPlaced(draft) ? frame(draft, 0) : undefined);
  const isAwaitingFix = useRef(false);

  const change = (patch) => setDraft((current) => ({ ...current, ...patch }));

  const moveTo = (centre) => {
    // A fix that is slow to come must not undo a choice made meanwhile.
    isAwaitingFix.current = false;
    change(centreAt(centre));
    if (!isPlaced(draft)) setCamera(frame({ ...draft, ...centre }, GLIDE_MS));
  };

  const resize = (radiusM) => {
    change({ radiusM });
    if (isPlaced(draft) && framedRadiusM(radiusM) !== framedRadiusM(draft.radiusM)) {
      setCamera(frame({ ...draft, radiusM }, GLIDE_MS));
    }
  };

  const [moveToUser, isLocating] = useBusyAction(async () => {
    isAwaitingFix.current = true;
    const fix = await position.locate().catch((error) => {
      if (isAwaitingFix.current) throw error;
    });
    if (!isAwaitingFix.current) return;
    change(centreAt(fix));
    setCamera(frame({ ...draft, ...fix }, isPlaced(draft) ? GLIDE_MS : 0));
  });

  const handleOpen = useEffectEvent(() => {
    if (!isPlaced(draft)) moveToUser();
  });
  useEffect(() => {
    handleOpen();
    return () => {
      isAwaitingFix.current = false;
    };
  }, []);

  return { draft, camera, isLocating, change, resize, moveTo, moveToUser };
};
