import initSqlJs from 'sql.js';

const loadingSqlite = initSqlJs();

/** The native module hands a blob over as an ArrayBuffer. */
const toNativeRow = (row) =>
  row.map((value) => (ArrayBuffer.isView(value) ? Uint8Array.from(value).buffer : value));

/** expo-sqlite's native classes on a real SQLite. The data outlives the process. */
const createSqliteModule = (database, opened) => ({
  defaultDatabaseDirectory: '/documents/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase: class {
    constructor(path, options) {
      opened.push({ path, options });
    }
    initAsync = async () => {};
    execAsync = async (text) => void database.exec(text);
    prepareAsync = async (statement, text) => void (statement.prepared = database.prepare(text));
  },
  NativeStatement: class {
    runAsync = async (_database, values, blobs) => {
      this.prepared.bind(Object.values({ ...values, ...blobs }));
      const firstRowValues = this.prepared.step() ? toNativeRow(this.prepared.get()) : [];
      const [[lastInsertRowId]] = database.exec('SELECT last_insert_rowid()')[0].values;
      return { firstRowValues, lastInsertRowId, changes: database.getRowsModified() };
    };
    getAllAsync = async () => {
      const rows = [];
      while (this.prepared.step()) rows.push(toNativeRow(this.prepared.get()));
      return rows;
    };
    getColumnNamesAsync = async () => this.prepared.getColumnNames();
    finalizeAsync = async () => this.prepared.free();
  },
});

const createAsyncStorageModule = (values) => ({
  multiGet: (keys, done) =>
    done(
      null,
      keys.map((key) => [key, values.get(key) ?? null]),
    ),
  multiSet: (pairs, done) => done(void pairs.forEach(([key, value]) => values.set(key, value))),
  multiRemove: (keys, done) => done(void keys.forEach((key) => values.delete(key))),
});

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const createSecureStoreModule = (storage) => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  setValueWithKeyAsync: async (value, key, options) =>
    storage.keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => storage.keychain.delete(key),
  getValueWithKeyAsync: async (key) => {
    const item = storage.keychain.get(key);
    if (storage.isLocked && item?.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
      throw new Error('User interaction is not allowed');
    }
    return item?.value ?? null;
  },
});

export const createStorage = async () => {
  const database = new (await loadingSqlite).Database();
  const storage = {
    isLocked: false,
    keychain: new Map(),
    keyValue: new Map(),
    openedDatabases: [],
    /** Reads the database behind the app's back. Each row is an array. */
    rows: (query) => database.exec(query)[0]?.values ?? [],
    getAllAsync: async (query, parameters) =>
      database
        .exec(query, parameters)
        .flatMap(({ columns, values }) =>
          values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
        ),
    install: ({ addExpoModule, addTurboModule }) => {
      addExpoModule('ExpoSQLite', createSqliteModule(database, storage.openedDatabases));
      addExpoModule('ExpoSecureStore', createSecureStoreModule(storage));
      addTurboModule('RNCAsyncStorage', createAsyncStorageModule(storage.keyValue));
    },
  };
  return storage;
};
