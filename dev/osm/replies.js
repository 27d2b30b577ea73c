import { USER_IDS } from './accounts.js';
import { xml } from './markup.js';
import { Refusal } from './refusal.js';

const ROOT_ATTRIBUTES = {
  version: '0.6',
  generator: 'OpenStreetMap server',
  copyright: 'OpenStreetMap and contributors',
  attribution: 'http://www.openstreetmap.org/copyright',
  license: 'http://opendatacommons.org/licenses/odbl/1-0/',
};

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** OSM gives times in whole seconds. */
export const formatTime = (timeMs) => `${new Date(timeMs).toISOString().slice(0, 19)}Z`;

export const tracePath = ({ login, id }) => `/user/${encodeURIComponent(login)}/traces/${id}`;

const attributes = (values) =>
  Object.entries(values).map(([name, value]) => xml` ${name}="${String(value)}"`);

/** XML by default; JSON through a `.json` suffix or the Accept header. */
export const sendDocument = (request, response, { fields, elements }) => {
  const format = request.params.format ?? request.accepts('xml', 'json');
  if (format === 'json') return response.json({ ...ROOT_ATTRIBUTES, ...fields });
  if (format !== 'xml') throw new Refusal(406);
  const root = xml`<osm${attributes(ROOT_ATTRIBUTES)}>\n${elements}</osm>\n`;
  return response.type('xml').send(XML_DECLARATION + root);
};

const traceFields = (trace) => ({
  id: trace.id,
  name: trace.name,
  uid: USER_IDS[trace.login] ?? 1,
  user: trace.login,
  visibility: trace.visibility,
  pending: trace.status === 'pending',
  timestamp: formatTime(trace.uploadedAtMs),
  ...(trace.points.length > 0 && { lat: trace.points[0].lat, lon: trace.points[0].lon }),
  description: trace.description,
  tags: trace.tags,
});

const traceElement = (trace) => {
  const { description, tags, ...rest } = traceFields(trace);
  const children = [
    xml`  <description>${description}</description>\n`,
    tags.map((tag) => xml`  <tag>${tag}</tag>\n`),
  ];
  return xml`<gpx_file${attributes(rest)}>\n${children}</gpx_file>\n`;
};

export const traceDocument = (trace) => ({
  fields: { trace: traceFields(trace) },
  elements: traceElement(trace),
});

export const traceListDocument = (traces) => ({
  fields: { traces: traces.map(traceFields) },
  elements: traces.map(traceElement),
});

export const userDocument = (login, traceCount) => {
  const identity = {
    id: USER_IDS[login],
    display_name: login,
    account_created: '2020-01-01T00:00:00Z',
  };
  const user = {
    ...identity,
    social_links: [],
    contributor_terms: { agreed: true, pd: false },
    roles: [],
    changesets: { count: 0 },
    traces: { count: traceCount },
    blocks: { received: { count: 0, active: 0 } },
    // The real reply gives away the user's home too, which is why it must never be logged.
    home: { lat: 12.3456789, lon: 98.7654321, zoom: 3 },
    messages: { received: { count: 0, unread: 0 }, sent: { count: 0 } },
  };
  return { fields: { user }, elements: xml`<user${attributes(identity)}/>\n` };
};

export const capabilitiesDocument = (api) => {
  const lines = Object.entries(api).map(([name, values]) => xml`<${name}${attributes(values)}/>\n`);
  return { fields: { api }, elements: xml`<api>\n${lines}</api>\n` };
};
