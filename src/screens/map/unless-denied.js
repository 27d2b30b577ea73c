/** Wraps an action that needs location. A refusal has its banner, which a toast would cover. */
export const unlessDenied = (action) => () =>
  action().catch((error) => {
    if (error.code !== 'recorder.permissionDenied') throw error;
  });
