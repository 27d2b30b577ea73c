import { createAccountServices } from './account/create-account-services.js';
import { createFileServices } from './files/create-file-services.js';
import { createLanguage } from './language.js';
import { createNearby } from './nearby/nearby.js';
import { createPosition } from './recorder/position.js';
import { createRecorder } from './recorder/recorder.js';
import { createTraceStorage } from './storage/trace-storage.js';
import { createMarkers } from './traces/markers.js';
import { createPublishing } from './traces/publishing.js';
import { createReview } from './traces/review.js';
import { createTraces } from './traces/traces.js';
import { createZoneCleanup } from './traces/zone-cleanup.js';
import { createUploader } from './upload/uploader.js';

/**
 * Builds every service from the adapters that an entry hands in. Call it once per runtime: on the
 * phone, the screens and the background task share the result.
 */
export const createServices = ({ config, adapters }) => {
  const services = {};
  const storage = createTraceStorage(adapters);
  const parts = () => ({ config, storage, ...adapters, ...services });
  const beforeOwnerChange = async (nextOwnerId) => {
    await services.recorder.finishUnlessOwnedBy(nextOwnerId);
    await services.uploader.beforeOwnerChange(nextOwnerId);
  };

  services.language = createLanguage(parts());
  Object.assign(services, createAccountServices({ ...parts(), beforeOwnerChange }));
  services.traces = createTraces(parts());
  services.markers = createMarkers(parts());
  services.review = createReview(parts());
  services.publishing = createPublishing(parts());
  services.position = createPosition(parts());
  services.recorder = createRecorder(parts());
  services.zoneCleanup = createZoneCleanup(parts());
  Object.assign(services, createFileServices(parts()));
  services.uploader = createUploader(parts());
  services.nearby = createNearby(parts());

  const start = async () => {
    for (const service of Object.values(services)) await service.start?.();
  };

  return { ...services, config, adapters, start };
};
