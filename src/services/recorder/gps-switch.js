import { AppError } from '../../rules/app-error.js';
import { accessProblem, isGranted } from '../../rules/recording/live-reading.js';

/** Turns the location task, its notification and the screen's wake lock on and off. */
export const createGpsSwitch = ({ location, position, appState, keepAwake, language, display }) => {
  let isOn = false;
  /** A task outlasts a spell without access, but is started afresh after one, to be sure. */
  let needsStart = true;
  let stopFollowingDisplay = null;

  const holdScreen = () =>
    keepAwake.set(
      display.state.getState().keepsScreenOn ||
        // With "while using" access, auto-lock would end the walk.
        position.state.getState().access.permission === 'whileUsing',
    );

  const startUpdates = async () => {
    try {
      await location.startUpdates({
        notificationTitle: language.i18n.t('recorder.notificationTitle'),
        notificationBody: language.i18n.t('recorder.notificationBody'),
      });
      isOn = true;
      needsStart = false;
    } catch (error) {
      throw new AppError('recorder.cannotStart', {}, { cause: error });
    }
  };

  return {
    isOn: () => isOn,
    /** Call it again whenever access or the foreground state changes. */
    turnOn: async () => {
      const { access } = position.state.getState();
      stopFollowingDisplay ??= display.state.subscribe(holdScreen);
      await holdScreen();
      // Android asks for no fixes if started with location off, and throws in the background.
      if (!isGranted(access) || !access.isEnabled) needsStart = true;
      else if (needsStart && appState.isForeground()) await startUpdates();
      await position.setFedByRecorder(isOn && !accessProblem(access));
    },
    turnOff: async () => {
      isOn = false;
      needsStart = true;
      stopFollowingDisplay?.();
      stopFollowingDisplay = null;
      // A task that fails to stop delivers again, and is then stopped again.
      await Promise.allSettled([location.stopUpdates(), keepAwake.set(false)]);
      await position.setFedByRecorder(false);
    },
  };
};
