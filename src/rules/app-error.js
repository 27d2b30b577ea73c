/**
 * A failure that the user is told about. The code is the i18next key of its message. The details
 * stay out of `message`, which crash reports carry.
 */
export class AppError extends Error {
  constructor(code, details = {}, options = undefined) {
    super(code, options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export const describeError = (t, error) =>
  error instanceof AppError
    ? t(error.code, { count: error.details.count, replace: error.details })
    : t('storage.unexpected');
