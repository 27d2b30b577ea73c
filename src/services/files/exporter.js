import { AppError } from '../../rules/app-error.js';
import { gpxFileName } from '../../rules/gpx/file-name.js';
import { GPX_MIME_TYPE } from '../../rules/gpx/writer.js';
import { publishedTraceName } from '../../rules/trace-name.js';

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

  return {
    planFor,

    /** The caller removes the file. It has no markers: OSM would only publish their notes. */
    writeForUpload: async (trace, { plan: givenPlan, ...pacing } = {}) => {
      const plan = givenPlan ?? (await planFor(trace));
      const name = await readPublishedName(trace, plan.ranges);
      return write(trace, { ...plan, markers: [], name }, pacing);
    },

    share: async ({ id }, pacing) => {
      const checkStillHidden = noteShownZones();
      await sync.requireKnownZones();
      // A phone's first sync can erase points.
      const trace = await traces.get(id);
      if (!trace) throw new AppError('upload.errors.missing');
      const plan = requirePoints(await publishing.planShare(trace));
      await checkStillHidden(trace, plan);
      const isWhole = plan.pointCount === trace.storedPointCount;
      const name = isWhole ? trace.name : await readPublishedName(trace, plan.ranges);
      await phoneFiles.share(await write(trace, { ...plan, name }, pacing), GPX_MIME_TYPE);
    },
  };
};
