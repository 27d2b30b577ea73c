import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { reportOutage } from '../config/database.js';
import { ApiError } from '../utils/api-error.js';
import { clientNetwork } from '../utils/client-address.js';

const WINDOW_S = 60;

const refuse = (reason) => {
  if (!(reason instanceof RateLimiterRes)) reportOutage(reason);
  const retryAfterS = Math.max(1, Math.ceil(reason.msBeforeNext / 1000));
  const message = `Too many requests. Try again in ${retryAfterS} s.`;
  throw new ApiError('rate_limited', message, { retryAfterS });
};

/** All processes share the count. A client past the limit is refused from memory. */
const limitPerMinute = ({ database, vault }, limit, nameClient) => {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: limit,
    duration: WINDOW_S,
    inMemoryBlockOnConsumed: limit,
  });
  return async (req, _res, next) => {
    await limiter.consume(vault.fingerprint(nameClient(req))).catch(refuse);
    next();
  };
};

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
    (req) => `address ${clientNetwork(req, services.config.TRUSTED_PROXY_HOPS)}`,
  );
