import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { createRequestCounter } from '../services/request-counter.js';
import { ApiError } from '../utils/api-error.js';

const WINDOW_MS = 60_000;

const refuse = (req, _res, next) => {
  const retryAfterS = Math.max(1, Math.ceil((req.rateLimit.resetTime - Date.now()) / 1000));
  const message = `Too many requests. Try again in ${retryAfterS} s.`;
  next(new ApiError('rate_limited', message, { retryAfterS }));
};

const limitPerMinute = (services, limit, keyGenerator) =>
  rateLimit({
    limit,
    keyGenerator,
    windowMs: WINDOW_MS,
    store: createRequestCounter({ ...services, limit, windowMs: WINDOW_MS }),
    handler: refuse,
    legacyHeaders: false,
  });

/** Counted by user, because a mobile network puts thousands of phones behind one address. */
export const limitUserRequests = (services) =>
  limitPerMinute(
    services,
    services.config.REQUESTS_PER_MINUTE,
    (req) => `user ${req.session.userId}`,
  );

export const limitSignIns = (services) =>
  limitPerMinute(
    services,
    services.config.SIGN_INS_PER_MINUTE,
    (req) => `address ${ipKeyGenerator(req.ip ?? '')}`,
  );
