import { ApiError, invalidField } from '../utils/api-error.js';

export const refuseUnknownRoute = () => {
  throw new ApiError('not_found', 'There is no such route.');
};

const toApiError = (error) => {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return invalidField('path', 'has a malformed %-escape');
  return new ApiError('internal', 'Something went wrong on the server.', { cause: error });
};

export const replyWithError =
  ({ log }) =>
  (thrown, _req, res, _next) => {
    const error = toApiError(thrown);
    if (error.code === 'internal') log.error(error.message, error.cause);
    else if (error.status >= 500 || error.cause) log.warn(error.message, error.cause);

    if (error.retryAfterS) res.set('Retry-After', `${error.retryAfterS}`);
    if (error.status === 401) res.set('WWW-Authenticate', 'Bearer');
    res.status(error.status).json(error);
  };
