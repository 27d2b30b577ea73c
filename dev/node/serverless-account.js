import { randomBytes } from 'node:crypto';
import { syncChangesSchema } from '@treadline/contract/sync-schema.js';
import { EMPTY_SYNC_DOCUMENT, mergeChanges, toSyncReply } from '@treadline/contract/sync.js';

/** Answers sign-in and sync inside the process, so that the real services run with no servers. */
export const createServerlessAccounts = () => {
  const users = new Map();

  const signIn = (login) => {
    if (!users.has(login)) {
      const publishingSecret = randomBytes(32).toString('hex');
      users.set(login, { userId: users.size + 1, document: EMPTY_SYNC_DOCUMENT, publishingSecret });
    }
    return {
      userId: users.get(login).userId,
      displayName: login,
      accessToken: login,
      osmToken: login,
    };
  };

  const sync = (user, changes) => {
    if (changes)
      user.document = mergeChanges(user.document, syncChangesSchema.parse(changes), Date.now());
    return toSyncReply(user.document, user.publishingSecret);
  };

  return {
    backendUrl: '',
    authorize: async (login) => ({ type: 'success', code: login }),
    fetch: async (path, { headers, body }) => {
      if (path === '/auth/callback') return Response.json(signIn(JSON.parse(body).code));
      if (path !== '/sync') throw new TypeError('fetch failed');
      const user = users.get(headers.Authorization.replace('Bearer ', ''));
      return Response.json(sync(user, body && JSON.parse(body)));
    },
  };
};
