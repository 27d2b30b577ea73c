import { AppError } from '../../rules/app-error.js';

const MESSAGE_BY_CODE = {
  upload_in_progress: 'upload.errors.inProgress',
  outcome_unknown: 'upload.errors.outcomeUnknown',
  osm_forbidden: 'upload.errors.forbidden',
  osm_unreachable: 'upload.errors.osmUnreachable',
  osm_unavailable: 'upload.errors.osmUnavailable',
};

// A proxy in front of the backend answers with a status and no code.
const MESSAGE_BY_STATUS = {
  400: 'upload.errors.rejected',
  413: 'upload.errors.tooLarge',
  429: 'upload.errors.rateLimited',
  502: 'upload.errors.serverUnavailable',
  503: 'upload.errors.serverUnavailable',
  504: 'upload.errors.timeout',
};

/** The backend's own 5xx answers that mean that it sent nothing. A proxy's prove nothing. */
const UNSENT_CODES = [
  'osm_unreachable',
  'osm_unavailable',
  'osm_timeout',
  'database_unavailable',
  'storage_unavailable',
];
const STILL_UNDER_WAY = 409;

/** Whether a failure proves that nothing of the request is at OpenStreetMap, or on its way there. */
export const isClearRefusal = (error) => {
  const { status, code } = error.details ?? {};
  return status >= 500 ? UNSENT_CODES.includes(code) : status >= 400 && status !== STILL_UNDER_WAY;
};

export const isRateLimit = (error) => error.code === MESSAGE_BY_STATUS[429];

/** Turns a fault from `checkTraceDetails` into the error that the form and the uploader show. */
export const toFaultError = (fault) =>
  new AppError(`upload.faults.${fault.reason}`, { ...fault, count: fault.excess });

export const explainSendFailure = (error, nowMs) => {
  if (error.code === 'network.timeout') return new AppError('upload.errors.timeout');
  if (error.code === 'network.unauthorized') return new AppError('upload.errors.sessionEnded');
  if (error.code !== 'network.refused') return error;
  const { status, code, message = status, retryAfterS } = error.details;
  return new AppError(
    MESSAGE_BY_CODE[code] ?? MESSAGE_BY_STATUS[status] ?? 'upload.errors.unexpectedReply',
    { status, message, retryAtMs: retryAfterS && nowMs + retryAfterS * 1000 },
  );
};

export const explainSyncFailure = (error, nowMs) => {
  if (!(error instanceof AppError)) return error;
  if (['network.offline', 'network.garbled'].includes(error.code)) return error;
  const isAboutRequests = error.code === 'network.unauthorized' || error.details?.status === 429;
  return isAboutRequests
    ? explainSendFailure(error, nowMs)
    : new AppError('upload.errors.zonesUnchecked');
};
