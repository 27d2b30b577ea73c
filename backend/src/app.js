import express from 'express';
import { requireSession } from './middleware/auth.middleware.js';
import { refuseUnknownRoute, replyWithError } from './middleware/error.middleware.js';
import { setHeaders } from './middleware/headers.middleware.js';
import { limitUserRequests } from './middleware/rate-limit.middleware.js';
import { logRequests } from './middleware/request-log.middleware.js';
import { createAccountRoutes } from './routes/account.routes.js';
import { createAuthRoutes } from './routes/auth.routes.js';
import { createHealthRoutes } from './routes/health.routes.js';
import { createNearbyRoutes } from './routes/nearby.routes.js';
import { createSyncRoutes } from './routes/sync.routes.js';
import { createTraceRoutes } from './routes/trace.routes.js';

export const createApp = (services) => {
  const signedIn = [requireSession(services), limitUserRequests(services)];

  return express()
    .disable('etag')
    .disable('x-powered-by')
    .use(logRequests(services), setHeaders(services))
    .use('/health', createHealthRoutes(services))
    .use('/auth', createAuthRoutes(services, signedIn))
    .use('/sync', signedIn, createSyncRoutes(services))
    .use('/traces', signedIn, createTraceRoutes(services))
    .use('/nearby', signedIn, createNearbyRoutes(services))
    .use('/account', signedIn, createAccountRoutes(services))
    .use(refuseUnknownRoute, replyWithError(services));
};
