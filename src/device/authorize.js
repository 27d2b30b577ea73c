import { AuthRequest } from 'expo-auth-session';
import { Linking } from 'react-native';

const OSM_SCOPES = ['read_prefs', 'read_gpx', 'write_gpx'];
const LATE_REDIRECT_WAIT_MS = 1000;

/**
 * Android races the redirect against the app's return to the foreground, and reports a login that
 * lost the race as dismissed. So a dismissal gives the redirect a moment to arrive.
 */
const prompt = async (request, firstPage) => {
  let settleRedirect;
  let timer;
  const redirect = new Promise((resolve) => (settleRedirect = resolve));
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(request.redirectUri)) settleRedirect(url);
  });
  try {
    const result = await request.promptAsync({}, { url: firstPage });
    if (result.type !== 'dismiss') return result;
    timer = setTimeout(() => settleRedirect(null), LATE_REDIRECT_WAIT_MS);
    const url = await redirect;
    return url ? request.parseReturnUrl(url) : result;
  } finally {
    clearTimeout(timer);
    subscription.remove();
  }
};

/**
 * The browser keeps OpenStreetMap's login cookie, and the site has no parameter that asks for a
 * fresh login. Its logout page, though, goes on to any path that it is given.
 */
const findFirstPage = async (request, { osmUrl, mustLogOut }) => {
  const url = await request.makeAuthUrlAsync({
    authorizationEndpoint: `${osmUrl}/oauth2/authorize`,
  });
  if (!mustLogOut) return url;
  const { pathname, search } = new URL(url);
  return `${osmUrl}/logout?referer=${encodeURIComponent(pathname + search)}`;
};

/** Opens OpenStreetMap's login page and returns the code that the backend exchanges (PKCE). */
export const createAuthorize =
  ({ redirectUri }) =>
  async ({ clientId, ...site }) => {
    const request = new AuthRequest({ clientId, redirectUri, scopes: OSM_SCOPES });
    const result = await findFirstPage(request, site)
      .then((url) => prompt(request, url))
      .catch(() => null);
    switch (result?.type) {
      case 'success': {
        const { code } = result.params;
        if (!code) return { type: 'failed' };
        return { type: 'success', code, codeVerifier: request.codeVerifier, redirectUri };
      }
      case 'cancel':
      case 'dismiss':
      case 'locked':
        return { type: 'cancelled' };
      default:
        return { type: result?.error?.code === 'access_denied' ? 'denied' : 'failed' };
    }
  };
