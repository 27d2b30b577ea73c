import { randomUUID } from 'node:crypto';
import { createServices } from '../../src/services/create-services.js';
import { createDiskReserve } from './disk-reserve.js';
import { createAttachmentFiles } from './attachment-files.js';
import { createAlertSystem } from '../simulator/alerts.js';
import { createTimers } from '../simulator/timers.js';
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
  const unless =
    (fault, work) =>
    (...values) => {
      if (phone.broken.has(fault)) throw new Error(`${fault} is broken`);
      return work(...values);
    };
  return {
    openDatabase: async () =>
      whileAlive(life, {
        execAsync: step('execAsync'),
        runAsync: step('runAsync'),
        getAllAsync: step('getAllAsync'),
      }),
    diskReserve: whileAlive(life, createDiskReserve(phone.database.disk)),
    attachmentFiles: whileAlive(life, createAttachmentFiles(phone)),
    keyValue: whileAlive(life, {
      getItem: unless('reading', (key) => phone.values.get(key) ?? null),
      setItem: unless('writing', (key, value) => phone.values.set(key, value)),
      removeItem: unless('writing', (key) => phone.values.delete(key)),
    }),
    secrets: whileAlive(life, {
      get: unless('keychain', (key) => phone.secrets.get(key) ?? null),
      set: unless('keychain', (key, value) => phone.secrets.set(key, value)),
      remove: unless('keychain', (key) => phone.secrets.delete(key)),
    }),
  };
};

const systemAdapters = (phone, life) => {
  const set = (changes) => void Object.assign(phone, changes);
  return {
    clock: {
      nowMs: () => phone.nowMs,
      uptimeMs: () => phone.uptimeMs,
      ticksInBackground: phone.ticksInBackground,
      sleep: async () => phone.onSleep?.(),
      every: life.timers.every,
      nextTurn: () => new Promise(setImmediate),
    },
    location: whileAlive(life, {
      getAccess: () => ({ ...phone.access }),
      requestAccess: (wanted) => {
        const { access, permissionAnswer: answer } = phone;
        const isAsked = access.permission === 'undetermined' || wanted === 'always';
        if (isAsked) access.permission = answer === 'always' ? wanted : answer;
        return { ...access };
      },
      startUpdates: (notification) => {
        if (!phone.isForeground) throw new Error('Cannot start from the background');
        set({ notification });
      },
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
    crashReports: {
      setUserId: (crashUserId) => set({ crashUserId }),
      recordError: (report) => phone.errorReports.push(report),
    },
    deviceLanguages: () => phone.languages,
    deviceRegion: () => phone.region,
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
  const nowMs = () => phone.nowMs;
  const alerts = createAlertSystem({
    nowMs,
    onShown: (alert) => phone.soundedAlerts.push(alert),
    onTray: (alertsOnShow) => Object.assign(phone, { alertsOnShow }),
  });
  const areFrozen = () => life.isOver || !(phone.isForeground || phone.ticksInBackground);
  const phone = {
    login: 'alice',
    languages: ['en-GB'],
    region: { regionCode: 'GB', uses24HourClock: true },
    nowMs: Date.now(),
    uptimeMs: 0,
    isForeground: true,
    isOffline: false,
    access: { permission: 'always', isPrecise: true, isEnabled: true },
    permissionAnswer: 'always',
    /** These two are as on Android. iOS is the other way round. */
    ticksInBackground: false,
    wakesKilledApp: true,
    soundedAlerts: [],
    alertsOnShow: [],
    /** The recording notification's texts while the location task runs. */
    notification: null,
    tickCount: 0,
    database: await createMemoryDatabase(),
    /** Called with each SQL text before it runs. It may throw, or kill the app. */
    beforeSql: null,
    /** What fails: 'reading' or 'writing' key-value storage, 'attachments', or the 'keychain'. */
    broken: new Set(),
    errorReports: [],
    values: new Map(),
    secrets: new Map(),
    attachments: new Map(),
    temporaryFiles: new Set(),
    sharedFiles: [],
    filesToPick: [],
    fetch: servers.fetch ?? fetch,
    authorize: () => servers.authorize(phone.login),
    ...condition,

    /** What `createServices` gave the running app. */
    runtime: null,
    /** The services in use, which are replaced at each launch and each change of owner. */
    get services() {
      return phone.runtime.scope.getState();
    },
    isAlive: () => !life.isOver,
    /** Moves the clock alone. */
    passTime: (elapsedMs) => {
      phone.nowMs += elapsedMs;
      phone.uptimeMs += elapsedMs;
    },
    /** Moves the clock, and lets the timers and alerts fire that have come due. */
    wait: async (elapsedMs) => {
      phone.passTime(elapsedMs);
      await life.timers.runDue();
      alerts.showDue();
    },
    /** As the location task does, whether or not the app still runs. */
    deliverFixes: async (fixes) => {
      if (life.isOver && phone.wakesKilledApp) await phone.launch();
      if (!life.isOver) await phone.runtime.receiveFixes(fixes);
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
      const timers = createTimers({ nowMs: () => phone.uptimeMs, areFrozen });
      life = { isOver: false, foregroundListeners: new Set(), timers };
      const network = whileAlive(life, {
        fetch: (...request) =>
          phone.isOffline ? Promise.reject(new TypeError('fetch failed')) : phone.fetch(...request),
        authorize: () => phone.authorize(),
      });
      phone.runtime = createServices({
        config: {
          backendUrl: servers.backendUrl,
          osmUrl: servers.osmUrl,
          clientId: 'treadline-dev',
        },
        adapters: {
          ...storageAdapters(phone, life),
          ...systemAdapters(phone, life),
          ...network,
          alerts: whileAlive(life, alerts.adapter),
          files: createFiles(phone, network.fetch),
        },
      });
      return phone.runtime;
    },
    relaunch: async () => {
      await (await phone.launch()).start();
      return phone.services;
    },
    signIn: async (login = phone.login) => {
      phone.login = login;
      await phone.services.auth.signIn();
      await phone.runtime.start();
      await phone.services.sync.syncNow();
      return phone.services;
    },
  };
  return phone;
};

/** Launches the app on a fresh phone and signs in. */
export const launchSignedIn = async (phone) => {
  await phone.relaunch();
  return phone.signIn();
};
