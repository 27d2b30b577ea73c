import { Router } from 'express';
import { createAuthController } from '../controllers/auth.controller.js';
import { readJsonBody } from '../middleware/json-body.middleware.js';
import { limitSignIns } from '../middleware/rate-limit.middleware.js';

export const createAuthRoutes = (services, signedIn) => {
  const { signIn, signOut } = createAuthController(services);
  return Router()
    .post('/callback', limitSignIns(services), readJsonBody, signIn)
    .post('/signout', signedIn, signOut);
};
