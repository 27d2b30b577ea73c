import { traceDetailsSchema } from '@treadline/contract/trace-details.js';
import { uploadFileName } from '@treadline/contract/upload-key.js';
import { z } from 'zod';
import { openSpool } from '../services/upload/spool.js';
import { readUploadForm } from '../services/upload/upload-form.js';
import { parseInput } from '../utils/parse-input.js';

const fieldsSchema = traceDetailsSchema.extend({
  traceId: z.guid('must be a UUID').optional(),
  receiptId: z.guid('must be a UUID').toLowerCase().nullable().default(null),
});

const paramsSchema = z.object({
  remoteId: z.string().regex(/^[1-9]\d{0,14}$/, 'must be a positive whole number'),
});

export const createTraceController = ({ osm, ownTraces, uploader }) => ({
  upload: async (req, res) => {
    const spool = await openSpool();
    try {
      const { fields, file } = await readUploadForm(req, res, spool);
      const { traceId, receiptId, ...details } = parseInput(fieldsSchema, fields);
      // The client is rightly silent from here on; the calls to OpenStreetMap have own time-outs.
      req.setTimeout(0);
      const held = await uploader.upload({
        userId: req.session.userId,
        osmToken: req.osmToken,
        fileName: uploadFileName(traceId ?? file.sha256),
        gzippedFile: file.gzipped,
        details,
        receiptId,
      });
      res.json(held);
    } finally {
      await spool.close();
    }
  },

  list: async (req, res) => {
    res.json(await ownTraces.list({ userId: req.session.userId, osmToken: req.osmToken }));
  },

  read: async (req, res) => {
    const { remoteId } = parseInput(paramsSchema, req.params);
    res.json(await osm.readTrace(req.osmToken, remoteId));
  },
});
