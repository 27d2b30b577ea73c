import express from 'express';
import multer from 'multer';
import { MAX_AREA_SQUARE_DEGREES } from '../bbox.js';
import { Refusal } from '../refusal.js';
import {
  capabilitiesDocument,
  sendDocument,
  traceDocument,
  traceListDocument,
  userDocument,
} from '../replies.js';
import { POINTS_PER_PAGE, writeTrackpoints } from '../trackpoints.js';
import { readUploadDetails } from '../upload-rules.js';

const CAPABILITIES = capabilitiesDocument({
  area: { maximum: MAX_AREA_SQUARE_DEGREES },
  tracepoints: { per_page: POINTS_PER_PAGE },
  status: { database: 'online', api: 'online', gpx: 'online' },
});
const VISIBLE_TO_OTHERS = ['identifiable', 'public'];

const allowAnyPage = (request, response, next) => {
  response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' });
  next();
};

export const createApiRoutes = ({ endpoint, grants, mapData, traces }) => {
  const requireScope = (scope) => (request, response, next) => {
    const [, value] = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
    const token = grants.findToken(value);
    if (!token) throw new Refusal(401, "Couldn't authenticate you");
    if (!token.scope.split(' ').includes(scope)) {
      throw new Refusal(403, 'The request requires higher privileges than the access token has.');
    }
    response.locals.login = token.login;
    next();
  };

  const tracesOf = (login) => traces.list().filter((trace) => trace.login === login);

  const findReadable = (id, login) => {
    const trace = traces.find(id);
    if (!trace) throw new Refusal(404);
    if (trace.login === login || VISIBLE_TO_OTHERS.includes(trace.visibility)) return trace;
    throw new Refusal(403);
  };

  const showCapabilities = (request, response) => sendDocument(request, response, CAPABILITIES);

  const showUser = (request, response) => {
    const { login } = response.locals;
    sendDocument(request, response, userDocument(login, tracesOf(login).length));
  };

  const listTraces = (request, response) =>
    sendDocument(request, response, traceListDocument(tracesOf(response.locals.login)));

  const showTrace = (request, response) => {
    const trace = findReadable(request.params.id, response.locals.login);
    sendDocument(request, response, traceDocument(trace));
  };

  const sendTraceFile = (request, response) => {
    const trace = findReadable(request.params.id, response.locals.login);
    if (!trace.bytes) throw new Refusal(404);
    if (request.params.format) response.type('gpx').send(trace.text());
    else response.attachment(trace.name).send(trace.bytes);
  };

  const deleteTrace = (request, response) => {
    const trace = findReadable(request.params.id, response.locals.login);
    if (trace.login !== response.locals.login) throw new Refusal(403);
    traces.deleteTrace(trace.id);
    response.send('');
  };

  /** Like OSM, this neither looks inside the file nor checks for a duplicate. */
  const takeUpload = ({ file, body }, response) => {
    if (!file) throw new Refusal(body?.file === undefined ? 500 : 400);
    const { login, importError, waitBeforeListing } = response.locals;
    const details = readUploadDetails(file.originalname, body);
    const upload = traces.take({ ...details, login, importError, bytes: file.buffer });
    if (waitBeforeListing) waitBeforeListing().then(() => traces.queueImport(upload));
    else traces.queueImport(upload);
    response.type('text/plain').send(String(upload.id));
  };

  const sendTrackpoints = (request, response) => {
    const gpx = writeTrackpoints(traces.list(), request.query);
    response.type('gpx').send(gpx);
  };

  const sendMap = (request, response) => {
    if (!request.get('User-Agent')?.includes('/')) throw new Refusal(403, 'Name your application.');
    response.json({ version: '0.6', elements: mapData.elementsIn(request.query.bbox) });
  };

  const reading = requireScope('read_gpx');
  const writing = requireScope('write_gpx');
  const multipart = multer({ defParamCharset: 'utf8' }).single('file');
  return express
    .Router()
    .get('/capabilities{.:format}', endpoint('capabilities'), showCapabilities)
    .get('/user/details{.:format}', endpoint('user'), requireScope('read_prefs'), showUser)
    .get('/user/gpx_files{.:format}', endpoint('list'), reading, listTraces)
    .post(['/gpx', '/gpx/create'], endpoint('upload'), writing, multipart, takeUpload)
    .get('/gpx/:id{/details}{.:format}', endpoint('trace'), reading, showTrace)
    .get('/gpx/:id/data{.:format}', endpoint('download'), reading, sendTraceFile)
    .delete('/gpx/:id', endpoint('delete'), writing, deleteTrace)
    .use('/map.json', allowAnyPage)
    .get('/map.json', endpoint('map'), sendMap)
    .get('/trackpoints', endpoint('trackpoints'), sendTrackpoints);
};
