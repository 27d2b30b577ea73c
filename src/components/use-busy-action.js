import { useRef, useState } from 'react';
import { useToast } from '../context/ServicesContext.js';

/**
 * Wraps what a tap does: taps are ignored while it runs, and a failure becomes a toast, which goes
 * at the next try.
 * @returns {[Function, boolean]} The handler, which never rejects, and whether it is running.
 */
export const useBusyAction = (action) => {
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // State would let through a second tap that lands before the next render.
  const isRunning = useRef(false);
  const lastError = useRef(null);

  const run = async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    toast.withdraw(lastError.current);
    try {
      await action(...args);
    } catch (error) {
      lastError.current = error;
      toast.showError(error);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  };

  return [run, isBusy];
};
