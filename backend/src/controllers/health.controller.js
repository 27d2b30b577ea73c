export const createHealthController = ({ database }) => {
  // Anyone may call this route, so callers share one query and cannot crowd the pool.
  let probe = null;

  return {
    check: async (_req, res) => {
      probe ??= database.query('SELECT 1').finally(() => (probe = null));
      await probe;
      res.json({ status: 'ok' });
    },
  };
};
