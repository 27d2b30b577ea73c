import { AppError } from '../app-error.js';

/** The refusal of a file that was read to its end and holds no outing. */
export const whyNoOuting = (found, { wrongTimeCount, noPositionCount }) => {
  const { unreadable, damagedLine, isCutOff, pointCount, untimedCount } = found;
  if (unreadable.position) return new AppError('files.import.badPosition', unreadable.position);
  if (unreadable.time) return new AppError('files.import.badTime', unreadable.time);
  if (untimedCount > 0 && untimedCount === pointCount) return new AppError('files.import.noTimes');
  if (damagedLine !== null) return new AppError('files.import.malformed', { line: damagedLine });
  if (isCutOff) return new AppError('files.import.cutOff');
  if (pointCount === 0) return new AppError('files.import.noTrack');
  if (wrongTimeCount > 1) return new AppError('files.import.madeUpTimes');
  return new AppError(noPositionCount > 0 ? 'files.import.noPositions' : 'files.import.onePoint');
};
