import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { SESSION_LIFETIME_S } from '../config/limits.js';
import { accountErased, ApiError } from '../utils/api-error.js';

const ALGORITHM = 'HS256';

const signInNeeded = (details) => new ApiError('unauthorized', 'Sign in to continue.', details);

/** The app token is a JWT that names a session row, so deleting the row revokes it. */
export const createSessions = ({ config, sessionModel, vault }) => {
  const signingKey = createSecretKey(Buffer.from(config.JWT_SECRET));

  const readSessionId = (accessToken) => {
    try {
      return jwt.verify(accessToken, signingKey, { algorithms: [ALGORITHM] }).sid;
    } catch {
      return undefined;
    }
  };

  return {
    open: async (userId, osmToken) => {
      const { id: sid, storedSince } = await sessionModel.create(
        userId,
        vault.fingerprint(osmToken),
      );
      const options = { algorithm: ALGORITHM, expiresIn: SESSION_LIFETIME_S };
      return { accessToken: jwt.sign({ sid }, signingKey, options), storedSince };
    },

    /** Resolves to the live session that the token names, or throws a 401. */
    authenticate: async (accessToken) => {
      const sessionId = readSessionId(accessToken);
      if (!sessionId) throw signInNeeded();
      const session = await sessionModel.findLive(sessionId);
      if (session) return session;
      if (await sessionModel.wasErased(sessionId)) throw accountErased();
      throw signInNeeded({ wasErased: false });
    },

    ownsOsmToken: (session, osmToken) => session.osmTokenHash === vault.fingerprint(osmToken),
  };
};
