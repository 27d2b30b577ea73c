import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

const TICK_MS = 1000;

/**
 * The dashboard's readings. They age even when no fix comes, so they are read every second, but
 * never in the background.
 */
export const createLiveStore = ({ recorder, adapters: { appState } }) => {
  const state = createStore(() => recorder.readLive());
  let timer;
  let readerCount = 0;
  let stopReading;

  const refresh = () => {
    if (!appState.isForeground()) return;
    const reading = recorder.readLive();
    if (!shallow(reading, state.getState())) state.setState(reading);
  };

  const followAppState = () => {
    clearInterval(timer);
    if (appState.isForeground()) timer = setInterval(refresh, TICK_MS);
    refresh();
  };

  const startReading = () => {
    const stops = [recorder.state.subscribe(refresh), appState.subscribe(followAppState)];
    followAppState();
    return () => {
      stops.forEach((stop) => stop());
      clearInterval(timer);
    };
  };

  /** Reads until every caller has called the function that this returns. */
  const connect = () => {
    if (readerCount === 0) stopReading = startReading();
    readerCount += 1;
    return () => {
      readerCount -= 1;
      if (readerCount === 0) stopReading();
    };
  };

  return { state, connect };
};
