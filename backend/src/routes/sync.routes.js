import { Router } from 'express';
import { createSyncController } from '../controllers/sync.controller.js';
import { readJsonBody } from '../middleware/json-body.middleware.js';

export const createSyncRoutes = (services) => {
  const { read, merge } = createSyncController(services);
  return Router().get('/', read).put('/', readJsonBody, merge);
};
