/**
 * Calls the backend as the account's owner. Every call ends with the account's `signal`, so slow
 * work never goes out with the next user's tokens.
 */
export const createBackendClient = ({ signal, auth, transport }) => {
  const authorized = ({ withOsmToken, signal: callSignal, ...options }, send) =>
    auth.withTokens(({ accessToken, osmToken }) => {
      const headers = {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(withOsmToken && osmToken && { 'X-OSM-Token': osmToken }),
      };
      return send({ ...options, headers, signals: callSignal ? [signal, callSignal] : [signal] });
    });

  return {
    request: (method, path, options = {}) =>
      authorized(options, (ready) => transport.request(method, path, ready)),
    sendFile: (path, file, options = {}) =>
      authorized({ ...options, withOsmToken: true }, (ready) =>
        transport.sendFile(path, file, ready),
      ),
  };
};
