import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import initSqlite from '@sqlite.org/sqlite-wasm';

// SQLite, at the version that expo-sqlite ships, on real files. Its file system calls pass through
// here, so that they can be counted, and refused when the disk is full. See https://sqlite.org/vfs.html

const { capi, config, oo1, vfs, wasm } = await initSqlite();
// It would print each failed statement, as well as throw.
config.warn = () => {};

const VFS_NAME = 'node';
const MAX_PATH_BYTES = 1024;
const diskOfFolder = new Map();
const openFiles = new Map();

const bytesAt = (pointer, length) => wasm.heap8u().subarray(pointer, pointer + length);
const succeed = () => capi.SQLITE_OK;
const onFile =
  (work) =>
  (pointer, ...values) =>
    work(openFiles.get(pointer), ...values) ?? capi.SQLITE_OK;

const FILE_METHODS = {
  xRead: onFile(({ fd }, buffer, length, offset) => {
    const readLength = fs.readSync(fd, bytesAt(buffer, length).fill(0), 0, length, Number(offset));
    return readLength < length ? capi.SQLITE_IOERR_SHORT_READ : capi.SQLITE_OK;
  }),
  xWrite: onFile(({ fd, disk }, buffer, length, offset) => {
    const addedBytes = Math.max(0, Number(offset) + length - fs.fstatSync(fd).size);
    if (addedBytes > disk.freeBytes) return capi.SQLITE_FULL;
    disk.freeBytes -= addedBytes;
    disk.writtenBytes += fs.writeSync(fd, bytesAt(buffer, length), 0, length, Number(offset));
  }),
  xTruncate: onFile(({ fd, disk }, size) => {
    disk.freeBytes += fs.fstatSync(fd).size - Number(size);
    fs.ftruncateSync(fd, Number(size));
  }),
  xSync: onFile(({ disk }) => void (disk.syncCount += 1)),
  xFileSize: onFile(({ fd }, result) => void wasm.poke64(result, fs.fstatSync(fd).size)),
  xClose: onFile(({ fd }) => fs.closeSync(fd)),
  xLock: succeed,
  xUnlock: succeed,
  xCheckReservedLock: onFile((_file, result) => void wasm.poke32(result, 0)),
  xFileControl: () => capi.SQLITE_NOTFOUND,
  // As on Android and iOS. Without it, SQLite pads its log at each commit.
  xDeviceCharacteristics: () => capi.SQLITE_IOCAP_POWERSAFE_OVERWRITE,
};

const fileStruct = Object.assign(new capi.sqlite3_io_methods(), { $iVersion: 1 });

const SYSTEM_METHODS = {
  xOpen: (_vfs, name, pointer, flags, resultFlags) => {
    const path = wasm.cstrToJs(name);
    const fd = fs.openSync(path, fs.constants.O_RDWR | fs.constants.O_CREAT);
    openFiles.set(pointer, { fd, disk: diskOfFolder.get(dirname(path)) });
    new capi.sqlite3_file(pointer).$pMethods = fileStruct.pointer;
    if (resultFlags) wasm.poke32(resultFlags, flags);
    return succeed();
  },
  xDelete: (_vfs, name) => succeed(fs.rmSync(wasm.cstrToJs(name), { force: true })),
  xAccess: (_vfs, name, _flags, result) =>
    succeed(wasm.poke32(result, Number(fs.existsSync(wasm.cstrToJs(name))))),
  xFullPathname: (_vfs, name, length, result) => succeed(wasm.cstrncpy(result, name, length)),
};

const { $xRandomness, $xSleep, $xCurrentTimeInt64 } = new capi.sqlite3_vfs(
  capi.sqlite3_vfs_find(null),
);
const systemStruct = Object.assign(new capi.sqlite3_vfs(), {
  $iVersion: 2,
  $szOsFile: capi.sqlite3_file.structInfo.sizeof,
  $mxPathname: MAX_PATH_BYTES,
  $xRandomness,
  $xSleep,
  $xCurrentTimeInt64,
});

vfs.installVfs({
  io: { struct: fileStruct, methods: FILE_METHODS },
  vfs: { struct: systemStruct, methods: SYSTEM_METHODS, name: VFS_NAME },
});

/**
 * Like `createMemoryDatabase`, but in a folder of its own, with a real write-ahead log. Its `disk`
 * counts `writtenBytes` and `syncCount`, and takes no more than `freeBytes`, which may be set.
 */
export const createFileDatabase = (fileBytes = '') => {
  const folder = fs.mkdtempSync(join(tmpdir(), 'treadline-'));
  const path = join(folder, 'treadline.db');
  fs.writeFileSync(path, fileBytes);
  const disk = {
    freeBytes: Infinity,
    reservedBytes: 0,
    writtenBytes: 0,
    syncCount: 0,
    /** The database file and its log, one after the other. */
    readAll: () =>
      Buffer.concat(fs.readdirSync(folder).map((name) => fs.readFileSync(join(folder, name)))),
  };
  diskOfFolder.set(folder, disk);
  const database = new oo1.DB({ filename: path, vfs: VFS_NAME });
  // The page size is a phone's. A log needs shared memory, unless the connection is the only one.
  database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 4096');
  const getAllAsync = async (text, values = []) =>
    database.selectObjects(text, values.length > 0 ? values : undefined).map((row) => ({ ...row }));

  return {
    disk,
    getAllAsync,
    execAsync: async (text) => void database.exec(text),
    runAsync: async (text, values) => {
      await getAllAsync(text, values);
      const lastInsertRowId = Number(capi.sqlite3_last_insert_rowid(database));
      return { changes: database.changes(), lastInsertRowId };
    },
    closeAsync: async () => {
      database.close();
      fs.rmSync(folder, { recursive: true });
    },
  };
};
