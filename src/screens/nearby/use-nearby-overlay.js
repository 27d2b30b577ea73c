import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isPartial } from '../../rules/nearby/picture.js';
import { publicPointsOverlay } from './nearby-overlays.js';
import { useNearby } from './use-nearby.js';

const describeStatus = (t, { status, picture }) => {
  const hasPoints = picture.pointCount > 0;
  if (status === 'idle') return null;
  if (status === 'tooLarge') return t('nearby.tooLarge.title');
  if (status === 'loading') return t('nearby.loading');
  if (status === 'failed')
    return hasPoints ? t('nearby.errors.notUpdated') : t('nearby.errors.failed');
  if (!hasPoints) return t('nearby.empty.title');
  return isPartial(picture) ? t('nearby.partialNotice') : null;
};

/** The grey points for the Map's toggle, and a line to show whenever they are not all there. */
export const useNearbyOverlay = (view, isOn) => {
  const { t } = useTranslation();
  const { status, picture } = useNearby(isOn ? view : null);
  const overlay = useMemo(() => publicPointsOverlay(picture), [picture]);
  return { overlay, notice: describeStatus(t, { status, picture }) };
};
