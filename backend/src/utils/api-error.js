const STATUS_BY_CODE = {
  invalid_field: 400,
  not_gpx: 400,
  osm_rejected: 400,
  unauthorized: 401,
  osm_forbidden: 403,
  not_found: 404,
  upload_in_progress: 409,
  outcome_unknown: 409,
  too_large: 413,
  too_many_zones: 413,
  rate_limited: 429,
  osm_rate_limited: 429,
  internal: 500,
  osm_unreachable: 502,
  osm_unavailable: 503,
  database_unavailable: 503,
  storage_unavailable: 503,
  osm_timeout: 504,
};

/** A failure that the client is told about. Its message never holds a position or a token. */
export class ApiError extends Error {
  constructor(code, message, { field, retryAfterS, cause, ...details } = {}) {
    super(message, { cause });
    Object.assign(this, { code, status: STATUS_BY_CODE[code], field, retryAfterS, details });
  }

  toJSON() {
    const { message, code, field, retryAfterS, details } = this;
    return { message, code, field, retryAfterS, ...details };
  }
}

export const invalidField = (field, problem) =>
  new ApiError('invalid_field', `${field}: ${problem}`, { field });

export const accountErased = () =>
  new ApiError('unauthorized', 'This account’s data has been deleted.', { wasErased: true });
