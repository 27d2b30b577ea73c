import { createStore } from 'zustand/vanilla';

const SHORTEST_TOAST_MS = 4000;
const READING_MS_PER_CHARACTER = 50;

/**
 * One toast at a time. Its time runs only in the foreground, so none goes unseen. A sheet is a
 * window of its own, so each has a host, and the newest host draws the toast.
 */
export const createToastStore = ({ appState }) => {
  const state = createStore(() => ({ toast: null, hostIds: [] }));
  let current = null;
  let timer;

  const present = () => {
    clearTimeout(timer);
    if (!appState.isForeground()) return;
    state.setState({ toast: current });
    if (!current) return;
    const readingMs = SHORTEST_TOAST_MS + current.text.length * READING_MS_PER_CHARACTER;
    timer = setTimeout(() => show(null), readingMs);
  };

  const show = (toast) => {
    current = toast;
    present();
  };

  const addHost = (id) => {
    state.setState(({ hostIds }) => ({ hostIds: [...hostIds, id] }));
    return () =>
      state.setState(({ hostIds }) => ({ hostIds: hostIds.filter((other) => other !== id) }));
  };

  return { state, show, addHost, connect: () => appState.subscribe(present) };
};
