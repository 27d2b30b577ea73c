import { markerToWaypoint } from '../../rules/gpx/waypoints.js';
import { createGpxWriter } from '../../rules/gpx/writer.js';

/** The one way from stored points to GPX text, for uploads, shared files and backups alike. */
export const createTraceToGpx = ({ traces, language }) => {
  const presetLabel = (preset) => language.i18n.t(`markers.presets.${preset}`);

  /** Hands `append` the text for the given ranges, a page at a time, with the points so far. */
  return async (trace, { ranges, name, description, markers, extension }, append) => {
    const gpx = createGpxWriter(extension);
    const waypoints = markers.map((marker) => markerToWaypoint(marker, presetLabel));
    let text = gpx.begin({ name, description, waypoints });
    let pointCount = 0;
    for (const range of ranges) {
      for await (const page of traces.readPages(trace, range)) {
        pointCount += page.length;
        await append(text + gpx.points(page), pointCount);
        text = '';
      }
      text += gpx.endSegment();
    }
    await append(text + gpx.end(), pointCount);
  };
};
