/** What the browser entry's server answers, beside the workbench at `/`. */
export const PATHS = {
  phone: '/phone',
  authRedirect: '/auth',
  servers: '/servers.json',
  town: '/town',
  mapWorker: '/maplibre-gl-worker.mjs',
};
