import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const OWN_FOLDER = 'temporary';
const SHARED_FOLDER = 'shared';
// A new photo, a picked file's copy and, on iOS, an upload's body. A kill leaves them behind.
const LIBRARY_FOLDERS = ['Camera', 'DocumentPicker', 'uploads'];
const SHARED_FILE_LIFE_MS = 60 * 60 * 1000;

const cacheFolder = (...names) => new Directory(Paths.cache, ...names);

const deleteIfPresent = (entry) => {
  if (entry.exists) entry.delete();
};

const withHandle = (file, mode, work) => {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
};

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
  for (const name of [OWN_FOLDER, ...LIBRARY_FOLDERS]) deleteIfPresent(cacheFolder(name));
  deleteOldSharedFiles();
};

const readBytes = (file, offsetBytes, lengthBytes) =>
  withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offsetBytes;
    return handle.readBytes(lengthBytes);
  });

const pick = async () => {
  // Neither system knows a type for GPX, so any filter would grey out the very files wanted.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;
  const copy = new File(assets[0].uri);
  return {
    name: assets[0].name,
    sizeBytes: copy.size,
    read: async (offsetBytes, lengthBytes) => readBytes(copy, offsetBytes, lengthBytes),
    release: async () => deleteIfPresent(copy),
  };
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

  return { createTemporary, clearTemporary, share, pick, upload };
};
