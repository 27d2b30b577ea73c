import { AuthRequest } from 'expo-auth-session';
import { Linking } from 'react-native';

const OSM_SCOPES = ['read_prefs', 'read_gpx', 'write_gpx'];
const LATE_REDIRECT_WAIT_MS = 1000;

/**
 * Android races the redirect against the app's return to the foreground, and reports a login that
 * lost the race as dismissed. So a dismissal gives the redirect a moment to arrive.
 */
const prompt = async (request, authorizationEndpoint) => {
  let settleRedirect;
  let timer;
  const redirect = new Promise((resolve) => (settleRedirect = resolve));
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(request.redirectUri)) settleRedirect(url);
  });
  try {
    const result = await request.promptAsync({ authorizationEndpoint });
    if (result.type !== 'dismiss') return result;
    timer = setTimeout(() => settleRedirect(null), LATE_REDIRECT_WAIT_MS);
    const url = await redirect;
    return url ? request.parseReturnUrl(url) : result;
  } finally {
    clearTimeout(timer);
    subscription.remove();
  }
};

/** Opens OpenStreetMap's login page and returns the code that the backend exchanges (PKCE). */
export const createAuthorize =
  ({ redirectUri }) =>
  async ({ osmUrl, clientId }) => {
    const request = new AuthRequest({ clientId, redirectUri, scopes: OSM_SCOPES });
    const result = await prompt(request, `${osmUrl}/oauth2/authorize`).catch(() => null);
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
