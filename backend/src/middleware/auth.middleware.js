import { ApiError } from '../utils/api-error.js';

const BEARER = /^Bearer +(\S+)$/i;

/** Sets `req.session`, the only source of a user id for the controllers. */
export const requireSession =
  ({ sessions }, options) =>
  async (req, _res, next) => {
    req.session = await sessions.find(BEARER.exec(req.headers.authorization)?.[1], options);
    if (!req.session) throw new ApiError('unauthorized', 'Sign in to continue.');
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
