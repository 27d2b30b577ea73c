import { z } from 'zod';
import { failingAs } from '../../rules/app-error.js';

const RECORD_KEY = 'treadline.account';
const ACCESS_TOKEN_KEY = 'treadline.accessToken';
const OSM_TOKEN_KEY = 'treadline.osmToken';

const recordSchema = z.object({
  version: z.literal(1),
  ownerId: z.int().nullable(),
  account: z
    .object({
      userId: z.int(),
      displayName: z.string(),
      signedInAt: z.string(),
      storedSince: z.string().optional(),
      clockOffsetMs: z.number().optional(),
    })
    .nullable(),
  erasure: z.enum(['unknown', 'done', 'notDone']).nullable().catch(null),
});

/** A missing or damaged record means signing in again, which finds the user's data as it was. */
const parseRecord = (text) => {
  try {
    return recordSchema.parse(JSON.parse(text));
  } catch {
    return { ownerId: null, account: null, erasure: null };
  }
};

/**
 * Who is signed in is kept apart from their tokens, so a locked keychain signs nobody out. That
 * record is also the install marker: iOS keeps tokens when the app is removed, but not the record.
 */
export const createSessionStorage = ({ keyValue, secrets }) => ({
  readRecord: failingAs('auth.unreadable', async () =>
    parseRecord(await keyValue.getItem(RECORD_KEY)),
  ),
  writeRecord: failingAs('settings.saveFailed', (record) =>
    keyValue.setItem(RECORD_KEY, JSON.stringify({ version: 1, ...record })),
  ),
  readTokens: failingAs('auth.keychainFailed', async () => ({
    accessToken: await secrets.get(ACCESS_TOKEN_KEY),
    osmToken: await secrets.get(OSM_TOKEN_KEY),
  })),
  writeTokens: failingAs('auth.keychainFailed', async ({ accessToken, osmToken }) => {
    await secrets.set(ACCESS_TOKEN_KEY, accessToken);
    await secrets.set(OSM_TOKEN_KEY, osmToken);
  }),
  // Never fails: a token left behind is not used, and each signed-out launch tries again.
  removeTokens: () =>
    Promise.allSettled([ACCESS_TOKEN_KEY, OSM_TOKEN_KEY].map(async (key) => secrets.remove(key))),
});
