import { access, readFile, writeFile } from 'node:fs/promises';
import { format, parse } from 'node:path';
import { AppError, describeError } from '../../src/rules/app-error.js';
import { describeFlaw, LEFT_OUT_COUNTS } from '../../src/rules/import/result.js';
import { figuresOf } from '../../src/rules/track/summary.js';
import { pickedPath } from '../node/files.js';
import { createNodePhone, launchSignedIn } from '../node/phone.js';
import { readDeliveries } from './deliveries.js';
import { checkAgainstWays, readMapFile } from './map-file.js';
import { readOptions } from './options.js';
import { scheduleDeliveries } from './schedule.js';

const NO_FIGURES = figuresOf(null, { recordedDurationS: 0 });

/** The output's speeds end in `Ms`, as a fix's does. */
const printedFigures = (figures) =>
  Object.fromEntries(
    Object.keys(NO_FIGURES).map((name) => [name.replace('Mps', 'Ms'), figures[name]]),
  );

/** Gives a note if the app refuses the marker, as it does in a zone or with no fresh fix. */
const dropMarker = async ({ recorder, spot, markers, language }, { marker, lineNumber }) => {
  try {
    await markers.add(recorder.state.getState().trace.id, await spot.here(), marker);
    return [];
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return [`Line ${lineNumber}: ${describeError(language.i18n.t, error)}`];
  }
};

const record = async (services, phone, { path, startMs }) => {
  const { recorder } = services;
  const notes = [];
  const deliveries = await readDeliveries(path);
  const { recordAtMs, waitsMs } = scheduleDeliveries(
    deliveries.map(({ fixes }) => fixes),
    startMs,
  );
  phone.nowMs = recordAtMs;
  await recorder.record();
  for (const [index, delivery] of deliveries.entries()) {
    phone.passTime(waitsMs[index]);
    if (delivery.marker) notes.push(...(await dropMarker(services, delivery)));
    else await recorder.receiveFixes(delivery.fixes);
  }
  return { ...(await recorder.stop()), notes };
};

const importFile = async ({ importer, language }, _phone, { path }) => {
  const { t } = language.i18n;
  const { traces, failures, flaws, ...counts } = await importer.importFile(await pickedPath(path));
  const notes = [
    ...failures.map(({ name, error }) => `${name}: ${describeError(t, error)}`),
    ...flaws.map((flaw) => `${flaw.name}: ${describeFlaw(t, flaw)}`),
  ];
  if (traces.length === 0) throw new Error(notes.join('\n'));
  const [trace, ...laterTraces] = traces;
  return {
    trace,
    laterTraces,
    description: trace.description,
    tags: trace.tags,
    traceCount: traces.length,
    skippedFileCount: failures.length,
    ...Object.fromEntries(LEFT_OUT_COUNTS.map((name) => [name, counts[name]])),
    notes,
  };
};

/** Writes the first trace to x.gpx, the second to x-2.gpx, and so on. */
const writeUploads = async (exporter, traces, outPath) => {
  const { dir, name, ext } = parse(outPath);
  for (const [index, trace] of traces.entries()) {
    const file = await exporter.writeForUpload(trace);
    const path = index === 0 ? outPath : format({ dir, name: `${name}-${index + 1}`, ext });
    await writeFile(path, await readFile(file.path));
  }
};

const describeTrace = async (services, trace) => ({
  name: trace.name,
  startedAt: new Date(trace.startedAt).toISOString(),
  endedAt: new Date(trace.endedAt).toISOString(),
  ...printedFigures(trace),
  markerCount: (await services.markers.list(trace.id)).length,
  publishedPointCount: (await services.publishing.plan(trace)).pointCount,
});

const play = async (services, phone, options) => {
  const { preferences, traces, exporter } = services;
  const ways = options.mapPath && (await readMapFile(options.mapPath));
  const checkMap = (checked) => ways && checkAgainstWays(services, checked, ways);
  await preferences.changeSettings(options.settings);
  for (const zone of options.zones) await preferences.saveZone(zone);
  const {
    trace: stored,
    laterTraces = [],
    ...outcome
  } = await (options.isImport ? importFile : record)(services, phone, options);
  if (!stored) return { ...printedFigures(NO_FIGURES), ...(await checkMap([])), ...outcome };

  for (const zone of options.laterZones) await preferences.saveZone(zone);
  const trace = await traces.update(stored.id, { name: options.name });
  const unmapped = await checkMap([trace, ...laterTraces]);
  if (options.outPath) await writeUploads(exporter, [trace, ...laterTraces], options.outPath);
  if (options.exportPath) {
    await services.editorExport.share(trace);
    await writeFile(options.exportPath, phone.sharedFiles.at(-1).bytes);
  }
  return { ...(await describeTrace(services, trace)), ...unmapped, ...outcome };
};

/** Runs a file through the real services as a new user, and describes the stored trace. */
export const runReplay = async (args) => {
  const options = readOptions(args);
  await access(options.path);
  const phone = await createNodePhone();
  const services = await launchSignedIn(phone);
  try {
    return await play(services, phone, options);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    throw new Error(describeError(services.language.i18n.t, error), { cause: error });
  }
};
