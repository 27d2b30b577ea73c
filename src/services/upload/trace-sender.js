import { joinTags } from '@treadline/contract/trace-details.js';
import { AppError } from '../../rules/app-error.js';
import { createFormat } from '../../rules/format.js';
import { explainSendFailure, explainSyncFailure } from './upload-errors.js';

/** One attempt at an upload: sync the zones, write the cut file, post it. Resolves to its id. */
export const createTraceSender = ({ language, backend, preferences, sync, traces, exporter }) => {
  const currentFormat = () =>
    createFormat({ ...preferences.state.getState().settings, ...language.state.getState() });

  const readZones = async () => (await preferences.load()).zones;

  // Another device may have added a zone that this one has not heard of.
  const syncZones = async ({ onProgress }) => {
    onProgress('syncing');
    await sync.syncNow().catch((error) => {
      throw explainSyncFailure(error);
    });
  };

  const writeFile = async ({ traceId, onProgress }) => {
    onProgress('preparing', 0);
    const trace = await traces.get(traceId);
    if (!trace) throw new AppError('upload.errors.missing');
    return exporter.writeForUpload(trace, {
      onProgress: (fraction) => onProgress('preparing', fraction),
    });
  };

  const postFile = async (file, { traceId, details, onProgress }) => {
    onProgress('sending', 0);
    const reply = await backend
      .sendFile('/traces', file, {
        parameters: { ...details, tags: joinTags(details.tags), traceId },
        onProgress: ({ sentBytes, totalBytes }) =>
          sentBytes < totalBytes
            ? onProgress('sending', sentBytes / totalBytes)
            : onProgress('confirming'),
      })
      .catch((error) => {
        throw explainSendFailure(error, currentFormat());
      });
    if (!Number.isSafeInteger(reply?.remoteId)) throw new AppError('network.garbled');
    return reply.remoteId;
  };

  return async (attempt) => {
    await syncZones(attempt);
    // A long trace takes a while to write; if the zones change meanwhile, it is written again.
    for (;;) {
      const zones = await readZones();
      const file = await writeFile(attempt);
      try {
        if (zones === (await readZones())) return await postFile(file, attempt);
      } finally {
        // A file that will not go must not cost the trace its id. The next launch clears it.
        await Promise.allSettled([file.remove()]);
      }
    }
  };
};
