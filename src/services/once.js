/** Callers share one run of `work`. It runs again only after a failure. */
export const once = (work) => {
  let running = null;
  return () =>
    (running ??= work().catch((error) => {
      running = null;
      throw error;
    }));
};
