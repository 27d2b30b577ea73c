import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppStore, useServices } from '../../context/ServicesContext.js';

const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 60_000;

/**
 * Keeps a screen's traces in step with OpenStreetMap: the one with `traceId`, or all. It asks when
 * the screen comes to the front or uploads end, then ever less often while an answer is awaited.
 */
export const useOnlineRefresh = (traceId) => {
  const { adapters, onlineTraces, reportError } = useServices();
  const isFocused = useIsFocused();
  const isUploading = useAppStore('uploader', ({ progress }) => Object.keys(progress).length > 0);
  const settledAtMs = useRef(-Infinity);

  useEffect(() => {
    if (isUploading) settledAtMs.current = -Infinity;
    if (!isFocused || isUploading) return undefined;
    let timer;
    let isWatching = true;

    const ask = async (nextWaitMs) => {
      if (!adapters.appState.isForeground()) return;
      const asking = traceId ? onlineTraces.refreshOne(traceId) : onlineTraces.refresh();
      // Offline, what was last known is the best there is.
      const isWaiting = (await asking.catch(reportError)) ?? true;
      clearTimeout(timer);
      if (!isWatching) return;
      if (!isWaiting) settledAtMs.current = performance.now();
      else timer = setTimeout(() => ask(Math.min(LONGEST_WAIT_MS, nextWaitMs * 1.5)), nextWaitMs);
    };

    // Going in and out of traces must not fetch the whole list each time.
    if (performance.now() - settledAtMs.current > LONGEST_WAIT_MS) ask(FIRST_WAIT_MS);
    const unsubscribe = adapters.appState.subscribe(() => void ask(FIRST_WAIT_MS));
    return () => {
      isWatching = false;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [adapters, onlineTraces, reportError, traceId, isFocused, isUploading]);
};
