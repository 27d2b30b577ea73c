import { traceDetailsSchema } from '@treadline/contract/trace-details.js';
import { z } from 'zod';
import { openSpool } from '../services/upload/spool.js';
import { readUploadForm } from '../services/upload/upload-form.js';
import { parseInput } from '../utils/parse-input.js';

const fieldsSchema = traceDetailsSchema.extend({
  traceId: z.guid('must be a UUID').toLowerCase().optional(),
});

const paramsSchema = z.object({
  remoteId: z.string().regex(/^[1-9]\d{0,14}$/, 'must be a positive whole number'),
});

/** Hexadecimal digits alone, since OpenStreetMap would store a hyphen as an underscore. */
const nameFile = (key) => `${key.replaceAll('-', '').slice(0, 32)}.gpx`;

const describeStatus = (trace) => {
  if (!trace) return 'gone';
  return trace.isPending ? 'processing' : 'published';
};

export const createTraceController = ({ osm, uploader }) => ({
  upload: async (req, res) => {
    const spool = await openSpool();
    try {
      const { fields, file } = await readUploadForm(req, res, spool);
      const { traceId, ...details } = parseInput(fieldsSchema, fields);
      // The client is rightly silent from here on; the calls to OpenStreetMap have own time-outs.
      req.setTimeout(0);
      const remoteId = await uploader.upload({
        userId: req.session.userId,
        osmToken: req.osmToken,
        fileName: nameFile(traceId ?? file.sha256),
        gzippedFile: file.gzipped,
        details,
      });
      res.json({ remoteId });
    } finally {
      await spool.close();
    }
  },

  readStatus: async (req, res) => {
    const { remoteId } = parseInput(paramsSchema, req.params);
    res.json({ status: describeStatus(await osm.readTrace(req.osmToken, remoteId)) });
  },
});
