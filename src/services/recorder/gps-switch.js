import { AppError } from '../../rules/app-error.js';
import { isGranted } from '../../rules/recording/live-reading.js';

/** Turns the location task, its notification and the screen's wake lock on and off. */
export const createGpsSwitch = ({ location, position, appState, keepAwake, language }) => {
  let isRunning = false;

  const startUpdates = async () => {
    try {
      await location.startUpdates({
        notificationTitle: language.i18n.t('recorder.notificationTitle'),
        notificationBody: language.i18n.t('recorder.notificationBody'),
      });
      isRunning = true;
    } catch (error) {
      throw new AppError('recorder.cannotStart', {}, { cause: error });
    }
  };

  return {
    /** Call it again whenever access or the foreground state changes. */
    turnOn: async () => {
      const { access } = position.state.getState();
      // With "while using" access, auto-lock would end the walk.
      await keepAwake.set(access.permission === 'whileUsing');
      // Android asks for no fixes if started with location off, and throws in the background.
      if (!isGranted(access) || !access.isEnabled) isRunning = false;
      else if (!isRunning && appState.isForeground()) await startUpdates();
      await position.setFedByRecorder(isRunning);
    },
    turnOff: async () => {
      isRunning = false;
      // A task that fails to stop delivers again, and is then stopped again.
      await Promise.allSettled([location.stopUpdates(), keepAwake.set(false)]);
      await position.setFedByRecorder(false);
    },
  };
};
