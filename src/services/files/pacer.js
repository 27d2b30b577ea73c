import { AppError } from '../../rules/app-error.js';

const SLICE_MS = 25;

/**
 * Gives `startPacing({ onProgress, signal })`, which keeps a long job from freezing the screen.
 * Await its result between steps, with the fraction done: once a slice of time is used up, it
 * reports progress and lets the event loop run. It also ends a job that was cancelled, or whose
 * account has closed.
 */
export const createPacing =
  ({ signal: accountSignal, clock }) =>
  ({ onProgress, signal }) => {
    let sliceStartMs = performance.now();
    return async (fraction) => {
      if (accountSignal.aborted) throw new AppError('files.accountChanged');
      if (signal?.aborted) throw new AppError('files.cancelled');
      if (performance.now() - sliceStartMs < SLICE_MS) return;
      onProgress?.(fraction);
      await clock.nextTurn();
      sliceStartMs = performance.now();
    };
  };
