import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { SESSION_LIFETIME_S } from '../config/limits.js';

const ALGORITHM = 'HS256';
const MAX_REMEMBERED_TOKENS = 20_000;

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

  // Only the signature check is remembered. The row, which expires and can be revoked, is not.
  const sessionIds = new LRUCache({ max: MAX_REMEMBERED_TOKENS, memoMethod: readSessionId });

  return {
    /** Resolves to the new session's app token. */
    open: async (userId, osmToken) => {
      const sid = await sessionModel.create(userId, vault.fingerprint(osmToken));
      return jwt.sign({ sid }, signingKey, { algorithm: ALGORITHM, expiresIn: SESSION_LIFETIME_S });
    },

    /** Resolves to the live session that the token names, if there is one. */
    find: async (accessToken, options) => {
      const sessionId = accessToken && sessionIds.memo(accessToken);
      return sessionId && sessionModel.findLive(sessionId, options);
    },

    ownsOsmToken: (session, osmToken) => session.osmTokenHash === vault.fingerprint(osmToken),
  };
};
