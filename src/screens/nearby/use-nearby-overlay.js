import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { isPartial } from '../../rules/nearby/loaded-area.js';
import { describeFailure } from './describe-failure.js';
import { useNearby } from './use-nearby.js';
import { usePublicPoints } from './use-public-points.js';

const describeStatus = (t, { status, loaded }) => {
  if (status === 'idle') return null;
  if (status === 'tooLarge') return t('nearby.tooLarge.title');
  if (status === 'loading') return t('nearby.loading');
  if (loaded.pointCount === 0) return t('nearby.empty.title');
  return isPartial(loaded) ? t('nearby.partialNotice') : null;
};

/**
 * The grey points for the Map's toggle. Whenever they are not all there, a `note` says why or, after
 * a failure, a `notice`.
 */
export const useNearbyOverlay = (view, isOn) => {
  const { t } = useTranslation();
  const { nearby } = useServices();
  const progress = useNearby(isOn ? view : null);
  const overlay = usePublicPoints(progress.loaded);
  if (progress.status === 'failed') {
    return { overlay, notice: describeFailure(t, progress, nearby.retry) };
  }
  return { overlay, note: describeStatus(t, progress) };
};
