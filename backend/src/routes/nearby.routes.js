import { Router } from 'express';
import { createNearbyController } from '../controllers/nearby.controller.js';

export const createNearbyRoutes = (services) =>
  Router().get('/', createNearbyController(services).readPage);
