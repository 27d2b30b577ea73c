import { AppError } from '../../rules/app-error.js';
import { gpxFileName } from '../../rules/gpx/file-name.js';
import { GPX_MIME_TYPE } from '../../rules/gpx/writer.js';
import { publishedTraceName } from '../../rules/trace-name.js';
import { createZipWriter, ZIP_MIME_TYPE } from './zip-writer.js';

const SEVERAL_FILE_NAME = 'treadline-traces.zip';
const NOTHING_LEFT_CODES = [
  'files.export.tooFewPoints',
  'files.export.allInCircle',
  'files.export.allInZone',
];

const nothingLeftError = ({ zones }) => {
  if (zones.length === 0) return new AppError('files.export.tooFewPoints');
  const widened = zones.find((zone) => zone.hasPublishingCircle);
  return widened
    ? new AppError('files.export.allInCircle', { zone: widened.name })
    : new AppError('files.export.allInZone', { zone: zones[0].name });
};

const requirePoints = (plan) => {
  if (plan.pointCount === 0) throw nothingLeftError(plan.withheld);
  return plan;
};

/** Writes the files that other people get to see, cut by today's zones and the trim. */
export const createExporter = ({
  language,
  sync,
  traces,
  review,
  noteShownZones,
  publishing,
  phoneFiles,
  traceToGpx,
  startPacing,
}) => {
  const planFor = async (trace) => requirePoints(await publishing.plan(trace));

  const readPublishedName = async (trace, ranges) => {
    const { timeMs } = await review.readPoint(trace, ranges[0].fromSeq);
    return publishedTraceName(language.i18n.t, trace, timeMs);
  };

  const write = async (
    trace,
    { ranges, pointCount, markers, name },
    { onProgress, signal } = {},
  ) => {
    const pace = startPacing({ onProgress, signal });
    const file = await phoneFiles.write(gpxFileName(name), (append) =>
      traceToGpx(trace, { ranges, name, markers }, async (text, writtenCount) => {
        await append(text);
        await pace(writtenCount / pointCount);
      }),
    );
    onProgress?.(1);
    return file;
  };

  /** Gives a function that reads what may be shared of a trace, once the zones are known. */
  const beginSharing = async () => {
    const checkStillHidden = noteShownZones();
    await sync.requireKnownZones();
    return async ({ id }) => {
      // A phone's first sync can erase points.
      const trace = await traces.get(id);
      if (!trace) throw new AppError('upload.errors.missing');
      const plan = requirePoints(await publishing.planShare(trace));
      await checkStillHidden(trace, plan);
      const isWhole = plan.pointCount === trace.storedPointCount;
      const name = isWhole ? trace.name : await readPublishedName(trace, plan.ranges);
      return { trace, contents: { ...plan, name } };
    };
  };

  const share = async (chosen, pacing) => {
    const readShared = await beginSharing();
    const { trace, contents } = await readShared(chosen);
    await phoneFiles.share(await write(trace, contents, pacing), GPX_MIME_TYPE);
  };

  /** Shares one zip of files. Resolves to the `hiddenCount` of traces with nothing left to share. */
  const shareSeveral = async (chosen, pacing = {}) => {
    const readShared = await beginSharing();
    const pace = startPacing(pacing);
    const refusals = [];
    const noteIfHidden = (error) => {
      if (!NOTHING_LEFT_CODES.includes(error.code)) throw error;
      refusals.push(error);
    };
    const file = await phoneFiles.write(SEVERAL_FILE_NAME, async (append) => {
      let doneCount = 0;
      const pause = () => pace(doneCount / chosen.length);
      const zip = createZipWriter(append, pause);
      for (; doneCount < chosen.length; doneCount += 1) {
        await pause();
        const shared = await readShared(chosen[doneCount]).catch(noteIfHidden);
        if (!shared) continue;
        // Traces may share a name; the number keeps their files apart.
        const path = gpxFileName(`${doneCount - refusals.length + 1} ${shared.contents.name}`);
        await zip.addEntry(path, (writeText) =>
          traceToGpx(shared.trace, shared.contents, writeText),
        );
      }
      if (refusals.length === chosen.length) throw refusals[0];
      await zip.end();
    });
    await phoneFiles.share(file, ZIP_MIME_TYPE);
    return { hiddenCount: refusals.length };
  };

  return {
    planFor,
    share,
    shareSeveral,

    /** The caller removes the file. It has no markers: OSM would only publish their notes. */
    writeForUpload: async (trace, { plan: givenPlan, ...pacing } = {}) => {
      const plan = givenPlan ?? (await planFor(trace));
      const name = await readPublishedName(trace, plan.ranges);
      return write(trace, { ...plan, markers: [], name }, pacing);
    },
  };
};
