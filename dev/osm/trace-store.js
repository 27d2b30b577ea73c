import { gunzipSync } from 'node:zlib';
import { isGzip, readImportablePoints } from './importer.js';

/** OSM deletes a trace whose import fails, so that looks the same as one its owner deleted. */
const exists = ({ status }) => status === 'pending' || status === 'imported';

const newTrace = (details) => ({ uploadedAtMs: Date.now(), points: [], ...details });

/**
 * Every trace at the stand-in. An upload's status goes from `unlisted` (the file is taken, but the
 * request is still being worked on) to `pending`, then `imported` or `failed`, or `deleted`.
 */
export const createTraceStore = ({ importDelayMs, firstUploadId }) => {
  const uploads = [];
  const publicTraces = [];
  let nextUploadId = firstUploadId;

  const runImport = async (upload) => {
    const outcome = upload.importError
      ? { status: 'failed' }
      : await readImportablePoints(upload.bytes).then(
          (points) => ({ status: 'imported', points }),
          (error) => ({ status: 'failed', importError: error.message }),
        );
    if (upload.status === 'pending') Object.assign(upload, outcome);
  };

  const take = ({ bytes, ...details }) => {
    const isGzipped = isGzip(bytes);
    const text = () => (isGzipped ? gunzipSync(bytes) : bytes).toString();
    const id = nextUploadId++;
    const upload = newTrace({ id, ...details, status: 'unlisted', bytes, isGzipped, text });
    uploads.push(upload);
    return upload;
  };

  const queueImport = (upload) => {
    upload.status = 'pending';
    if (importDelayMs !== undefined) setTimeout(runImport, importDelayMs, upload).unref();
  };

  const finishImports = async () => {
    for (const upload of uploads) if (upload.status === 'pending') await runImport(upload);
  };

  /** Adds somebody's imported trace. Its points are `{ lat, lon, timeMs, segment? }`. */
  const addPublicTrace = (details) => {
    const trace = newTrace({
      id: publicTraces.length + 1,
      login: 'demo_mapper_1',
      name: 'survey.gpx',
      description: 'Survey',
      tags: [],
      visibility: 'identifiable',
      status: 'imported',
      ...details,
    });
    publicTraces.push(trace);
    return trace;
  };

  const list = () => [...uploads, ...publicTraces].filter(exists);
  const find = (id) => list().find((trace) => trace.id === Number(id));

  const deleteTrace = (id) => {
    const trace = find(id);
    if (trace) trace.status = 'deleted';
  };

  return { uploads, take, queueImport, finishImports, addPublicTrace, list, find, deleteTrace };
};
