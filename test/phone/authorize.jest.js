import { createHash } from 'node:crypto';

import { startAdapters } from './native/phone.js';
import { onAndroid } from './native/platform.js';

const signIn = async (behaviour, options) => {
  const { phone, authorize } = await startAdapters();
  Object.assign(phone.loginPage, behaviour);
  const attempt = () =>
    authorize({ osmUrl: 'https://osm.example', clientId: 'the-client', ...options });
  return { result: await attempt(), visits: phone.loginPage.visits, attempt };
};

test('approval gives the code and the verifier of the challenge that was sent', async () => {
  const { result, visits } = await signIn();

  expect(result).toMatchObject({
    type: 'success',
    code: 'the-code',
    redirectUri: 'treadline://auth',
  });
  expect(visits).toEqual([
    {
      address: 'https://osm.example/oauth2/authorize',
      query: {
        client_id: 'the-client',
        redirect_uri: 'treadline://auth',
        response_type: 'code',
        scope: 'read_prefs read_gpx write_gpx',
        state: expect.stringMatching(/^\w{10,}$/),
        code_challenge_method: 'S256',
        code_challenge: createHash('sha256').update(result.codeVerifier).digest('base64url'),
      },
    },
  ]);
});

test('the browser can be logged out first, and the same attempt goes on from there', async () => {
  const { result, visits } = await signIn({}, { mustLogOut: true });
  expect(visits.map(({ address }) => address)).toEqual([
    'https://osm.example/logout',
    'https://osm.example/oauth2/authorize',
  ]);
  expect(result).toMatchObject({ type: 'success', code: 'the-code' });
});

test('each attempt has its own verifier', async () => {
  const { result, attempt } = await signIn({ isRedirectLate: true });
  const second = await attempt();
  expect(second.type).toBe('success');
  expect(second.codeVerifier).not.toBe(result.codeVerifier);
});

test.each([
  ['closing the browser', 'cancelled', () => null],
  ['Deny', 'denied', ({ state }) => ({ error: 'access_denied', state })],
  ['an error at OpenStreetMap', 'failed', ({ state }) => ({ error: 'server_error', state })],
  ["another attempt's redirect", 'failed', () => ({ code: 'the-code', state: 'other' })],
  ['a redirect with no code', 'failed', ({ state }) => ({ state })],
  [
    'a phone with no browser',
    'failed',
    () => {
      throw new Error('No matching browser activity found');
    },
  ],
])('%s is "%s"', async (_, type, reply) => {
  expect((await signIn({ reply })).result).toEqual({ type });
});

onAndroid('a redirect that arrives after the app is back still signs in', async () => {
  const { result } = await signIn({ isRedirectLate: true });
  expect(result).toMatchObject({ type: 'success', code: 'the-code' });
});
