const ROWS_PER_INSERT = 100;

/** Inserts many rows at a time, since each statement costs three calls into the native module. */
export const insertRows = async (sql, tableAndColumns, rows) => {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const some = rows.slice(start, start + ROWS_PER_INSERT);
    const placeholders = Array(some.length).fill(`(${some[0].map(() => '?')})`);
    await sql.run(`INSERT INTO ${tableAndColumns} VALUES ${placeholders}`, some.flat());
  }
};
