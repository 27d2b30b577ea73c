import { randomBytes } from 'node:crypto';
import { CLIENT } from '../../dev/osm/accounts.js';
import { s256Challenge } from '../../dev/osm/grants.js';

/** Approves a sign-in at the stand-in OSM, and returns what the app's authorize adapter would. */
export const authorizeAt = async (osmUrl, login, redirectUri = CLIENT.redirectUris[0]) => {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: CLIENT.id,
    redirect_uri: redirectUri,
    scope: CLIENT.scopes.join(' '),
    code_challenge: s256Challenge(codeVerifier),
    code_challenge_method: 'S256',
    login_hint: login,
  });
  const reply = await fetch(`${osmUrl}/oauth2/authorize?${query}`, { redirect: 'manual' });
  await reply.arrayBuffer();
  if (reply.status !== 302) return { type: 'failed' };
  const code = new URL(reply.headers.get('Location')).searchParams.get('code');
  return { type: 'success', code, codeVerifier, redirectUri };
};
