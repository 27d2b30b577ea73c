import { checkTraceDetails, joinTags } from '@treadline/contract/trace-details.js';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError, describeError } from '../../rules/app-error.js';
import { createTraceSender } from './trace-sender.js';
import { toFaultError } from './upload-errors.js';

const checkedDetails = (trace) => {
  const { details, faults } = checkTraceDetails({ ...trace, tags: joinTags(trace.tags) });
  if (!details) throw toFaultError(faults[0]);
  return details;
};

/**
 * Moves traces through local → uploading → uploaded or failed, one at a time. The backend keys each
 * upload on the trace's id, so sending again after any failure cannot make a second copy.
 *
 * State: `{ progress: { [traceId]: { step, percent } } }`, where `percent` may be null.
 */
export const createUploader = (parts) => {
  const { config, language, auth, backend, traces } = parts;
  const { i18n } = language;
  const send = createTraceSender(parts);
  const state = createStore(() => ({ progress: {} }));
  const queue = new Mutex();
  const jobs = new Map();

  const showProgress = (traceId, step, fraction = null) => {
    const { progress } = state.getState();
    const percent = fraction === null ? null : Math.floor(fraction * 100);
    if (progress[traceId]?.step === step && progress[traceId].percent === percent) return;
    state.setState({ progress: { ...progress, [traceId]: { step, percent } } });
  };

  const forget = (traceId) => {
    jobs.delete(traceId);
    const { [traceId]: finished, ...progress } = state.getState().progress;
    if (finished) state.setState({ progress });
  };

  const run = async (traceId, signal) => {
    const { ownerId } = auth.state.getState();
    const trace = await traces.get(traceId);
    if (!trace) throw new AppError('upload.errors.missing');
    if (trace.remoteId) return trace.remoteId;
    const details = checkedDetails(trace);
    if (!(await traces.claimForUpload(traceId))) throw new AppError('upload.errors.notReady');

    const onProgress = (step, fraction) => showProgress(traceId, step, fraction);
    try {
      onProgress('waiting');
      const remoteId = await queue.runExclusive(() =>
        send(trace, { details, ownerId, signal, onProgress }),
      );
      const uploaded = { uploadState: 'uploaded', remoteStatus: 'processing', lastError: null };
      await traces.update(traceId, { ...uploaded, remoteId });
      return remoteId;
    } catch (cause) {
      const error = signal.aborted ? new AppError('upload.errors.interrupted') : cause;
      const lastError = describeError(i18n.t, error);
      await traces.update(traceId, { uploadState: 'failed', lastError });
      throw error;
    }
  };

  /** Resolves to the trace's id at OpenStreetMap. A second call joins the one under way. */
  const upload = (traceId) => {
    if (!jobs.has(traceId)) {
      const controller = new AbortController();
      const done = run(traceId, controller.signal).finally(() => forget(traceId));
      jobs.set(traceId, { controller, done });
    }
    return jobs.get(traceId).done;
  };

  /** Tries every trace, whatever becomes of the others. Resolves to those that failed. */
  const uploadSeveral = async (traceIds) => {
    const outcomes = await Promise.allSettled(traceIds.map(upload));
    return outcomes.flatMap(({ status, reason }, index) =>
      status === 'rejected' ? [{ traceId: traceIds[index], error: reason }] : [],
    );
  };

  /** Ends the owner's uploads while their traces can still be marked as failed. */
  const beforeOwnerChange = async (nextUserId) => {
    if (nextUserId === auth.state.getState().ownerId) return;
    const running = [...jobs.values()];
    for (const { controller } of running) controller.abort();
    await Promise.allSettled(running.map(({ done }) => done));
  };

  /** An id only means that OpenStreetMap took the file: it imports it later, or drops it. */
  const refreshRemoteStatus = async ({ id, remoteId, remoteStatus }) => {
    const { status } = await backend.request('GET', `/traces/${remoteId}`, { withOsmToken: true });
    if (status !== remoteStatus) await traces.update(id, { remoteStatus: status });
    return status;
  };

  const remotePageUrl = ({ remoteId }) => {
    const { displayName } = auth.state.getState().account;
    return `${config.osmUrl}/user/${encodeURIComponent(displayName)}/traces/${remoteId}`;
  };

  return {
    state,
    start: () => traces.failInterruptedUploads(i18n.t('upload.errors.interrupted')),
    upload,
    uploadSeveral,
    beforeOwnerChange,
    refreshRemoteStatus,
    remotePageUrl,
  };
};
