import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';

const IDLE = { status: 'idle', fraction: null, result: null, error: null, wasCancelled: false };

/**
 * Follows a long job on files, `work({ onProgress, signal })`, from idle through running to done or
 * failed. A job that resolves to nothing, or is cancelled, goes back to idle. Leaving the screen
 * cancels it, so that no share sheet opens out of nowhere. `onLeft` is then called with what it
 * had done, if anything.
 */
export const useFileJob = (work, { onLeft } = {}) => {
  const { reportError } = useServices();
  const [job, setJob] = useState(IDLE);
  const running = useRef(null);
  const hasLeft = useRef(false);

  useEffect(() => {
    hasLeft.current = false;
    return () => {
      hasLeft.current = true;
      running.current?.abort();
    };
  }, []);

  const start = async () => {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const onProgress = (fraction) => setJob({ ...IDLE, status: 'running', fraction });
    onProgress(null);
    let result = null;
    try {
      result = await work({ onProgress, signal });
      setJob(result ? { ...IDLE, status: 'done', result } : IDLE);
    } catch (error) {
      reportError(error);
      setJob(
        signal.aborted ? { ...IDLE, wasCancelled: true } : { ...IDLE, status: 'failed', error },
      );
    } finally {
      running.current = null;
    }
    if (hasLeft.current) onLeft?.(result);
  };

  const close = () => (running.current ? running.current.abort() : setJob(IDLE));

  return { ...job, start, close };
};
