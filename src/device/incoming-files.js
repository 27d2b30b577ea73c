import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { cacheFolder, deleteIfPresent, withHandle } from './file-system.js';

/** Where copies of picked and opened files lie, in the cache. */
export const INCOMING_FOLDERS = { picked: 'DocumentPicker', opened: 'opened' };

// Android lends another app's file. iOS puts a copy in Documents/Inbox.
const OPENED_FILE_URL = /^content:|^file:.*\/Inbox\//;

const lend = (copy, name, entryToDelete) => ({
  name,
  sizeBytes: copy.size,
  read: async (offsetBytes, lengthBytes) =>
    withHandle(copy, FileMode.ReadOnly, (handle) => {
      handle.offset = offsetBytes;
      return handle.readBytes(lengthBytes);
    }),
  release: async () => deleteIfPresent(entryToDelete),
});

const pick = async () => {
  // Neither system knows a type for GPX, so any filter would grey out the very files wanted.
  const options = { type: '*/*', multiple: true, copyToCacheDirectory: true };
  const { canceled, assets } = await getDocumentAsync(options);
  return canceled ? [] : assets.map(({ uri, name }) => lend(new File(uri), name, new File(uri)));
};

/** Android's URLs hold no name, but a copy into a folder gets the one that the user knows. */
const takeOpened = async (url) => {
  const folder = cacheFolder(INCOMING_FOLDERS.opened, randomUUID());
  folder.create({ intermediates: true });
  const original = new File(url);
  if (url.startsWith('content:')) await original.copy(folder);
  else await new File(new Directory(Paths.document, 'Inbox'), original.name).move(folder);
  const [copy] = folder.list();
  return lend(copy, copy.name, folder);
};

export const createIncomingFiles = () => {
  const waitingUrls = [];
  let listener = null;
  let launchUrl = null;

  const offer = (url) => {
    if (OPENED_FILE_URL.test(url) && !waitingUrls.includes(url)) waitingUrls.push(url);
    if (waitingUrls.length > 0) listener?.();
  };

  // Files wait here while nobody is signed in.
  Linking.addEventListener('url', ({ url }) => offer(url));

  /** Android may start the screens again in a running app, so the launch's URL is asked each time. */
  const watchOpened = (onOpened) => {
    listener = onOpened;
    Linking.getInitialURL().then((url) => {
      offer(url === launchUrl ? null : url);
      launchUrl = url;
    });
    return () => void (listener = null);
  };

  return {
    pick,
    watchOpened,
    takeOpened: () => Promise.all(waitingUrls.splice(0).map(takeOpened)),
  };
};
