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

/**
 * Wraps one call to an adapter, whose own errors mean nothing to a user. Wrap no more than that
 * call, or a bug of ours would pass for a fault of the phone.
 */
export const failingAs =
  (code, call) =>
  async (...values) => {
    try {
      return await call(...values);
    } catch (cause) {
      throw new AppError(code, {}, { cause });
    }
  };

export const describeError = (t, error) =>
  error instanceof AppError
    ? t(error.code, { count: error.details.count, replace: error.details })
    : t('storage.unexpected');
