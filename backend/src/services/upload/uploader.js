import { UNKNOWN_OUTCOME_WAIT_S } from '../../config/limits.js';
import { ApiError } from '../../utils/api-error.js';

/** Longer than a dead process keeps its place, so a retry after a crash simply goes through. */
const MAX_WAIT_FOR_TURN_MS = 20_000;
const BUSY_RETRY_S = 30;

const inProgress = () =>
  new ApiError('upload_in_progress', 'This trace is already being uploaded.', {
    retryAfterS: BUSY_RETRY_S,
  });

const outcomeUnknown = (retryAfterS, cause) => {
  const message =
    'OpenStreetMap got the file but gave no clear answer, and may still be working on it. ' +
    `To avoid a duplicate, it will not be sent again for ${Math.ceil(retryAfterS / 60)} min.`;
  return new ApiError('outcome_unknown', message, { retryAfterS, cause });
};

/**
 * Gets a file to OpenStreetMap exactly once, although OpenStreetMap has no duplicate check:
 * - Attempts at one file take turns, and each first looks for its name in the user's traces.
 * - An attempt commits "delivered" before it lets the last bytes go. Wherever it dies, either
 *   OpenStreetMap cannot have the file, or the next attempt knows that it may.
 * - Only the newest attempt can commit that, so one that stalls and loses its turn is harmless.
 */
export const createUploader = ({ log, osm, queues, uploadModel }) => {
  // Once the outcome is known, the user should hear it even if it cannot be written down.
  const reportUnrecorded = (error) => log.warn("An upload's outcome was not recorded", error);

  const findAfterUnclearAnswer = async ({ osmToken, fileName }, cause) => {
    const remoteId = await osm.findTraceId(osmToken, fileName).catch(() => null);
    if (!remoteId) throw outcomeUnknown(UNKNOWN_OUTCOME_WAIT_S, cause);
    return { remoteId };
  };

  const send = async (attempt, upload) => {
    let isDelivered = false;
    const beforeLastBytes = async () => {
      isDelivered = await uploadModel.markDelivered(attempt);
      if (!isDelivered) throw inProgress();
    };

    const { remoteId, refusal } = await osm
      .createTrace(upload.osmToken, { ...upload, beforeLastBytes })
      .catch((error) => (isDelivered ? findAfterUnclearAnswer(upload, error) : { refusal: error }));
    if (remoteId) return remoteId;
    await uploadModel.markRefused(attempt).catch(reportUnrecorded);
    throw refusal;
  };

  const sendUnlessThere = async (upload) => {
    const attempt = await uploadModel.beginAttempt(upload.userId, upload.fileName);
    if (attempt.remoteId) return attempt.remoteId;

    const foundId = await osm.findTraceId(upload.osmToken, upload.fileName);
    if (!foundId && attempt.waitS > 0) throw outcomeUnknown(attempt.waitS);

    const remoteId = foundId ?? (await send(attempt, upload));
    await uploadModel.markStored(attempt, remoteId).catch(reportUnrecorded);
    return remoteId;
  };

  return {
    /** Takes `{ userId, osmToken, fileName, gzippedFile, details }`; resolves to the trace's id. */
    upload: (upload) => {
      const queue = {
        name: `upload ${upload.userId} ${upload.fileName}`,
        deadlineMs: Date.now() + MAX_WAIT_FOR_TURN_MS,
        busyError: inProgress,
      };
      return queues.run(queue, () => sendUnlessThere(upload));
    },
  };
};
