import { joinTags } from '@treadline/contract/trace-details.js';
import FormData from 'form-data';
import { z } from 'zod';
import { ApiError } from '../../utils/api-error.js';
import { describeFailure, isDefiniteRefusal, osmUnreadable } from './osm-errors.js';

const osmId = z.int().positive();
const tokenReply = z.object({ access_token: z.string().min(1) });
const userReply = z.object({ user: z.object({ id: osmId, display_name: z.string() }) });
const osmTrace = z
  .object({
    id: osmId,
    name: z.string(),
    pending: z.boolean(),
    timestamp: z.string(),
    lat: z.number().nullish(),
    lon: z.number().nullish(),
    description: z.string(),
    tags: z.array(z.string()),
    visibility: z.string(),
  })
  .transform(({ id, name, pending, timestamp, lat, lon, ...details }) => ({
    remoteId: id,
    fileName: name,
    status: pending ? 'processing' : 'published',
    uploadedAt: timestamp,
    firstPoint: Number.isFinite(lat) && Number.isFinite(lon) ? { lat, lon } : null,
    ...details,
  }));
const traceListReply = z.object({ traces: z.array(osmTrace) });
const traceReply = z.object({ trace: osmTrace });

const readJson = (reply, schema) => {
  if (reply.status !== 200) throw describeFailure(reply);
  try {
    return schema.parse(JSON.parse(reply.text));
  } catch (cause) {
    throw osmUnreadable(cause);
  }
};

/** The calls that Treadline makes to OpenStreetMap. Each rejects with an ApiError. */
export const createOsmClient = ({ config, log, osmTransport: { request, postForm } }) => ({
  exchangeCode: async ({ code, codeVerifier, redirectUri }) => {
    const body = new URLSearchParams({
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
      client_id: config.OSM_CLIENT_ID,
      ...(config.OSM_CLIENT_SECRET && { client_secret: config.OSM_CLIENT_SECRET }),
    });
    const reply = await request(`${config.OSM_URL}/oauth2/token`, { method: 'POST', body });
    if (reply.status === 401) log.error('OpenStreetMap refuses OSM_CLIENT_ID or its secret');
    if (reply.status === 400 || reply.status === 401) {
      throw new ApiError('unauthorized', 'OpenStreetMap did not accept this sign-in.');
    }
    return readJson(reply, tokenReply).access_token;
  },

  readUser: async (osmToken) => {
    const reply = await request(`${config.OSM_API_URL}/user/details.json`, { osmToken });
    const { user } = readJson(reply, userReply);
    return { userId: user.id, displayName: user.display_name };
  },

  listTraces: async (osmToken) => {
    const reply = await request(`${config.OSM_API_URL}/user/gpx_files.json`, { osmToken });
    return readJson(reply, traceListReply).traces;
  },

  /** A trace is gone if it was deleted, or failed to import. */
  readTrace: async (osmToken, remoteId) => {
    const reply = await request(`${config.OSM_API_URL}/gpx/${remoteId}.json`, { osmToken });
    if (reply.status === 404) return { status: 'gone' };
    return readJson(reply, traceReply).trace;
  },

  /**
   * Resolves to `{ remoteId }`, or to `{ refusal }` when OpenStreetMap certainly stored nothing.
   * A rejection means that there was no clear answer.
   */
  createTrace: async (osmToken, { fileName, gzippedFile, details, beforeLastBytes }) => {
    const form = new FormData();
    form.append('description', details.description);
    form.append('tags', joinTags(details.tags));
    form.append('visibility', details.visibility);
    form.append('file', gzippedFile.read(), {
      filename: fileName,
      contentType: 'application/gzip',
      knownLength: gzippedFile.sizeBytes,
    });
    const reply = await postForm(`${config.OSM_API_URL}/gpx`, { osmToken, form, beforeLastBytes });
    if (isDefiniteRefusal(reply)) return { refusal: describeFailure(reply) };
    return { remoteId: readJson(reply, osmId) };
  },

  readTrackpoints: async ({ bbox, page, signal }) => {
    const box = bbox.map((degrees) => degrees.toFixed(7)).join(',');
    const url = `${config.OSM_API_URL}/trackpoints?bbox=${box}&page=${page}`;
    const reply = await request(url, { signal });
    // This call carries no token, so its 401 must not send the user to Sign-in.
    if (reply.status === 401) throw osmUnreadable();
    // The reason is left out because it may quote the box.
    if (reply.status !== 200) throw describeFailure({ ...reply, text: '' });
    return { gpx: reply.text, hasNextLink: /rel="?next/.test(reply.headers.get('link')) };
  },
});
