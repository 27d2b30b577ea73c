import initSqlJs from 'sql.js';

let loading = null;

/**
 * An in-memory SQLite database with the part of expo-sqlite's interface that the app uses. It
 * starts empty, or as a copy of a database file's bytes.
 */
export const createMemoryDatabase = async (fileBytes) => {
  loading ??= initSqlJs();
  const database = new (await loading).Database(fileBytes);

  const getAllAsync = async (text, values = []) => {
    const statement = database.prepare(text);
    try {
      statement.bind(values);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  };

  return {
    getAllAsync,
    execAsync: async (text) => {
      database.exec(text);
    },
    runAsync: async (text, values) => {
      await getAllAsync(text, values);
      return (
        await getAllAsync('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')
      )[0];
    },
    closeAsync: async () => database.close(),
  };
};
