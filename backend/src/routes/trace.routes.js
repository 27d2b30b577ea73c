import { Router } from 'express';
import { createTraceController } from '../controllers/trace.controller.js';
import { requireOsmToken } from '../middleware/auth.middleware.js';
import { limitOpenUploads } from '../middleware/open-uploads.middleware.js';

export const createTraceRoutes = (services) => {
  const { upload, list, read } = createTraceController(services);
  return Router()
    .use(requireOsmToken(services))
    .post('/', limitOpenUploads(), upload)
    .get('/', list)
    .get('/:remoteId', read);
};
