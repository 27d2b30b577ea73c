import { randomUUID } from 'node:crypto';
import { createAccountServices } from '../../src/services/account/create-account-services.js';

/**
 * A phone that runs only the account services. What it stores outlives `launch()`. A test can
 * replace `fetch` and `authorize`, and break storage by adding to `broken`.
 */
export const createAccountDevice = ({ backendUrl = '', fetch, authorize }) => {
  const device = {
    fetch,
    authorize,
    values: new Map(),
    secrets: new Map(),
    broken: new Set(),
    crashUserId: null,
    ownerChanges: [],
    foregroundListeners: [],
  };

  const unless =
    (fault, work) =>
    async (...args) => {
      if (device.broken.has(fault)) throw new Error(`${fault} is broken`);
      return work(...args);
    };

  device.build = () => {
    device.foregroundListeners = [];
    const services = createAccountServices({
      config: { backendUrl },
      randomUUID,
      fetch: (...args) => device.fetch(...args),
      authorize: () => device.authorize(),
      keyValue: {
        getItem: unless('reading', (key) => device.values.get(key) ?? null),
        setItem: unless('writing', (key, value) => device.values.set(key, value)),
      },
      secrets: {
        get: unless('keychain', (key) => device.secrets.get(key) ?? null),
        set: unless('keychain', (key, value) => device.secrets.set(key, value)),
        remove: unless('keychain', (key) => device.secrets.delete(key)),
      },
      appState: { subscribe: (listener) => device.foregroundListeners.push(listener) },
      crashReports: { setUserId: (crashUserId) => Object.assign(device, { crashUserId }) },
      beforeOwnerChange: async (next) => {
        device.ownerChanges.push([services.auth.state.getState().ownerId, next]);
      },
    });
    Object.assign(device, services);
    return services;
  };

  device.launch = async () => {
    for (const service of Object.values(device.build())) await service.start?.();
    return device;
  };

  return device;
};

export const offline = async () => {
  throw new TypeError('fetch failed');
};

/** Launches a device against `startServers()`, and signs it in if a login is given. */
export const launchDevice = async (servers, login) => {
  const device = createAccountDevice({ backendUrl: servers.backendUrl, fetch });
  device.signInAs = async (name) => {
    device.authorize = () => servers.authorize(name);
    const account = await device.auth.signIn();
    await device.sync.syncNow();
    return account;
  };
  await device.launch();
  if (login) await device.signInAs(login);
  return device;
};

/** Holds back the reply to the device's next request. Resolves, once it is due, with `release`. */
export const holdNextReply = (device) =>
  new Promise((onHeld) => {
    const ownFetch = device.fetch;
    device.fetch = async (...args) => {
      device.fetch = ownFetch;
      const response = await ownFetch(...args);
      await new Promise((release) => onHeld(release));
      return response;
    };
  });
