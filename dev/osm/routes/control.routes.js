import express from 'express';
import { LOGINS } from '../accounts.js';
import { Refusal } from '../refusal.js';
import { ENDPOINTS } from '../traffic.js';

const describeUpload = ({ bytes, points, text, ...details }) => ({
  ...details,
  sizeBytes: bytes.length,
  pointCount: points.length,
});

export const describeState = (osm) => ({
  uploads: osm.uploads.map(describeUpload),
  faults: osm.listFaults(),
  traffic: Object.fromEntries(
    Object.keys(ENDPOINTS).map((endpoint) => [
      endpoint,
      { count: osm.count(endpoint), peakConcurrency: osm.peakConcurrency(endpoint) },
    ]),
  ),
});

const findById = (items, id) => {
  const item = items.find((it) => it.id === Number(id));
  if (!item) throw new Refusal(404, 'Nothing has that id.');
  return item;
};

const withoutBlanks = (fields = {}) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== ''));

/** The stand-in's handle over HTTP. A form goes back to the home page; a script gets the state. */
export const createControlRoutes = (osm) => {
  const actions = {
    '/faults': ({ body }) => {
      const { endpoint, kind, ...options } = withoutBlanks(body);
      osm.fault(endpoint, kind, options);
    },
    '/faults/clear': osm.clearFaults,
    '/faults/:id/release': ({ params }) => findById(osm.listFaults(), params.id).release(),
    '/imports/finish': osm.finishImports,
    '/uploads/:id/delete': ({ params }) => osm.deleteTrace(findById(osm.uploads, params.id).id),
    '/tokens/:login/revoke': ({ params }) => {
      if (!LOGINS.includes(params.login)) throw new Refusal(404, 'There is no such login.');
      osm.revokeTokens(params.login);
    },
    '/reset': osm.reset,
  };

  const router = express
    .Router()
    .use(express.json(), express.urlencoded())
    .get('/', (request, response) => response.json(describeState(osm)))
    .get('/uploads/:id', ({ params }, response) =>
      response.type('text/plain').send(findById(osm.uploads, params.id).text()),
    );
  for (const [path, act] of Object.entries(actions)) {
    router.post(path, async (request, response) => {
      await act(request);
      if (request.accepts('json', 'html') === 'html') response.redirect(303, '/');
      else response.json(describeState(osm));
    });
  }
  return router;
};
