import { createStore } from 'zustand/vanilla';

const SHORTEST_TOAST_MS = 4000;
const READING_MS_PER_CHARACTER = 50;

/**
 * A sheet or dialog draws only a toast that came while it was open. Any other toast belongs to the
 * screen in front.
 */
export const hostOfToast = ({ toast, hosts }) =>
  hosts.findLast((host) => host.isWindow && toast?.hostsAtStart.includes(host)) ??
  hosts.findLast((host) => !host.isWindow);

/** One toast at a time. Its time runs only in the foreground, so none goes unseen. */
export const createToastStore = ({ appState }) => {
  const state = createStore(() => ({ toast: null, hosts: [] }));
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
    current = toast && { ...toast, hostsAtStart: state.getState().hosts };
    present();
  };

  const withdraw = (error) => {
    if (error && current?.error === error) show(null);
  };

  const addHost = (host) => {
    state.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
    return () =>
      state.setState(({ hosts }) => ({ hosts: hosts.filter((other) => other !== host) }));
  };

  return { state, show, withdraw, addHost, connect: () => appState.subscribe(present) };
};
