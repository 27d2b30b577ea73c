import { createNodePhone } from '../../dev/node/phone.js';

export const offline = async () => {
  throw new TypeError('fetch failed');
};

/** Launches a new phone against `startServers()`, and signs it in if a login is given. */
export const launchPhone = async (servers, login) => {
  const phone = await createNodePhone({ servers });
  await phone.relaunch();
  if (login) await phone.signIn(login);
  return phone;
};

/** Holds back the reply to the phone's next request. Resolves, once it is due, with `release`. */
export const holdNextReply = (phone) =>
  new Promise((onHeld) => {
    const ownFetch = phone.fetch;
    phone.fetch = async (...args) => {
      phone.fetch = ownFetch;
      const response = await ownFetch(...args);
      await new Promise((release) => onHeld(release));
      return response;
    };
  });
