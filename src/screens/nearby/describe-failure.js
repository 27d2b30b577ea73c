import { describeError } from '../../rules/app-error.js';

const titleKey = ({ loaded, isStandby }) => {
  if (loaded.pointCount === 0) return 'nearby.errors.failed';
  return isStandby ? 'nearby.errors.notUpdated' : 'nearby.errors.partMissing';
};

/** A Banner's props for a failed load: what is on the map, the cause, and Retry. */
export const describeFailure = (t, progress, retry) => ({
  tone: 'warning',
  title: t(titleKey(progress)),
  message: describeError(t, progress.error),
  actionLabel: t('common.retry'),
  onAction: retry,
});
