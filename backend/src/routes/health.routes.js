import { Router } from 'express';
import { createHealthController } from '../controllers/health.controller.js';

export const createHealthRoutes = (services) =>
  Router().get('/', createHealthController(services).check);
