import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useServices } from '../../../context/ServicesContext.js';

/** Runs a trace's check against the map. Leaving the screen cancels it. */
export const useMapCheck = (traceId, { startsAtOnce }) => {
  const { mapCheck, reportError } = useServices();
  const [fraction, setFraction] = useState(0);
  const [error, setError] = useState(null);
  const running = useRef(null);
  const cancel = () => running.current?.abort();

  const [start, isChecking] = useBusyAction(async () => {
    running.current = new AbortController();
    const { signal } = running.current;
    setFraction(0);
    setError(null);
    await mapCheck.check(traceId, { signal, onProgress: setFraction }).catch((failure) => {
      reportError(failure);
      if (!signal.aborted) setError(failure);
    });
  });

  const handleOpen = useEffectEvent(() => {
    if (startsAtOnce) start();
    return cancel;
  });
  useEffect(() => handleOpen(), []);

  return { start, cancel, isChecking, fraction, error };
};
