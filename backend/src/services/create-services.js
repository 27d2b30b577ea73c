import { createDatabase } from '../config/database.js';
import { createExpiryModel } from '../models/expiry.model.js';
import { createNearbyModel } from '../models/nearby.model.js';
import { createSessionModel } from '../models/session.model.js';
import { createSyncModel } from '../models/sync.model.js';
import { createTicketModel } from '../models/ticket.model.js';
import { createUploadModel } from '../models/upload.model.js';
import { createUserModel } from '../models/user.model.js';
import { createLogger } from '../utils/logger.js';
import { createHousekeeping } from './housekeeping.js';
import { createNearbyPages } from './nearby/nearby-pages.js';
import { createOsmClient } from './osm/osm-client.js';
import { createOsmTransport } from './osm/osm-transport.js';
import { createQueues } from './queues.js';
import { createSessions } from './sessions.js';
import { createOwnTraces } from './upload/own-traces.js';
import { createUploader } from './upload/uploader.js';
import { createVault } from './vault.js';

/** Each factory is handed the config and everything above it. */
const FACTORIES = {
  log: createLogger,
  vault: createVault,
  database: createDatabase,
  expiryModel: createExpiryModel,
  nearbyModel: createNearbyModel,
  sessionModel: createSessionModel,
  syncModel: createSyncModel,
  ticketModel: createTicketModel,
  uploadModel: createUploadModel,
  userModel: createUserModel,
  osmTransport: createOsmTransport,
  osm: createOsmClient,
  sessions: createSessions,
  queues: createQueues,
  uploader: createUploader,
  ownTraces: createOwnTraces,
  nearbyPages: createNearbyPages,
  housekeeping: createHousekeeping,
};

export const createServices = (config) => {
  const services = { config };
  for (const [name, create] of Object.entries(FACTORIES)) services[name] = create(services);
  return services;
};
