import { parseArgs } from 'node:util';
import { SETTING_LIMITS, settingsPatchSchema } from '@treadline/contract/settings.js';
import { ZONE_RADIUS_LIMITS_M, zoneFieldsSchema } from '@treadline/contract/zone.js';
import { readTime } from '../../src/rules/gpx/time.js';

const USAGE = `Usage: npm run -s replay -- FILE.gpx|FILE.jsonl [--distance M | --interval S] [--max-accuracy M]
  [--start ISO] [--zone LAT,LON,R] [--zone-after LAT,LON,R] [--name TEXT] [--import] [--out FILE]
  [--export FILE.zip] [--map FILE.json]`;

const TEXT = { type: 'string' };
const TEXTS = { ...TEXT, multiple: true, default: [] };
const OPTIONS = {
  distance: TEXT,
  interval: TEXT,
  'max-accuracy': TEXT,
  start: TEXT,
  zone: TEXTS,
  'zone-after': TEXTS,
  name: TEXT,
  import: { type: 'boolean', default: false },
  out: TEXT,
  export: TEXT,
  map: TEXT,
};
const SETTING_OF_OPTION = {
  distance: 'distanceM',
  interval: 'intervalS',
  'max-accuracy': 'maxAccuracyM',
};

/** parseArgs would take a southern latitude, such as `--zone -33.9,18.4,200`, for an option. */
const attachNegativeValues = (args) =>
  args.reduce(
    (joined, arg) =>
      /^-[\d.]/.test(arg) ? [...joined.slice(0, -1), `${joined.at(-1)}=${arg}`] : [...joined, arg],
    [],
  );

const readSettings = (values) => {
  if (values.distance && values.interval)
    throw new Error('Give --distance or --interval, not both.');
  const settings = { recordMode: values.interval ? 'time' : 'distance' };
  for (const [option, name] of Object.entries(SETTING_OF_OPTION)) {
    if (values[option] === undefined) continue;
    settings[name] = Number(values[option]);
    if (!settingsPatchSchema.safeParse(settings).success) {
      const { min, max } = SETTING_LIMITS[name];
      throw new Error(`--${option} takes a whole number from ${min} to ${max}.`);
    }
  }
  return settings;
};

const readZones = (values, option) =>
  values[option].map((text, index) => {
    const [lat, lon, radiusM, ...extra] = text
      .split(',')
      .map((part) => (part.trim() ? Number(part) : NaN));
    const { data } = zoneFieldsSchema.safeParse({
      name: `${option} ${index + 1}`,
      lat,
      lon,
      radiusM,
    });
    if (data && extra.length === 0) return data;
    const { min, max } = ZONE_RADIUS_LIMITS_M;
    throw new Error(`--${option} takes LAT,LON,R, with R a whole number from ${min} to ${max}.`);
  });

export const readOptions = (args) => {
  const { values, positionals } = parseArgs({
    args: attachNegativeValues(args),
    options: OPTIONS,
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const startMs = values.start === undefined ? undefined : readTime(values.start);
  if (Number.isNaN(startMs)) throw new Error('--start takes a time such as 2026-06-01T09:00:00Z.');
  return {
    path: positionals[0],
    settings: readSettings(values),
    zones: readZones(values, 'zone'),
    laterZones: readZones(values, 'zone-after'),
    startMs,
    name: values.name,
    isImport: values.import,
    outPath: values.out,
    exportPath: values.export,
    mapPath: values.map,
  };
};
