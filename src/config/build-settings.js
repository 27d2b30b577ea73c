const WEB_PAGE = /^https?:\/\/\S+$/i;
const WEB_ADDRESS = /^https?:\/\/[^\s/?#]+[^\s?#]*$/i;

/** The addresses and client id of a phone build. Throws, naming each one that is missing or bad. */
export const readBuildSettings = () => {
  const problems = [];

  const text = (name, value = '') => {
    if (!value.trim()) problems.push(`${name} is not set`);
    return value.trim();
  };

  const page = (name, value, pattern = WEB_PAGE) => {
    const url = text(name, value);
    if (url && !pattern.test(url)) problems.push(`${name} is not an http(s) address`);
    return url;
  };

  const address = (name, value) => page(name, value, WEB_ADDRESS).replace(/\/+$/, '');

  // Expo fills in only the variables that are spelled out in full.
  const settings = {
    backendUrl: address('EXPO_PUBLIC_BACKEND_URL', process.env.EXPO_PUBLIC_BACKEND_URL),
    osmUrl: address('EXPO_PUBLIC_OSM_URL', process.env.EXPO_PUBLIC_OSM_URL),
    clientId: text('EXPO_PUBLIC_OSM_CLIENT_ID', process.env.EXPO_PUBLIC_OSM_CLIENT_ID),
    privacyPolicyUrl: page(
      'EXPO_PUBLIC_PRIVACY_POLICY_URL',
      process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    ),
  };
  if (problems.length > 0) {
    throw new Error(`The phone build lacks settings: ${problems.join('; ')}. See .env.example.`);
  }
  return settings;
};
