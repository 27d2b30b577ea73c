/**
 * Calls the backend as the signed-in user. With the option `ownerId`, a call goes out only while
 * that user is the one signed in, so that slow work never ends up in the next user's account.
 */
export const createBackendClient = ({ auth, transport }) => {
  const authorized = ({ ownerId, withOsmToken, ...options }, send) =>
    auth.withTokens(ownerId, ({ accessToken, osmToken }) => {
      const headers = {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(withOsmToken && osmToken && { 'X-OSM-Token': osmToken }),
      };
      return send({ ...options, headers });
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
