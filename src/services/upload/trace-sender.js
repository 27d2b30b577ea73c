import { joinTags } from '@treadline/contract/trace-details.js';
import { MAX_TRACE_POINTS } from '@treadline/contract/track.js';
import { AppError } from '../../rules/app-error.js';
import { explainSendFailure, explainSyncFailure, isClearRefusal } from './upload-errors.js';

/**
 * One attempt at an upload: sync the zones, write the cut file, store its receipt, post it.
 * Resolves to the uploaded trace.
 */
export const createTraceSender = ({
  backend,
  preferences,
  sync,
  traces,
  exporter,
  uploadLog,
  onlineImports,
  clock,
}) => {
  const readZones = async () => (await preferences.load()).zones;

  // Another device may have added a zone that this one has not heard of.
  const syncZones = async ({ onProgress }) => {
    onProgress('syncing');
    await sync.syncNow().catch((error) => {
      throw explainSyncFailure(error, clock.nowMs());
    });
  };

  const lookForImportsOnline = () =>
    onlineImports.check().catch((error) => {
      throw explainSendFailure(error, clock.nowMs());
    });

  const planWithinLimit = async (trace) => {
    const plan = await exporter.planFor(trace);
    if (plan.pointCount <= MAX_TRACE_POINTS) return plan;
    throw new AppError('upload.errors.tooManyPoints', { limit: MAX_TRACE_POINTS });
  };

  const postFile = async (file, trace, { receiptId, details, onProgress }) => {
    onProgress('sending', 0);
    try {
      const reply = await backend.sendFile('/traces', file, {
        parameters: {
          ...details,
          tags: joinTags(details.tags),
          traceId: trace.uploadKey,
          receiptId,
        },
        onProgress: ({ sentBytes, totalBytes }) =>
          sentBytes < totalBytes
            ? onProgress('sending', sentBytes / totalBytes)
            : onProgress('confirming'),
      });
      if (!Number.isSafeInteger(reply?.remoteId)) throw new AppError('network.garbled');
      return reply;
    } catch (error) {
      if (isClearRefusal(error)) await uploadLog.noteRefused(trace, receiptId);
      else await uploadLog.noteUnanswered(trace.id);
      throw explainSendFailure(error, clock.nowMs());
    }
  };

  return async (attempt) => {
    const { traceId, details, checkStillHidden, onProgress } = attempt;
    await syncZones(attempt);
    // A long trace takes a while to write. If its zones, points or trim change meanwhile, it is
    // written again.
    for (;;) {
      onProgress('preparing', 0);
      const zones = await readZones();
      const trace = await traces.get(traceId);
      if (!trace) throw new AppError('upload.errors.missing');
      if (trace.remoteId !== null) return trace;
      if (trace.importOrigin !== null) {
        await lookForImportsOnline();
        continue;
      }
      if (trace.uploadHold !== null) throw new AppError('library.hold.refusal');
      const plan = await planWithinLimit(trace);
      await checkStillHidden(trace, { ...plan, markers: [] });
      const file = await exporter.writeForUpload(trace, {
        plan,
        onProgress: (fraction) => onProgress('preparing', fraction),
      });
      try {
        const receiptId =
          zones === (await readZones()) && (await uploadLog.noteSending(trace, details, plan));
        if (!receiptId) continue;
        const reply = await postFile(file, trace, { ...attempt, receiptId });
        return await uploadLog.noteUploaded(traceId, reply);
      } finally {
        // A file that will not go must not cost the trace its id. The next launch clears it.
        await Promise.allSettled([file.remove()]);
      }
    }
  };
};
