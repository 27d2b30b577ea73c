import { existsSync } from 'node:fs';

export const FIREBASE_FILES = {
  android: './google-services.json',
  ios: './GoogleService-Info.plist',
};

const projectRoot = new URL('..', import.meta.url);

/** Crashlytics is built in only when the project's root holds the Firebase files. */
export const hasFirebaseFiles = () => {
  const files = Object.values(FIREBASE_FILES);
  const missing = files.filter((file) => !existsSync(new URL(file, projectRoot)));
  if (missing.length === 1) {
    throw new Error(`${missing[0]} is missing. Provide both Firebase files, or neither.`);
  }
  return missing.length === 0;
};
