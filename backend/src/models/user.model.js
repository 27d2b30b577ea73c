export const createUserModel = ({ database }) => ({
  /** Takes the user's settings, zones, sessions and upload records with it. */
  remove: (userId) => database.query('DELETE FROM users WHERE id = $1', [userId]),
});
