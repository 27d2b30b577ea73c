import { z } from 'zod';
import { parseInput } from '../utils/parse-input.js';

const requiredText = (maxLength) => {
  const error = `must be text of 1 to ${maxLength} characters`;
  return z.string(error).min(1, error).max(maxLength, error);
};

export const createAuthController = ({ config, osm, sessions, sessionModel }) => {
  const callbackSchema = z.object({
    code: requiredText(512),
    codeVerifier: requiredText(128),
    redirectUri: z
      .enum(config.OAUTH_REDIRECT_URIS, 'is not one that this server allows')
      .default(config.OAUTH_REDIRECT_URIS[0]),
  });

  return {
    signIn: async (req, res) => {
      const osmToken = await osm.exchangeCode(parseInput(callbackSchema, req.body));
      const { userId, displayName } = await osm.readUser(osmToken);
      const { accessToken, storedSince } = await sessions.open(userId, osmToken);
      res.json({ userId, displayName, accessToken, osmToken, storedSince, serverTime: new Date() });
    },

    /** OpenStreetMap gives all of a user's devices one token, so that one is not revoked. */
    signOut: async (req, res) => {
      await sessionModel.remove(req.session.id);
      res.json({});
    },
  };
};
