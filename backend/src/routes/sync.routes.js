import { Router } from 'express';
import { createSyncController } from '../controllers/sync.controller.js';
import { readJsonBody } from '../middleware/json-body.middleware.js';

export const createSyncRoutes = (services, signedIn) => {
  const { read, merge } = createSyncController(services);
  return Router()
    .get('/', signedIn({ withSyncDocument: true }), read)
    .put('/', signedIn(), readJsonBody, merge);
};
