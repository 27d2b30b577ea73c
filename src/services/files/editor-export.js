import { lightFormat } from 'date-fns/lightFormat';
import { safeFileStem } from '../../rules/gpx/file-name.js';
import {
  ATTACHMENT_KINDS,
  POINTS_PER_ATTACHMENT,
  attachedKinds,
} from '../../rules/survey/attachments.js';
import { geotagJpeg } from '../../rules/survey/geotag.js';
import { writeOsmLayer } from '../../rules/survey/osm-layer.js';
import { wholeRange } from '../../rules/track/ranges.js';
import { ZIP_MIME_TYPE, createZipWriter } from './zip-writer.js';

/**
 * JOSM does not decode a link, so the name holds none of the user's text. The trace's time keeps
 * two surveys apart when they are unzipped into one folder.
 */
const attachmentPath = (trace, markerIndex, kind) =>
  `media/${lightFormat(trace.startedAt, 'yyyy-MM-dd-HHmmss')}-` +
  `${String(markerIndex + 1).padStart(4, '0')}.${ATTACHMENT_KINDS[kind].extension}`;

/** Shares a whole survey, with nothing hidden, as one zip for the user's own map editor. */
export const createEditorExport = ({
  language,
  mapCheck,
  markers,
  attachments,
  phoneFiles,
  traceToGpx,
  startPacing,
}) => {
  /** Gives the markers for the GPX, one for each file: JOSM follows only a waypoint's first link. */
  const addAttachments = async (zip, trace, traceMarkers, onFile) => {
    const linkedMarkers = [];
    for (const [index, marker] of traceMarkers.entries()) {
      const linked = [];
      for (const kind of attachedKinds(marker)) {
        const bytes = await attachments.read(kind, marker[kind]);
        onFile();
        if (!bytes) continue;
        const link = {
          href: attachmentPath(trace, index, kind),
          type: ATTACHMENT_KINDS[kind].mimeType,
        };
        await zip.addFile(link.href, kind === 'photo' ? geotagJpeg(bytes, marker) : bytes);
        linked.push({ ...marker, link });
      }
      linkedMarkers.push(...(linked.length > 0 ? linked : [marker]));
    }
    return linkedMarkers;
  };

  const readExtraTracks = async (trace) => {
    const ranges = await mapCheck.readUnmappedRanges(trace);
    return ranges.length > 0 ? [{ name: language.i18n.t('mapCheck.title'), ranges }] : [];
  };

  const share = async (trace, { onProgress, signal } = {}) => {
    const pace = startPacing({ onProgress, signal });
    const { name, description, storedPointCount } = trace;
    const stem = safeFileStem(name);
    const traceMarkers = await markers.list(trace.id);
    const workOf = (fileCount, pointCount) => fileCount * POINTS_PER_ATTACHMENT + pointCount;
    const allWork = workOf(traceMarkers.flatMap(attachedKinds).length, storedPointCount + 1);
    const done = { fileCount: 0, pointCount: 0 };
    const pause = () => pace(Math.min(1, workOf(done.fileCount, done.pointCount) / allWork));

    const file = await phoneFiles.write(`${stem}.zip`, async (append) => {
      const zip = createZipWriter(append, pause);
      const linked = await addAttachments(zip, trace, traceMarkers, () => (done.fileCount += 1));
      const contents = {
        name,
        description,
        ranges: [wholeRange(trace)],
        markers: linked,
        extraTracks: await readExtraTracks(trace),
      };
      await zip.addEntry(`${stem}.gpx`, (write) =>
        traceToGpx(trace, contents, (text, pointCount) => {
          done.pointCount = pointCount;
          return write(text);
        }),
      );
      await zip.addEntry(`${stem}.osm`, (write) => write(writeOsmLayer(traceMarkers)));
      await zip.end();
    });
    onProgress?.(1);
    await phoneFiles.share(file, ZIP_MIME_TYPE);
  };

  return { share };
};
