import { ApiError } from '../utils/api-error.js';

const BEARER = /^Bearer +(\S+)$/i;

/** Sets `req.session`, the only source of a user id for the controllers. */
export const requireSession =
  ({ sessions }) =>
  async (req, _res, next) => {
    req.session = await sessions.authenticate(BEARER.exec(req.headers.authorization)?.[1]);
    next();
  };

/** Sets `req.osmToken`, which must be the token that this session signed in with. */
export const requireOsmToken =
  ({ sessions }) =>
  (req, _res, next) => {
    req.osmToken = req.get('X-OSM-Token') ?? '';
    if (!sessions.ownsOsmToken(req.session, req.osmToken)) {
      const message = 'X-OSM-Token must hold the osmToken of this sign-in.';
      throw new ApiError('unauthorized', message, { field: 'X-OSM-Token' });
    }
    next();
  };
