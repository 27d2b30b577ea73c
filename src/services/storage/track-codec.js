// How points and the parts of a block are stored as bytes. The lists here are part of the stored
// format. Each function takes the `group` (see slots.js) that the bytes belong to: numbers are
// stored relative to it, so the bytes stay right when points before them are erased.
import { PbfReader, PbfWriter } from 'pbf';
import { UNITS_PER_DEGREE } from '../../rules/track/stored-points.js';
import { readColumns, writeColumns } from './column-codec.js';

const POINT_COLUMNS = [
  { key: 'segment', scale: 1 },
  { key: 'timeMs', scale: 1, isSteady: true },
  { key: 'lat', scale: UNITS_PER_DEGREE, isSteady: true },
  { key: 'lon', scale: UNITS_PER_DEGREE, isSteady: true },
  { key: 'ele', scale: 100 },
  { key: 'accuracyM', scale: 100 },
  { key: 'eleAccuracyM', scale: 10 },
  { key: 'speedMs', scale: 100 },
  { key: 'wrapCount', scale: 1 },
  { key: 'levelM', scale: 100 },
];
const tupleColumns = (scales) => scales.map((scale, key) => ({ key, scale }));
const VERTEX_COLUMNS = tupleColumns([UNITS_PER_DEGREE, UNITS_PER_DEGREE, 1]);
const SAMPLE_COLUMNS = tupleColumns([10, 100, 1]);
const SUMMARY_COUNTS = ['pointCount', 'segmentCount', 'spanMs', 'movingMs'];
const SUMMARY_MEASURES = ['distanceM', 'ascentM', 'descentM', 'movingM', 'topSpeedMps'];
const USUAL_MAX_BYTES = 1024;

const encode = (write) => {
  const writer = new PbfWriter(new Uint8Array(USUAL_MAX_BYTES));
  write(writer);
  // A copy that fills its buffer, since it is the buffer that crosses to the native module.
  return writer.finish().slice();
};

const writePoints = (writer, points, group) =>
  writeColumns(writer, POINT_COLUMNS, points, { segment: group.segmentShift });

const readPoints = (reader, group) => {
  const [segment, timeMs, lat, lon, ele, accuracyM, eleAccuracyM, speedMs, wrapCount, levelM] =
    readColumns(reader, POINT_COLUMNS, { segment: group.segmentShift });
  return segment.map((_, index) => ({
    seq: group.fromSeq + index,
    segment: segment[index],
    timeMs: timeMs[index],
    lat: lat[index],
    lon: lon[index],
    ele: ele[index],
    accuracyM: accuracyM[index],
    eleAccuracyM: eleAccuracyM[index],
    speedMs: speedMs[index],
    wrapCount: wrapCount[index],
    levelM: levelM[index],
  }));
};

const readTriples = (reader, columns, offsets) => {
  const [firsts, seconds, thirds] = readColumns(reader, columns, offsets);
  return firsts.map((first, index) => [first, seconds[index], thirds[index]]);
};

const BLOCK_PARTS = {
  summary: {
    write: (writer, summary, group) => {
      for (const name of SUMMARY_COUNTS) writer.writeVarint(summary[name]);
      for (const name of SUMMARY_MEASURES) writer.writeDouble(summary[name]);
      for (const edge of summary.bounds) writer.writeDouble(edge);
      writePoints(writer, [summary.first, summary.last], group);
    },
    read: (reader, group) => {
      const summary = {};
      for (const name of SUMMARY_COUNTS) summary[name] = reader.readVarint();
      for (const name of SUMMARY_MEASURES) summary[name] = reader.readDouble();
      summary.bounds = Array.from({ length: 4 }, () => reader.readDouble());
      const [first, last] = readPoints(reader, group);
      return Object.assign(summary, { first, last: last && { ...last, seq: group.toSeq } });
    },
  },
  line: {
    write: (writer, line, group) => {
      writer.writeDouble(line.errorM);
      writeColumns(writer, VERTEX_COLUMNS, line.vertices, [0, 0, group.segmentShift]);
    },
    read: (reader, group) => ({
      errorM: reader.readDouble(),
      vertices: readTriples(reader, VERTEX_COLUMNS, [0, 0, group.segmentShift]),
    }),
  },
  profile: {
    write: (writer, profile, group) =>
      writeColumns(writer, SAMPLE_COLUMNS, profile, [0, 0, group.fromSeq]),
    read: (reader, group) => readTriples(reader, SAMPLE_COLUMNS, [0, 0, group.fromSeq]),
  },
};

export const encodePoints = (points, group) =>
  encode((writer) => writePoints(writer, points, group));

export const decodePoints = (bytes, group) => readPoints(new PbfReader(bytes), group);

/** `part` is 'summary', 'line' or 'profile'. */
export const encodeBlockPart = (part, value, group) =>
  encode((writer) => BLOCK_PARTS[part].write(writer, value, group));

export const decodeBlockPart = (part, bytes, group) =>
  BLOCK_PARTS[part].read(new PbfReader(bytes), group);
