// Rows of numbers as a Protocol Buffers message, in the way that OpenStreetMap's own PBF files hold
// nodes: one field for each column, and each value as its difference from what the last predicts.

/**
 * @typedef {object} Column Its place in the list is its field number, so add new ones at the end.
 * @property {string | number} key Where a row has the value, which may be null.
 * @property {number} scale Multiplies a value into a whole number.
 * @property {boolean} [isSteady] It changes at a steady rate, so the last step predicts the next.
 */

const ROW_COUNT_FIELD = 1;
const FIRST_COLUMN_FIELD = 2;

// A value's code is 0 for null, and otherwise the whole number, moved up by one unless negative.
// Differences are "zigzagged" (0, -1, 1, -2 become 0, 1, 2, 3) here and not by pbf, which would
// take three calls for each.

const toDifferences = (rows, { key, scale, isSteady }, offset) => {
  const { length } = rows;
  const differences = new Array(length);
  const { round } = Math;
  let previous = 0;
  let step = 0;
  let usedLength = 0;
  for (let index = 0; index < length; index += 1) {
    const value = rows[index][key];
    let code = 0;
    if (value !== null) {
      code = round(value * scale) - offset;
      if (code >= 0) code += 1;
    }
    const difference = code - previous - step;
    differences[index] = difference < 0 ? -2 * difference - 1 : 2 * difference;
    if (difference !== 0) usedLength = index + 1;
    if (isSteady && index > 0) step = code - previous;
    previous = code;
  }
  // Zeros at the end are left out, so a column that never changes takes next to no room.
  differences.length = usedLength;
  return differences;
};

const toValues = (differences, rowCount, { scale, isSteady }, offset) => {
  const values = [];
  let previous = 0;
  let step = 0;
  for (let index = 0; index < rowCount; index += 1) {
    const zigzag = index < differences.length ? differences[index] : 0;
    const code = previous + step + (zigzag % 2 === 1 ? (zigzag + 1) / -2 : zigzag / 2);
    values[index] = code === 0 ? null : ((code > 0 ? code - 1 : code) + offset) / scale;
    if (isSteady && index > 0) step = code - previous;
    previous = code;
  }
  return values;
};

/** `offsets` holds, by key, a number that is taken off every value of a column. */
export const writeColumns = (writer, columns, rows, offsets) => {
  columns.forEach((column, index) => {
    const differences = toDifferences(rows, column, offsets[column.key] ?? 0);
    writer.writePackedVarint(FIRST_COLUMN_FIELD + index, differences);
  });
  // Last, so that a message which was cut short has no rows.
  writer.writeVarintField(ROW_COUNT_FIELD, rows.length);
};

/** Gives a list of values for each column, with its offset added back. */
export const readColumns = (reader, columns, offsets) => {
  const fields = reader.readFields((field, found) => {
    found[field] = field === ROW_COUNT_FIELD ? reader.readVarint() : reader.readPackedVarint();
  }, []);
  return columns.map((column, index) => {
    const differences = fields[FIRST_COLUMN_FIELD + index] ?? [];
    return toValues(differences, fields[ROW_COUNT_FIELD], column, offsets[column.key] ?? 0);
  });
};
