import { markerToWaypoint } from '../../rules/gpx/waypoints.js';
import { createGpxWriter } from '../../rules/gpx/writer.js';

/** The one way from stored points to GPX text, for uploads, shared files and backups alike. */
export const createTraceToGpx =
  ({ traces, language }) =>
  /**
   * Hands `append` the text for the given ranges, a page at a time, with the points so far.
   * `extraTracks` follow, each with a `name` and `ranges` of its own.
   */
  async (trace, { ranges, name, description, markers, extension, extraTracks = [] }, append) => {
    const gpx = createGpxWriter(extension);
    const waypoints = markers.map((marker) => markerToWaypoint(language.i18n.t, marker));
    let text = gpx.begin({ name, description, waypoints });
    let pointCount = 0;

    const writeRanges = async (trackRanges) => {
      for (const range of trackRanges) {
        for await (const page of traces.readPages(trace, range)) {
          pointCount += page.length;
          await append(text + gpx.points(page), pointCount);
          text = '';
        }
        text += gpx.endSegment();
      }
    };

    await writeRanges(ranges);
    for (const track of extraTracks) {
      text += gpx.nextTrack(track.name);
      await writeRanges(track.ranges);
    }
    await append(text + gpx.end(), pointCount);
  };
