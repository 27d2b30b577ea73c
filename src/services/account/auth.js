import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../rules/app-error.js';
import { createSessionStorage } from './session-storage.js';

const grantSchema = z.object({
  userId: z.int(),
  displayName: z.string(),
  accessToken: z.string().min(1),
  osmToken: z.string().min(1),
  storedSince: z.iso.datetime().optional(),
  serverTime: z.iso.datetime().optional(),
});

const LOGIN_PAGE_ERRORS = {
  cancelled: 'auth.cancelled',
  denied: 'auth.denied',
  failed: 'auth.failed',
};

const settleErasure = (erasure, wasErased) => {
  if (wasErased) return 'done';
  return erasure === 'unknown' && wasErased === false ? 'notDone' : erasure;
};

/**
 * Who is signed in, and who owns the data on show. The owner outlasts a rejected token. `erasure`
 * is what the user has yet to be told about deleting their server data.
 */
export const createAuth = ({
  config,
  authorize,
  transport,
  keyValue,
  secrets,
  crashReports,
  beforeOwnerChange,
}) => {
  const state = createStore(() => ({
    status: 'loading',
    account: null,
    ownerId: null,
    erasure: null,
  }));
  const storage = createSessionStorage({ keyValue, secrets });
  // Guards storage and state together, so that nobody reads one user's tokens as another's.
  const mutex = new Mutex();
  let signingIn = null;
  let hasHadOwner = false;

  /** After Sign out, the browser's login cookie would let the next person into the same account. */
  const mustLogOut = () => hasHadOwner && state.getState().ownerId === null;

  const publish = ({ account, ownerId, erasure = null }) => {
    hasHadOwner ||= ownerId !== null;
    state.setState({ status: account ? 'signedIn' : 'signedOut', account, ownerId, erasure });
    crashReports.setUserId(account?.userId ?? null);
  };

  const start = () =>
    mutex.runExclusive(async () => {
      const record = await storage.readRecord();
      // Only a sign-in ever creates the record.
      hasHadOwner = 'version' in record;
      if (!record.account) await storage.removeTokens();
      publish(record);
    });

  /** The identity of `account` stands for the session: each sign-in makes a new object. */
  const readSession = () =>
    mutex.runExclusive(async () => {
      const { account } = state.getState();
      return { account, tokens: account && (await storage.readTokens()) };
    });

  /** The owner stays, so that a recording goes on and its draft is there after signing in again. */
  const expire = (account, { wasErased } = {}) =>
    mutex.runExclusive(async () => {
      if (state.getState().account !== account) return;
      const erasure = settleErasure(state.getState().erasure, wasErased);
      const record = { account: null, ownerId: account.userId, erasure };
      // If this cannot be saved, the next launch meets the same 401.
      await Promise.allSettled([storage.writeRecord(record), storage.removeTokens()]);
      publish(record);
    });

  const noteErasure = (erasure) =>
    mutex.runExclusive(async () => {
      const { account, ownerId } = state.getState();
      // A full disk must not keep the user from deleting their data.
      await Promise.allSettled([storage.writeRecord({ account, ownerId, erasure })]);
      state.setState({ erasure });
    });

  const withTokens = async (send) => {
    const { account, tokens } = await readSession();
    if (!account) throw new AppError('network.unauthorized');
    try {
      return await send(tokens);
    } catch (error) {
      if (error.code === 'network.unauthorized') await expire(account, error.details);
      throw error;
    }
  };

  const obtainGrant = async () => {
    const { type, ...body } = await authorize({
      osmUrl: config.osmUrl,
      clientId: config.clientId,
      mustLogOut: mustLogOut(),
    });
    if (type !== 'success') throw new AppError(LOGIN_PAGE_ERRORS[type]);
    const reply = await transport.request('POST', '/auth/callback', { body }).catch((error) => {
      const { status, code, message } = error.details;
      if (code === 'osm_forbidden') throw new AppError('auth.blocked', { message });
      throw [400, 401, 403].includes(status) ? new AppError('auth.refused') : error;
    });
    const { data, error } = grantSchema.safeParse(reply);
    if (error) throw new AppError('network.garbled');
    return data;
  };

  const signIn = async () => {
    const { userId, displayName, storedSince, serverTime, ...tokens } = await obtainGrant();
    const clockOffsetMs = serverTime && Date.parse(serverTime) - Date.now();
    if (userId !== state.getState().ownerId) await beforeOwnerChange();
    const signedInAt = new Date().toISOString();
    const account = { userId, displayName, signedInAt, storedSince, clockOffsetMs };
    // Ended first, so that a kill halfway cannot leave the old account with the new tokens.
    if (state.getState().account) await expire(state.getState().account);
    await mutex.runExclusive(async () => {
      await storage.writeTokens(tokens);
      await storage.writeRecord({ account, ownerId: userId });
      publish({ account, ownerId: userId });
    });
    return account;
  };

  const getToken = async () => (await readSession()).tokens?.accessToken ?? null;

  const signOutLocally = async (erasure) => {
    await beforeOwnerChange();
    await mutex.runExclusive(async () => {
      await storage.writeRecord({ account: null, ownerId: null, erasure });
      await storage.removeTokens();
      publish({ account: null, ownerId: null, erasure });
    });
  };

  const signOut = async () => {
    const accessToken = await getToken().catch(() => null);
    await signOutLocally();
    if (!accessToken) return;
    const headers = { Authorization: `Bearer ${accessToken}` };
    // Offline, the server's session is left to expire: its only token has just been destroyed.
    await transport.request('POST', '/auth/signout', { headers }).catch(() => {});
  };

  return {
    state,
    start,
    /** A second tap joins the attempt that is under way. */
    signIn: () => {
      signingIn ??= signIn().finally(() => {
        signingIn = null;
      });
      return signingIn;
    },
    signOut,
    signOutLocally,
    noteErasure,
    getToken,
    mustLogOut,
    withTokens,
  };
};
