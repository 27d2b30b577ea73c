import { failingAs } from '../../rules/app-error.js';

/**
 * Holds the zone that was being edited when the session ended. It is stored, because the system may
 * kill the app while the login page is open.
 */
export const createZoneDraft = ({ ownerId, keyValue }) => {
  const key = `treadline.zoneDraft.v1.${ownerId}`;
  const write = failingAs('settings.saveFailed', (text) => keyValue.setItem(key, text));
  const readAndRemove = failingAs('zones.draftUnreadable', async () => {
    const text = await keyValue.getItem(key);
    if (text !== null) await keyValue.removeItem(key);
    return text;
  });

  return {
    keep: ({ original, draft }) => write(JSON.stringify({ original, draft })),
    /** Resolves to what was kept, once, or to null. */
    take: async () => JSON.parse(await readAndRemove()),
  };
};
