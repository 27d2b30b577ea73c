import { joinTags } from '@treadline/contract/trace-details.js';
import { AppError } from '../../rules/app-error.js';
import { explainSendFailure, explainSyncFailure } from './upload-errors.js';

const whenAborted = (signal) => new Promise((resolve) => signal.addEventListener('abort', resolve));

/** One attempt at an upload: sync the zones, write the cut file, post it. Resolves to its id. */
export const createTraceSender = ({ language, auth, backend, preferences, sync, exporter }) => {
  const assertStillWanted = ({ ownerId, signal }) => {
    if (signal.aborted || auth.state.getState().ownerId !== ownerId) {
      throw new AppError('upload.errors.interrupted');
    }
  };

  // Another device may have added a zone that this one has not heard of.
  const syncZones = async ({ signal, onProgress }) => {
    onProgress('syncing');
    try {
      await Promise.race([sync.syncNow(), whenAborted(signal)]);
    } catch (error) {
      throw explainSyncFailure(error);
    }
  };

  const zonesSnapshot = async ({ ownerId }) =>
    JSON.stringify((await preferences.load(ownerId)).zones);

  const writeFile = (trace, attempt) => {
    const onProgress = (fraction) => {
      assertStillWanted(attempt);
      attempt.onProgress('preparing', fraction);
    };
    onProgress(0);
    return exporter.writeForUpload(trace, { onProgress });
  };

  const postFile = async (trace, file, attempt) => {
    const { details, signal, onProgress } = attempt;
    assertStillWanted(attempt);
    onProgress('sending', 0);
    const reply = await backend
      .sendFile('/traces', file, {
        parameters: { ...details, tags: joinTags(details.tags), traceId: trace.id },
        signal,
        onProgress: ({ sentBytes, totalBytes }) =>
          sentBytes < totalBytes
            ? onProgress('sending', sentBytes / totalBytes)
            : onProgress('confirming'),
      })
      .catch((error) => {
        throw explainSendFailure(error, language.state.getState().language);
      });
    if (!Number.isSafeInteger(reply?.remoteId)) {
      throw new AppError('upload.errors.unexpectedReply', { status: 200 });
    }
    return reply.remoteId;
  };

  return async (trace, attempt) => {
    assertStillWanted(attempt);
    await syncZones(attempt);
    // A long trace takes a while to write; if the zones change meanwhile, it is written again.
    for (;;) {
      const zones = await zonesSnapshot(attempt);
      const file = await writeFile(trace, attempt);
      try {
        if (zones === (await zonesSnapshot(attempt))) return await postFile(trace, file, attempt);
      } finally {
        await file.remove();
      }
    }
  };
};
