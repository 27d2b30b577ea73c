const TIMED_POINT = '<trkpt lat="54.4609" lon="-3.0886"><time>2026-05-01T08:00:00Z</time></trkpt>';

export const gpxOf = (points = TIMED_POINT.repeat(2)) =>
  `<?xml version="1.0"?>\n<gpx version="1.1"><trk><trkseg>${points}</trkseg></trk></gpx>`;

export const gpxWithPoints = (count) => gpxOf(TIMED_POINT.repeat(count));

/** The body of POST /traces. A field that is set to null is left out. */
export const uploadForm = ({ gpx = gpxOf(), ...overrides } = {}) => {
  const form = new FormData();
  const fields = { description: 'A walk', tags: '', visibility: 'trackable', ...overrides };
  if (gpx !== null) form.set('file', new Blob([gpx]), 'walk.gpx');
  for (const [name, value] of Object.entries(fields)) if (value !== null) form.append(name, value);
  return form;
};

/** A plain API client. Every call resolves to `{ status, headers, body }`. */
export const createBackendClient = (url, account = {}) => {
  const headers = {
    ...(account.accessToken && { Authorization: `Bearer ${account.accessToken}` }),
    ...(account.osmToken && { 'X-OSM-Token': account.osmToken }),
  };

  const send = async (method, path, { json, ...init } = {}) => {
    const reply = await fetch(`${url}${path}`, {
      method,
      body: JSON.stringify(json),
      ...init,
      headers: { ...headers, ...(json && { 'Content-Type': 'application/json' }), ...init.headers },
    });
    const text = await reply.text();
    return { status: reply.status, headers: reply.headers, body: text && JSON.parse(text) };
  };

  return {
    url,
    account,
    headers,
    send,
    get: (path, init) => send('GET', path, init),
    putSync: (changes) => send('PUT', '/sync', { json: { updatedAt: new Date(), ...changes } }),
    upload: (fields, init) => send('POST', '/traces', { body: uploadForm(fields), ...init }),
    /** The same user, talking to another backend process. */
    at: (backend) => createBackendClient(backend.url, account),
  };
};
