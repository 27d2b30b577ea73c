import { checkTraceDetails, joinTags } from '@treadline/contract/trace-details.js';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError, describeError } from '../../rules/app-error.js';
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
export const createUploader = ({
  signal,
  config,
  language,
  auth,
  backend,
  traces,
  send,
  reportError,
}) => {
  const { i18n } = language;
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

  const attempt = async ({ id }, details) => {
    const onProgress = (step, fraction) => showProgress(id, step, fraction);
    onProgress('waiting');
    try {
      const remoteId = await queue.runExclusive(() => send({ traceId: id, details, onProgress }));
      return { uploadState: 'uploaded', remoteId, remoteStatus: 'processing' };
    } catch (cause) {
      reportError(cause);
      const error = signal.aborted ? new AppError('upload.errors.interrupted') : cause;
      return { uploadState: 'failed', lastError: describeError(i18n.t, error) };
    }
  };

  const run = async (traceId) => {
    const trace = await traces.get(traceId);
    if (!trace) throw new AppError('upload.errors.missing');
    if (trace.remoteId !== null) return trace;
    const details = checkedDetails(trace);
    if (!(await traces.claimForUpload(traceId))) throw new AppError('upload.errors.notReady');
    const outcome = await attempt(trace, details);
    await traces.update(traceId, outcome);
    return { ...trace, lastError: null, ...outcome };
  };

  /**
   * Resolves to the trace, now uploaded or failed. It rejects, leaving the trace as it was, if no
   * attempt could begin, as with a missing description. A second call joins the one under way.
   */
  const upload = (traceId) => {
    if (!jobs.has(traceId))
      jobs.set(
        traceId,
        run(traceId).finally(() => forget(traceId)),
      );
    return jobs.get(traceId);
  };

  /** Tries every trace, whatever becomes of the others. Resolves to `[{ trace, reason }]`: failures. */
  const uploadSeveral = async (chosen) => {
    const outcomes = await Promise.all(
      chosen.map(async (trace) => ({
        trace,
        reason: await upload(trace.id).then(
          ({ lastError }) => lastError,
          (error) => describeError(i18n.t, error),
        ),
      })),
    );
    return outcomes.filter(({ reason }) => reason);
  };

  /** An id only means that OpenStreetMap took the file: it imports it later, or drops it. */
  const refreshRemoteStatus = async ({ id, remoteId, remoteStatus }) => {
    const options = { withOsmToken: true };
    const { status } = await backend.request('GET', `/traces/${remoteId}`, options);
    if (status !== remoteStatus) await traces.update(id, { remoteStatus: status });
    return status;
  };

  const remotePageUrl = ({ remoteId }) => {
    const { displayName } = auth.state.getState().account;
    return `${config.osmUrl}/user/${encodeURIComponent(displayName)}/traces/${remoteId}`;
  };

  return {
    state,
    upload,
    uploadSeveral,
    refreshRemoteStatus,
    remotePageUrl,
  };
};
