export const ENDPOINTS = {
  upload: 'POST /api/0.6/gpx',
  list: 'GET /api/0.6/user/gpx_files',
  trace: 'GET /api/0.6/gpx/:id',
  download: 'GET /api/0.6/gpx/:id/data',
  delete: 'DELETE /api/0.6/gpx/:id',
  trackpoints: 'GET /api/0.6/trackpoints',
  map: 'GET /api/0.6/map.json',
  user: 'GET /api/0.6/user/details',
  capabilities: 'GET /api/0.6/capabilities',
  authorize: 'GET /oauth2/authorize',
  token: 'POST /oauth2/token',
  revoke: 'POST /oauth2/revoke',
};

/** What was asked of the stand-in. Each reader takes endpoint names; with none, it reads all. */
export const createTraffic = () => {
  let log = [];
  const open = new Set();

  const record = (endpoint) => (request, response, next) => {
    const entry = { endpoint, query: { ...request.query }, headers: request.headers };
    open.add(entry);
    entry.openEndpoints = [...open].map((other) => other.endpoint);
    log.push(entry);
    response.once('close', () => open.delete(entry));
    next();
  };

  const isAmong = (endpoints) => {
    // A misspelt name would otherwise count zero, and pass every "nothing was sent" test.
    const unknown = endpoints.find((endpoint) => !(endpoint in ENDPOINTS));
    if (unknown) throw new Error(`The stand-in has no endpoint "${unknown}".`);
    return (endpoint) => endpoints.length === 0 || endpoints.includes(endpoint);
  };

  const requests = (...endpoints) => {
    const isWanted = isAmong(endpoints);
    return log.filter(({ endpoint }) => isWanted(endpoint));
  };

  const peakConcurrency = (...endpoints) =>
    requests(...endpoints)
      .map(({ openEndpoints }) => openEndpoints.filter(isAmong(endpoints)).length)
      .reduce((peak, count) => Math.max(peak, count), 0);

  const clear = () => {
    log = [];
    open.clear();
  };

  const count = (...endpoints) => requests(...endpoints).length;

  return { record, requests, count, peakConcurrency, clear };
};
