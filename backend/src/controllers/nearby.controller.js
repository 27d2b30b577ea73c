import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { MAX_NEARBY_SPAN_DEG, SPAN_ROUNDING_DEG } from '@treadline/contract/nearby.js';
import { z } from 'zod';
import { MAX_NEARBY_PAGE } from '../config/limits.js';
import { parseInput } from '../utils/parse-input.js';

const gunzip = promisify(zlib.gunzip);

const BBOX_SHAPE = 'must be four numbers: left,bottom,right,top';
const PAGE_RANGE = `must be a whole number from 0 to ${MAX_NEARBY_PAGE}`;

const DECIMAL = /^\s*[-+]?(\d+(\.\d*)?|\.\d+)(e-\d+)?\s*$/;
const LIMITS_DEG = [180, 90, 180, 90];

const bboxSchema = z
  .string(BBOX_SHAPE)
  .transform((text) => text.split(','))
  .refine((parts) => parts.length === 4 && parts.every((part) => DECIMAL.test(part)), BBOX_SHAPE)
  .transform((parts) => parts.map((part) => Number(Number(part).toFixed(7))))
  .refine(
    (bbox) => bbox.every((degrees, index) => Math.abs(degrees) <= LIMITS_DEG[index]),
    'must lie within ±180 and ±90 degrees',
  )
  .refine(
    ([left, bottom, right, top]) => left <= right && bottom <= top,
    'left must not exceed right, nor bottom top; split a box that crosses 180 degrees',
  )
  .refine(
    ([left, bottom, right, top]) =>
      Math.max(right - left, top - bottom) <= MAX_NEARBY_SPAN_DEG + SPAN_ROUNDING_DEG,
    `must be at most ${MAX_NEARBY_SPAN_DEG} degrees wide and high`,
  );

const querySchema = z.object({
  bbox: bboxSchema,
  page: z
    .string(PAGE_RANGE)
    .regex(/^\d+$/, PAGE_RANGE)
    .transform(Number)
    .refine((page) => page <= MAX_NEARBY_PAGE, PAGE_RANGE)
    .default(0),
});

export const createNearbyController = ({ nearbyPages }) => ({
  readPage: async (req, res) => {
    const gzippedJson = await nearbyPages.read(
      req.session.userId,
      parseInput(querySchema, req.query),
    );
    res.type('json').vary('Accept-Encoding');
    if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').send(gzippedJson);
    else res.send(await gunzip(gzippedJson));
  },
});
