import { AppError } from '../../rules/app-error.js';
import { gpxFileName } from '../../rules/gpx/file-name.js';
import { GPX_MIME_TYPE } from '../../rules/gpx/writer.js';

/**
 * A name that came with an imported file was not written for publication: other apps put the time
 * of setting off in it, or "Home to work". It is left out until the user renames the trace.
 */
const ownName = (trace) => (trace.name === trace.importedName ? '' : trace.name);

const nothingLeftError = ({ zones }) => {
  if (zones.length === 0) return new AppError('files.export.tooFewPoints');
  const widened = zones.find((zone) => zone.hasPublishingCircle);
  return widened
    ? new AppError('files.export.allInCircle', { zone: widened.name })
    : new AppError('files.export.allInZone', { zone: zones[0].name });
};

/** Writes the files that other people get to see, cut by today's zones and the trim. */
export const createExporter = ({
  sync,
  traces,
  noteShownZones,
  publishing,
  phoneFiles,
  traceToGpx,
  startPacing,
}) => {
  const planFor = async (trace) => {
    const plan = await publishing.plan(trace);
    if (plan.pointCount === 0) throw nothingLeftError(plan.withheld);
    return plan;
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
    writeForUpload: async (trace, { plan, ...pacing } = {}) =>
      write(
        trace,
        { ...(plan ?? (await planFor(trace))), markers: [], name: ownName(trace) },
        pacing,
      ),

    share: async ({ id }, pacing) => {
      const checkStillHidden = noteShownZones();
      await sync.requireKnownZones();
      // A phone's first sync can erase points.
      const trace = await traces.get(id);
      if (!trace) throw new AppError('upload.errors.missing');
      const plan = await planFor(trace);
      await checkStillHidden(trace, plan);
      const name = plan.pointCount === trace.storedPointCount ? trace.name : ownName(trace);
      await phoneFiles.share(await write(trace, { ...plan, name }, pacing), GPX_MIME_TYPE);
    },
  };
};
