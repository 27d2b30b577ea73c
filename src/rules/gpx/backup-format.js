// What a backup adds to plain GPX, in `extensions` that other apps skip. See doc/files.md.
import { ownPresetSchema } from '@treadline/contract/own-presets.js';
import { VISIBILITIES } from '@treadline/contract/trace-details.js';
import { z } from 'zod';
import { AppError } from '../app-error.js';
import { MAX_HOUSE_NUMBER_LENGTH, SIDES } from '../survey/house-numbers.js';
import { PRESETS, PRESET_IDS } from '../survey/presets.js';
import { writeFixes } from './backup-fixes.js';
import { jsonElement } from './xml-text.js';

const FORMAT_VERSION = 2;
const NAMESPACE = 'xmlns:treadline="urn:treadline:backup"';

export const BACKUP_ELEMENTS = {
  trace: 'treadline:trace',
  marker: 'treadline:marker',
  fix: 'treadline:fix',
};

const count = z.int().nonnegative();

const range = z.object({ fromSeq: count, toSeq: count });

const receiptSchema = z.object({
  erasedZoneIds: z.array(z.string()).optional(),
  id: z.guid().nullable(),
  sentAtMs: z.number().nullable(),
  details: z
    .object({ description: z.string(), tags: z.array(z.string()), visibility: z.string() })
    .nullable(),
  ranges: z.array(range).nullable(),
  pointCount: count.nullable(),
  isEarlierVersion: z.boolean(),
});

const uploadHoldSchema = z.union([
  z.object({ reason: z.literal('keepOnPhone') }),
  z.object({ reason: z.literal('alreadyOnline'), remoteId: count, fileName: z.string() }),
]);

const traceSchema = z.object({
  id: z.guid(),
  name: z.string(),
  importedName: z.string().nullable(),
  startedAt: z.number(),
  endedAt: z.number(),
  recordedDurationS: z.number(),
  trim: range.extend({ leftOut: z.array(range).optional() }).nullable(),
  description: z.string(),
  tags: z.array(z.string()),
  visibility: z.enum(VISIBILITIES),
  uploadState: z.enum(['local', 'uploading', 'uploaded', 'failed']),
  remoteId: count.nullable(),
  remoteStatus: z.enum(['processing', 'published', 'gone']).nullable(),
  lastError: z.string().nullable(),
  contentHash: z.string().nullable(),
  // Version 1 has none of the rest.
  uploadKey: z.guid().optional(),
  receipts: z.array(receiptSchema).default([]),
  unansweredAtMs: z.number().nullish(),
  lastErrorDetails: z.looseObject({}).nullable().default(null),
  editedAtMs: z.number().nullable().default(null),
  importOrigin: z.object({ fileName: z.string(), starts: z.array(z.string()) }).nullish(),
  importedWords: z.array(z.string()).default([]),
  uploadHold: uploadHoldSchema.nullish(),
});

const areInOrderBelow = (pointCount, ranges) =>
  ranges.every(
    ({ fromSeq, toSeq }, index) =>
      fromSeq <= toSeq && toSeq < (ranges[index + 1]?.fromSeq ?? pointCount),
  );

const traceRecordSchema = z
  .object({
    version: z.int().min(1).max(FORMAT_VERSION),
    ownerId: count,
    pointCount: count,
    trace: traceSchema,
  })
  .refine(({ pointCount, trace: { trim, receipts } }) =>
    [trim && [trim], trim?.leftOut, ...receipts.map(({ ranges }) => ranges)].every((ranges) =>
      areInOrderBelow(pointCount, ranges ?? []),
    ),
  );

const fileName = z.string().regex(/^[\w-]+\.\w+$/);

const markerRecordSchema = z
  .object({
    id: z.string().min(1),
    // Markers are stored with more decimals than their `wpt` shows.
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    ele: z.number().nullable(),
    preset: z.enum(PRESET_IDS).nullable(),
    note: z.string(),
    // Version 1 has none of the rest.
    value: z.string().nullish(),
    ownPreset: ownPresetSchema.nullish(),
    houseNumber: z.string().max(MAX_HOUSE_NUMBER_LENGTH).nullish(),
    side: z.enum(SIDES).nullish(),
    photo: fileName.nullish(),
    audio: fileName.nullish(),
  })
  .refine(({ preset, value }) => !value || PRESETS[preset]?.values?.includes(value));

export const damagedBackup = (cause) => new AppError('files.import.damagedBackup', {}, { cause });

const readRecord = (schema, text) => {
  let record;
  try {
    record = JSON.parse(text);
    return schema.parse(record);
  } catch (cause) {
    if (record?.version > FORMAT_VERSION) throw new AppError('files.import.newerBackup');
    throw damagedBackup(cause);
  }
};

export const readTraceRecord = (text) => readRecord(traceRecordSchema, text);
export const readMarkerRecord = (text) => readRecord(markerRecordSchema, text);

const extensions = (content) => `<extensions>${content}</extensions>`;

/** For the GPX writer. Records pass the reader's schema first, so what is written can be restored. */
export const createBackupExtension = (trace, ownerId) => {
  const record = { version: FORMAT_VERSION, ownerId, pointCount: trace.storedPointCount, trace };
  return {
    namespace: NAMESPACE,
    metadata: extensions(jsonElement(BACKUP_ELEMENTS.trace, traceRecordSchema.parse(record))),
    waypoint: (marker) =>
      extensions(jsonElement(BACKUP_ELEMENTS.marker, markerRecordSchema.parse(marker))),
    points: (page) => {
      const attributes = writeFixes(page);
      return attributes && extensions(`<${BACKUP_ELEMENTS.fix}${attributes}/>`);
    },
  };
};
