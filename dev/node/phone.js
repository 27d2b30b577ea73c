import { randomUUID } from 'node:crypto';
import { createServices } from '../../src/services/create-services.js';
import { createFiles } from './files.js';
import { createServerlessAccounts } from './serverless-account.js';
import { createMemoryDatabase } from './sqlite.js';

const never = () => new Promise(() => {});

/** A killed process does nothing more: its calls neither take effect nor return. */
const whileAlive = (life, methods) =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async (...values) => {
        const result = life.isOver ? null : await method(...values);
        return life.isOver ? never() : result;
      },
    ]),
  );

const storageAdapters = (phone, life) => {
  const step = (method) => async (text, values) => {
    await phone.beforeSql?.(text);
    return life.isOver ? null : phone.database[method](text, values);
  };
  return {
    openDatabase: async () =>
      whileAlive(life, {
        execAsync: step('execAsync'),
        runAsync: step('runAsync'),
        getAllAsync: step('getAllAsync'),
      }),
    keyValue: whileAlive(life, {
      getItem: (key) => phone.values.get(key) ?? null,
      setItem: (key, value) => phone.values.set(key, value),
      removeItem: (key) => phone.values.delete(key),
    }),
    secrets: whileAlive(life, {
      get: (key) => phone.secrets.get(key) ?? null,
      set: (key, value) => phone.secrets.set(key, value),
      remove: (key) => phone.secrets.delete(key),
    }),
  };
};

const systemAdapters = (phone, life) => {
  const set = (changes) => void Object.assign(phone, changes);
  return {
    clock: {
      nowMs: () => phone.nowMs,
      uptimeMs: () => phone.uptimeMs,
      sleep: async () => phone.onSleep?.(),
    },
    location: whileAlive(life, {
      getAccess: () => ({ ...phone.access }),
      requestAccess: () => ({
        ...Object.assign(phone.access, { permission: phone.permissionAnswer }),
      }),
      startUpdates: (notification) => set({ notification }),
      stopUpdates: () => set({ notification: null }),
      watchPosition: (onFix) => {
        set({ onWatchedFix: onFix });
        return () => set({ onWatchedFix: null });
      },
      openSettings: () => {},
    }),
    appState: {
      isForeground: () => phone.isForeground,
      subscribe: (listener) => {
        life.foregroundListeners.add(listener);
        return () => life.foregroundListeners.delete(listener);
      },
    },
    keepAwake: { set: (isKeptAwake) => set({ isKeptAwake }) },
    haptics: { tick: () => set({ tickCount: phone.tickCount + 1 }) },
    crashReports: { setUserId: (crashUserId) => set({ crashUserId }) },
    deviceLanguages: () => phone.languages,
    randomUUID,
  };
};

/**
 * A phone for the real services to run on under Node. Its fields are its condition: change them
 * freely. What it stores outlives `launch()`. With no `servers`, only sign-in and sync answer.
 */
export const createNodePhone = async ({
  servers = createServerlessAccounts(),
  ...condition
} = {}) => {
  let life = { isOver: true, foregroundListeners: new Set() };
  const phone = {
    login: 'alice',
    languages: ['en-GB'],
    nowMs: Date.now(),
    uptimeMs: 0,
    isForeground: true,
    isOffline: false,
    access: { permission: 'always', isPrecise: true, isEnabled: true },
    permissionAnswer: 'always',
    /** The recording notification's texts while the location task runs. */
    notification: null,
    tickCount: 0,
    database: await createMemoryDatabase(),
    /** Called with each SQL text before it runs. It may throw, or kill the app. */
    beforeSql: null,
    values: new Map(),
    secrets: new Map(),
    temporaryFiles: new Set(),
    sharedFiles: [],
    fileToPick: null,
    fetch: servers.fetch ?? fetch,
    ...condition,

    passTime: (elapsedMs) => {
      phone.nowMs += elapsedMs;
      phone.uptimeMs += elapsedMs;
    },
    setForeground: (isForeground) => {
      phone.isForeground = isForeground;
      return Promise.all([...life.foregroundListeners].map((listener) => listener(isForeground)));
    },
    kill: async () => {
      life.isOver = true;
      life.foregroundListeners.clear();
      // SQLite undoes an open transaction at the next start. Usually there is none.
      await phone.database.execAsync('ROLLBACK').catch(() => {});
    },
    /** Kills any running app and builds its services afresh, not yet started. */
    launch: async () => {
      await phone.kill();
      life = { isOver: false, foregroundListeners: new Set() };
      const network = whileAlive(life, {
        fetch: (...request) =>
          phone.isOffline ? Promise.reject(new TypeError('fetch failed')) : phone.fetch(...request),
        authorize: () => servers.authorize(phone.login),
      });
      return createServices({
        config: {
          backendUrl: servers.backendUrl,
          osmUrl: servers.osmUrl,
          clientId: 'treadline-dev',
        },
        adapters: {
          ...storageAdapters(phone, life),
          ...systemAdapters(phone, life),
          ...network,
          files: createFiles(phone, network.fetch),
        },
      });
    },
  };
  return phone;
};

/** Launches the app on a fresh phone and signs in. */
export const launchSignedIn = async (phone) => {
  const services = await phone.launch();
  await services.start();
  await services.auth.signIn();
  await services.sync.syncNow();
  return services;
};
