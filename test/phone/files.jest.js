import { startAdapters } from './native/phone.js';
import { onAndroid, onIos } from './native/platform.js';

const GPX = { mimeType: 'application/gpx+xml' };

let phone;
let files;
let disk;

const filesUnder = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof disk.File ? entry : filesUnder(entry)));
const cachedTexts = () => filesUnder(disk.Paths.cache).map((file) => file.textSync());

const written = async (name, text) => {
  const file = await files.createTemporary(name);
  await file.append(text);
  return file;
};

const offerToPicker = (text) => {
  const copy = new disk.File(disk.Paths.cache, 'DocumentPicker', '7f3a.gpx');
  copy.create({ intermediates: true });
  copy.write(text);
  const reply = { canceled: false, assets: [{ uri: copy.uri, name: 'Walk.GPX' }] };
  phone.modules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValue(reply);
};

beforeEach(async () => {
  ({ phone, files } = await startAdapters());
  disk = require('expo-file-system');
});

afterEach(() => jest.restoreAllMocks());

test('text and bytes are appended, and equal names do not collide', async () => {
  const first = await written('a.gpx', 'año ');
  await written('a.gpx', 'other');
  await first.append(Uint8Array.of(0x32));
  expect(cachedTexts()).toEqual(['año 2', 'other']);

  await first.remove();
  await first.remove();
  expect(cachedTexts()).toEqual(['other']);
});

test('a full disk is an error that the app can catch', async () => {
  const native = require('expo').requireNativeModule('FileSystem');
  const crashOfIos = jest.spyOn(native.FileSystemFile.prototype, 'write');
  const close = jest.spyOn(native.FileSystemFileHandle.prototype, 'close');
  jest.spyOn(native.FileSystemFileHandle.prototype, 'writeBytes').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(written('a.gpx', 'trace')).rejects.toThrow('No space left');

  expect(crashOfIos).not.toHaveBeenCalled();
  expect(close).toHaveBeenCalled();
});

test('clearing removes what a killed process left, picked copies included', async () => {
  await written('a.gpx', 'mine');
  offerToPicker('picked');
  await files.clearTemporary();
  expect(cachedTexts()).toEqual([]);
});

test('a picked file is read in pieces, and its copy is released', async () => {
  expect(await files.pick()).toEqual([]);
  offerToPicker('abcdef');

  const [picked] = await files.pick();

  expect(picked).toMatchObject({ name: 'Walk.GPX', sizeBytes: 6 });
  expect(String.fromCharCode(...(await picked.read(4, 10)))).toBe('ef');
  expect(String.fromCharCode(...(await picked.read(1, 2)))).toBe('bc');
  await picked.release();
  expect(cachedTexts()).toEqual([]);
});

test.each([
  ['UTF-8', [0xc3, 0xb1], 'ñ'],
  ['windows-1251', [0xcb], 'Л'],
  ['Shift_JIS', [0x8e, 0x52], '山'],
])('%s is decoded, though a phone itself knows only UTF-8', async (encoding, letter, expected) => {
  const { readText } = require('../../src/services/files/gpx-text.js');
  const head = new TextEncoder().encode(`<?xml version="1.0" encoding="${encoding}"?>`);
  const pieces = readText({ readBytes: () => [{ bytes: Uint8Array.of(...head, ...letter) }] });
  expect((await pieces.next()).value.text.at(-1)).toBe(expected);
});

describe('Open with', () => {
  const putInInbox = () => {
    const file = new disk.File(disk.Paths.document, 'Inbox', 'Año 1.gpx');
    file.create({ intermediates: true });
    file.write('abcdef');
    return file.uri;
  };
  const watch = async () => {
    const onOpened = jest.fn();
    files.watchOpened(onOpened);
    await new Promise(setImmediate);
    return onOpened;
  };

  onIos('a file waits for the screens, and leaves the Inbox when it is taken', async () => {
    phone.openLink('treadline://auth?code=1');
    phone.openLink(putInInbox());
    expect(await watch()).toHaveBeenCalledTimes(1);

    const [opened, ...others] = await files.takeOpened();

    expect([opened.name, opened.sizeBytes, others]).toEqual(['Año 1.gpx', 6, []]);
    expect(filesUnder(disk.Paths.document)).toEqual([]);
    await opened.release();
    expect(cachedTexts()).toEqual([]);
  });

  onAndroid('the file that launched the app is copied, once', async () => {
    const url = 'content://media/external/downloads/31';
    phone.launchUrl = url;
    const copy = jest.spyOn(disk.File.prototype, 'copy').mockImplementation(async (folder) => {
      new disk.File(folder, 'Ridge.gpx').create();
    });
    expect(await watch()).toHaveBeenCalledTimes(1);

    expect(await files.takeOpened()).toMatchObject([{ name: 'Ridge.gpx' }]);

    expect(copy.mock.contexts[0].uri).toBe(url);
    expect(await watch()).not.toHaveBeenCalled();
  });

  test("a link to one of the app's own files opens nothing", async () => {
    phone.openLink(new disk.File(disk.Paths.document, 'SQLite', 'treadline.db').uri);
    expect(await watch()).not.toHaveBeenCalled();
  });
});

test('a double tap opens one share sheet, on a readable file with its own name', async () => {
  const shown = [];
  phone.modules.ExpoSharing.shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new disk.File(uri);
    shown.push([uri.slice(0, 7), file.name, file.textSync(), mimeType]);
  });
  const file = await written('Año #2 100%.gpx', 'trace');

  await Promise.all([files.share(file, GPX), files.share(file, GPX)]);

  expect(shown).toEqual([['file://', 'Año #2 100%.gpx', 'trace', GPX.mimeType]]);
});

test('sharing works again after a failure', async () => {
  const { shareAsync } = phone.modules.ExpoSharing;
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(files.share(await written('a.gpx', ''), GPX)).rejects.toThrow('No activity');
  await files.share(await written('a.gpx', ''), GPX);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

onIos('a shared file can go as soon as the sheet has closed', async () => {
  const file = await written('a.gpx', 'trace');
  await files.share(file, GPX);
  await file.remove();
  expect(cachedTexts()).toEqual([]);
});

onAndroid('a shared file stays an hour for its receiver, even across a launch', async () => {
  const file = await written('a.gpx', 'trace');
  await files.share(file, GPX);
  await file.remove();
  await files.clearTemporary();
  phone.setAppState('background');
  expect(cachedTexts()).toEqual(['trace']);

  const laterMs = Date.now() + 61 * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(laterMs);
  phone.setAppState('active');
  expect(cachedTexts()).toEqual([]);
});

describe('upload', () => {
  const ADDRESS = 'https://backend.example/traces';
  const nativeTask = () =>
    require('expo').requireNativeModule('FileSystem').FileSystemUploadTask.prototype;

  test('sends multipart in the foreground, with progress, and returns any status', async () => {
    const start = jest.spyOn(nativeTask(), 'start').mockImplementation(async function () {
      this.emit('progress', { bytesSent: 2, totalBytes: 5 });
      return { status: 409, body: '{}', headers: {} };
    });
    const form = { ...GPX, fieldName: 'file', parameters: { tags: 'a' }, headers: { A: 'b' } };
    const onProgress = jest.fn();

    const reply = await files.upload(await written('a.gpx', 'trace'), ADDRESS, {
      ...form,
      onProgress,
    });

    const [url, file, options] = start.mock.lastCall;
    expect([url, file.textSync()]).toEqual([ADDRESS, 'trace']);
    expect(options).toEqual({
      ...form,
      httpMethod: 'POST',
      uploadType: disk.UploadType.MULTIPART,
      sessionType: 'foreground',
    });
    expect(onProgress).toHaveBeenNthCalledWith(1, { sentBytes: 2, totalBytes: 5 });
    expect(reply).toEqual({ status: 409, body: '{}' });
  });

  test('its signal cancels the native request', async () => {
    jest.spyOn(nativeTask(), 'start').mockImplementation(function () {
      return new Promise((_, reject) => (this.cancel = () => reject(new Error('Cancelled'))));
    });
    const controller = new AbortController();
    const sending = files.upload(await written('a.gpx', ''), ADDRESS, {
      signal: controller.signal,
    });
    controller.abort();
    await expect(sending).rejects.toMatchObject({ name: 'AbortError' });
  });
});
