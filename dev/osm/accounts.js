export const CLIENT = {
  id: 'treadline-dev',
  name: 'Treadline',
  redirectUris: ['http://127.0.0.1:8081/auth', 'treadline://auth'],
  scopes: ['read_prefs', 'read_gpx', 'write_gpx'],
};

export const USER_IDS = { alice: 1001, bob: 1002 };
export const LOGINS = Object.keys(USER_IDS);
