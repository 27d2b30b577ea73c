import { Router } from 'express';
import { createAccountController } from '../controllers/account.controller.js';

export const createAccountRoutes = (services) =>
  Router().delete('/', createAccountController(services).erase);
