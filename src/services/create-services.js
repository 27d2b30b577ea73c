import { createAccountServices } from './account/create-account-services.js';
import { createFileServices } from './files/create-file-services.js';
import { createLanguage } from './language.js';
import { createNearby } from './nearby/nearby.js';
import { createUploader } from './upload/uploader.js';

/**
 * Builds every service from the adapters that an entry hands in. Call it once per runtime: on the
 * phone, the screens and the background task share the result.
 */
export const createServices = ({ config, adapters }) => {
  const services = {};
  const parts = () => ({ config, ...adapters, ...services });
  const beforeOwnerChange = async () => {};

  services.language = createLanguage(parts());
  Object.assign(services, createAccountServices({ ...parts(), beforeOwnerChange }));
  Object.assign(services, createFileServices(parts()));
  services.uploader = createUploader(parts());
  services.nearby = createNearby(parts());

  const start = async () => {
    for (const service of Object.values(services)) await service.start?.();
  };

  return { ...services, config, adapters, start };
};
