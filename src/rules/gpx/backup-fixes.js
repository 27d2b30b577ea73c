// The fields of a point that GPX has no element for. One point carries them for itself and those
// that follow, as lists: an element on every point would nearly double the text to pack and parse.
import { AppError } from '../app-error.js';

const MEASURES = ['accuracyM', 'eleAccuracyM', 'speedMs'];

const changedLevel = ({ segment, levelM }, index, points) => {
  const previous = points[index - 1];
  return segment === previous?.segment && levelM === previous.levelM ? null : levelM;
};

/** The attributes for the first of some points, or '' if none has anything to add. */
export const writeFixes = (points) =>
  [
    // The `trkpt` itself has to say -180.
    ['lon', points.map(({ lon }) => (lon === 180 ? lon : null))],
    ...MEASURES.map((name) => [name, points.map((point) => point[name])]),
    ['levelM', points.map(changedLevel)],
  ]
    .filter(([, values]) => values.some((value) => value !== null))
    .map(([name, values]) => ` ${name}="${values.join(',')}"`)
    .join('');

const readValue = (text) => {
  if (text === '') return null;
  const value = +text;
  if (!Number.isFinite(value)) throw new AppError('files.import.damagedBackup');
  return value;
};

/** Takes the attributes of the point at `firstSeq`, and gives a function that fills in each in turn. */
export const readFixes = (attributes, firstSeq) => {
  const [lon, accuracyM, eleAccuracyM, speedMs, levelM] = ['lon', ...MEASURES, 'levelM'].map(
    (name) => attributes[name]?.split(',').map(readValue) ?? [],
  );
  let previous = null;
  return (point) => {
    const index = point.seq - firstSeq;
    if (point.lon === -180 && lon[index] === 180) point.lon = 180;
    point.accuracyM = accuracyM[index] ?? null;
    point.eleAccuracyM = eleAccuracyM[index] ?? null;
    point.speedMs = speedMs[index] ?? null;
    const isJoined = point.segment === previous?.segment;
    point.restoredLevelM = levelM[index] ?? (isJoined ? previous.restoredLevelM : undefined);
    previous = point;
  };
};
