const SWEEP_EVERY_MS = 60_000;

/** Deletes expired rows at start and once a minute. It is harmless for every process to do so. */
export const createHousekeeping = ({ expiryModel, log }) => {
  let timer;
  let sweeping = null;

  const sweep = () => {
    sweeping ??= expiryModel
      .removeExpiredRows()
      .catch((error) => log.warn('Expired rows could not be deleted', error))
      .finally(() => (sweeping = null));
  };

  return {
    start: () => {
      timer = setInterval(sweep, SWEEP_EVERY_MS);
      sweep();
    },

    stop: async () => {
      clearInterval(timer);
      await sweeping;
    },
  };
};
