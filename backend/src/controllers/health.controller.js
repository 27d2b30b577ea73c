import { checkSpoolRoom } from '../services/upload/spool.js';

export const createHealthController = ({ database }) => {
  // Anyone may call this route, so callers share one probe and cannot crowd the pool or the disk.
  let probe = null;

  return {
    check: async (_req, res) => {
      probe ??= Promise.all([database.query('SELECT 1'), checkSpoolRoom()]).finally(
        () => (probe = null),
      );
      await probe;
      res.json({ status: 'ok' });
    },
  };
};
