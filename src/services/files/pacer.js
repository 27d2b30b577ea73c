const SLICE_MS = 25;

/**
 * Keeps a long job from freezing the screen. Await the result between steps, with the fraction
 * done: once a slice of time is used up, it reports progress and lets the event loop run. A timer
 * costs a whole frame on a phone, so it is not set after every step.
 */
export const createPacer = (onProgress) => {
  let sliceStartMs = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStartMs < SLICE_MS) return;
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
};
