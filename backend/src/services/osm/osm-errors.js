import { ApiError } from '../../utils/api-error.js';

const MAX_REASON_LENGTH = 500;

export const osmTimeout = () =>
  new ApiError('osm_timeout', 'OpenStreetMap did not answer in time.');

export const osmUnreachable = (cause) =>
  new ApiError('osm_unreachable', 'OpenStreetMap could not be reached.', { cause });

export const osmUnreadable = (cause) =>
  new ApiError('osm_unreachable', "OpenStreetMap's answer could not be read.", { cause });

/** The API explains itself in plain text. An HTML page comes from something in front of it. */
const readReason = ({ headers, text }) =>
  headers.get('content-type')?.includes('html') ? '' : text.trim().slice(0, MAX_REASON_LENGTH);

/** The header holds seconds or a date. Without one, no wait is made up. */
const readRetryAfterS = ({ headers }) => {
  const header = headers.get('retry-after');
  const waitS = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000;
  return waitS > 0 ? Math.ceil(waitS) : undefined;
};

/** Turns a reply other than 200 into the error that our own client gets. */
export const describeFailure = (reply) => {
  const reason = readReason(reply) || 'OpenStreetMap refused the request.';
  switch (reply.status) {
    case 400:
      return new ApiError('osm_rejected', reason);
    case 401:
      return new ApiError('unauthorized', 'OpenStreetMap no longer accepts this sign-in.');
    case 403:
      return new ApiError('osm_forbidden', reason);
    case 408:
    case 504:
      return osmTimeout();
    case 413:
      return new ApiError('too_large', 'The file is too large for OpenStreetMap.');
    case 429:
    case 509:
      return new ApiError('osm_rate_limited', 'OpenStreetMap asks for fewer requests.', {
        retryAfterS: readRetryAfterS(reply),
      });
    case 503:
      return new ApiError('osm_unavailable', 'OpenStreetMap is unavailable. Try again later.');
    default:
      return new ApiError('osm_unreachable', `OpenStreetMap answered with status ${reply.status}.`);
  }
};

/**
 * Whether a reply proves that OpenStreetMap stored nothing. Its own 503, during maintenance,
 * carries an Error header. One without is from its CDN, which gave up while the work went on.
 */
export const isDefiniteRefusal = ({ status, headers }) =>
  (status >= 400 && status < 500) || status === 509 || (status === 503 && headers.has('error'));
