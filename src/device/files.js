import { randomUUID } from 'expo-crypto';
import { File, FileMode, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { cacheFolder, deleteIfPresent, withHandle } from './file-system.js';
import { createIncomingFiles, INCOMING_FOLDERS } from './incoming-files.js';

const OWN_FOLDER = 'temporary';
const SHARED_FOLDER = 'shared';
// A new photo and, on iOS, an upload's body. A kill leaves them behind.
const LIBRARY_FOLDERS = ['Camera', 'uploads'];
const SHARED_FILE_LIFE_MS = 60 * 60 * 1000;

// On a full disk, `file.write` with `append` raises an exception in iOS that nothing can catch.
const append = (file, content) =>
  withHandle(file, FileMode.Append, (handle) =>
    handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content),
  );

const createTemporary = async (name) => {
  const folder = cacheFolder(OWN_FOLDER, randomUUID());
  const file = new File(folder, name);
  file.create({ intermediates: true });
  return {
    name,
    uri: file.uri,
    append: async (content) => append(file, content),
    remove: async () => deleteIfPresent(folder),
  };
};

/**
 * Android's share sheet returns before the receiving app has read the file. So the file moves out
 * of its caller's reach, into a folder named after the time, and is deleted later.
 */
const setAsideForReceiver = async (file) => {
  const folder = cacheFolder(SHARED_FOLDER, `${Date.now()}_${randomUUID()}`);
  folder.create({ intermediates: true });
  await file.move(folder);
};

const deleteOldSharedFiles = () => {
  const shared = cacheFolder(SHARED_FOLDER);
  for (const folder of shared.exists ? shared.list() : []) {
    const ageMs = Math.abs(Date.now() - Number.parseInt(folder.name, 10));
    if (ageMs > SHARED_FILE_LIFE_MS) folder.delete();
  }
};

const clearTemporary = async () => {
  const names = [OWN_FOLDER, ...LIBRARY_FOLDERS, ...Object.values(INCOMING_FOLDERS)];
  for (const name of names) deleteIfPresent(cacheFolder(name));
  deleteOldSharedFiles();
};

const upload = async ({ uri }, url, { onProgress, ...options }) => {
  const { status, body } = await new File(uri).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    // An iOS background session would wait for a connection instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.({ sentBytes: bytesSent, totalBytes }),
  });
  return { status, body };
};

export const createFiles = ({ appState }) => {
  let isSharing = false;

  const share = async ({ uri }, { mimeType }) => {
    if (isSharing) return;
    isSharing = true;
    try {
      const file = new File(uri);
      if (Platform.OS === 'android') await setAsideForReceiver(file);
      await shareAsync(file.uri, { mimeType });
    } finally {
      isSharing = false;
    }
  };

  // Async, so that a failure to tidy up is a rejection and not a crash in mid-recording.
  appState.subscribe(async () => deleteOldSharedFiles());

  return { createTemporary, clearTemporary, share, upload, ...createIncomingFiles() };
};
