import { finished } from 'node:stream';
import { MAX_OPEN_UPLOADS_PER_USER } from '../config/limits.js';
import { ApiError } from '../utils/api-error.js';

const RETRY_AFTER_S = 30;

/** Guards this process's memory, disk and file handles, so the count need not be shared. */
export const limitOpenUploads = () => {
  const openCounts = new Map();

  const addToCount = (userId, step) => {
    const count = (openCounts.get(userId) ?? 0) + step;
    if (count > 0) openCounts.set(userId, count);
    else openCounts.delete(userId);
    return count;
  };

  return ({ session: { userId } }, res, next) => {
    finished(res, () => addToCount(userId, -1));
    if (addToCount(userId, 1) > MAX_OPEN_UPLOADS_PER_USER) {
      const message = `At most ${MAX_OPEN_UPLOADS_PER_USER} uploads can run at once.`;
      throw new ApiError('rate_limited', message, { retryAfterS: RETRY_AFTER_S });
    }
    next();
  };
};
