import { AppError } from '../../rules/app-error.js';
import { isAccurateEnough } from '../../rules/recording/acceptance.js';
import { accessProblem, signalProblem } from '../../rules/recording/live-reading.js';
import { MAX_FIX_AGE_MS, createRecentFixes } from '../../rules/survey/recent-fixes.js';

const ERROR_OF_PROBLEM = {
  locationOff: 'recorder.locationOff',
  permissionWithdrawn: 'recorder.permissionDenied',
  approximateOnly: 'markers.errors.approximateOnly',
  lowAccuracy: 'markers.errors.lowAccuracy',
};

/** Where a marker goes: the place of a fix taken within three seconds of the tap. */
export const createSpot = ({ position, preferences, recorder, markers, clock, signal }) => {
  const recentFixes = createRecentFixes();
  const waiting = new Set();
  const settings = () => preferences.state.getState().settings;

  const stopFollowing = position.state.subscribe(({ fix }, previous) => {
    if (!fix || fix === previous.fix || !isAccurateEnough(fix, settings())) return;
    recentFixes.add(fix, clock.nowMs());
    const spot = waiting.size > 0 && recentFixes.spotAt(clock.nowMs());
    if (spot) waiting.forEach((resolve) => resolve(spot));
  });
  signal.addEventListener('abort', stopFollowing);

  const nextSpot = () =>
    new Promise((resolve) => {
      waiting.add(resolve);
      clock.sleep(MAX_FIX_AGE_MS).then(() => {
        waiting.delete(resolve);
        resolve(null);
      });
    });

  const explainNoSpot = async () => {
    const access = await position.refreshAccess();
    const problem =
      accessProblem(access) ?? signalProblem(position.state.getState().fix, settings());
    return new AppError(ERROR_OF_PROBLEM[problem] ?? 'markers.errors.noFreshFix');
  };

  /** Resolves to a Spot. A zone refuses it now, before a photo has been taken in vain. */
  const here = async () => {
    if (recorder.state.getState().status === 'autoPaused')
      throw new AppError('markers.errors.inZone');
    const spot = recentFixes.spotAt(clock.nowMs()) ?? (await nextSpot());
    if (!spot) throw await explainNoSpot();
    await markers.requireOutsideZones(spot);
    return spot;
  };

  return { here };
};
