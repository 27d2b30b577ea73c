import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { createLiveStore } from '../../stores/live-store.js';

// One store for all readers, so that they never disagree.
const liveStores = new WeakMap();

/** What `recorder.readLive` gives, or the part that `selector` picks, kept up to date. */
export const useLiveReading = (selector) => {
  const services = useServices();
  if (!liveStores.has(services)) liveStores.set(services, createLiveStore(services));
  const liveStore = liveStores.get(services);
  useEffect(() => liveStore.connect(), [liveStore]);
  return useStore(liveStore.state, selector);
};
