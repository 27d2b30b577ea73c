const EXPIRING_TABLES = [
  'sessions',
  'erased_sessions',
  'uploads',
  'tickets',
  'rate_limits',
  'request_counts',
  'nearby_pages',
  'download_pauses',
];

export const createExpiryModel = ({ database }) => ({
  removeExpiredRows: async () => {
    for (const table of EXPIRING_TABLES) {
      await database.query(`DELETE FROM ${table} WHERE expires_at <= now()`);
    }
  },
});
