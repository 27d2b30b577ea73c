import { UNKNOWN_OUTCOME_WAIT_S } from '../../config/limits.js';
import { uploadQueueName } from '../../models/upload.model.js';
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
    'OpenStreetMap gave no clear answer, so it may or may not have the file. ' +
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

  const findByName = async ({ osmToken, fileName }) =>
    (await osm.listTraces(osmToken)).find((trace) => trace.fileName === fileName);

  const findAfterUnclearAnswer = async (upload, cause) => {
    const found = await findByName(upload).catch(() => null);
    if (!found) throw outcomeUnknown(UNKNOWN_OUTCOME_WAIT_S, cause);
    return found;
  };

  /** A key that has an id gets it again, even while OpenStreetMap cannot say more. */
  const readKnownTrace = async ({ osmToken }, remoteId) => {
    const held = await osm.readTrace(osmToken, remoteId).catch(() => ({}));
    return { ...held, remoteId };
  };

  const send = async (attempt, upload) => {
    let isDelivered = false;
    const beforeLastBytes = async () => {
      isDelivered = await uploadModel.markDelivered(attempt, upload.receiptId);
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
    const found = await (attempt.remoteId
      ? readKnownTrace(upload, attempt.remoteId)
      : findByName(upload));
    if (!found && attempt.waitS > 0) throw outcomeUnknown(attempt.waitS);

    const remoteId = found?.remoteId ?? (await send(attempt, upload));
    await uploadModel.markStored(attempt, remoteId).catch(reportUnrecorded);
    if (found) return { ...found, wasAlreadyThere: true, receiptId: attempt.deliveredReceiptId };
    const { details, receiptId } = upload;
    return { remoteId, status: 'processing', ...details, wasAlreadyThere: false, receiptId };
  };

  return {
    /**
     * Takes `{ userId, osmToken, fileName, gzippedFile, details, receiptId }`. Resolves to what
     * OpenStreetMap holds, which an earlier request may have sent: the reply of POST /traces.
     */
    upload: (upload) => {
      const queue = {
        name: uploadQueueName(upload.userId, upload.fileName),
        deadlineMs: Date.now() + MAX_WAIT_FOR_TURN_MS,
        busyError: inProgress,
      };
      return queues.run(queue, () => sendUnlessThere(upload));
    },
  };
};
