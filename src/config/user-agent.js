/** OpenStreetMap's servers block a library's default User-Agent. */
export const userAgentOf = ({ appVersion, backendUrl }) =>
  `Treadline/${appVersion} (+${backendUrl})`;
