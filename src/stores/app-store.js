import { createStore } from 'zustand/vanilla';

/**
 * Mirrors the state of every service, under the service's name. Screens read only this mirror,
 * and it stands still in the background, so a recording there costs no renders.
 */
export const createAppStore = (services) => {
  const { appState } = services.adapters;
  const sources = Object.entries(services).filter(([, service]) => service?.state);
  const readAll = () =>
    Object.fromEntries(sources.map(([name, service]) => [name, service.state.getState()]));
  const state = createStore(readAll);

  const refresh = () => {
    if (appState.isForeground()) state.setState(readAll());
  };

  /** Starts mirroring, and returns the function that stops it. */
  const connect = () => {
    const stops = sources.map(([, service]) => service.state.subscribe(refresh));
    stops.push(appState.subscribe(refresh));
    refresh();
    return () => stops.forEach((stop) => stop());
  };

  return { state, connect };
};
