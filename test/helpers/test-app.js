import { createNodePhone, launchSignedIn } from '../../dev/node/phone.js';

const POINTS_PER_PAGE = 2048;

/**
 * The real services on a Node phone, signed in. `options` holds `servers`, if the test needs the
 * real backend, and any starting condition of the phone, such as `login`.
 */
export const createTestApp = async (options) => {
  const phone = await createNodePhone(options);
  await launchSignedIn(phone);
  return {
    phone,
    get services() {
      return phone.services;
    },
    relaunch: phone.relaunch,
  };
};

/** Stores any iterable of points as a finished trace, with no zone check. */
export const storeTrace = async (services, points, fields = {}) => {
  const writer = services.traces.beginImport();
  const page = [];
  for (const point of points) {
    if (page.push(point) === POINTS_PER_PAGE) await writer.append(page.splice(0));
  }
  await writer.append(page);
  return writer.commit({ name: 'Stored trace', ...fields });
};

export const readAllPoints = async (services, trace, range) => {
  const points = [];
  for await (const page of services.traces.readPages(trace, range)) points.push(...page);
  return points;
};

/** Resolves to the bytes of a backup of all that a phone holds. */
export const backUp = async ({ services, phone }) => {
  await services.backup.exportAll();
  return phone.sharedFiles.at(-1).bytes;
};
