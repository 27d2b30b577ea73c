import { strToU8, zipSync } from 'fflate';
import { pickedBlob } from '../../dev/node/files.js';
import { createGpxReader } from '../../src/rules/gpx/reader.js';
import { createGpxWriter } from '../../src/rules/gpx/writer.js';

/** As another app would write it: one waypoint, and two segments of two points. */
export const SAMPLE_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Another app" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>Export</name><time>2026-06-02T00:00:00Z</time></metadata>
  <wpt lat="48.0005" lon="11.0001"><name>Stile</name><desc>Broken step</desc></wpt>
  <trk>
    <name>Peña walk</name>
    <trkseg>
      <trkpt lat="48.0001" lon="11.5"><ele>500.5</ele><time>2026-06-01T09:00:00Z</time></trkpt>
      <trkpt lat="48.0002" lon="11.5"><ele>501</ele><time>2026-06-01T09:00:10.250Z</time></trkpt>
    </trkseg>
    <trkseg>
      <trkpt lat="48.01" lon="11.5"><time>2026-06-01T09:30:00Z</time></trkpt>
      <trkpt lat="48.0101" lon="11.5"><time>2026-06-01T09:30:10Z</time></trkpt>
    </trkseg>
  </trk>
</gpx>
`;

export const gpxOf = (points, heading = { name: 'Walk' }) => {
  const gpx = createGpxWriter();
  const withSegments = [...points].map((point) => ({ segment: 0, ...point }));
  return gpx.begin(heading) + gpx.points(withSegments) + gpx.end();
};

export const readGpx = (text, pieceLength = 8192) => {
  const reader = createGpxReader();
  const points = [];
  for (let at = 0; at < text.length; at += pieceLength) {
    points.push(...reader.write(text.slice(at, at + pieceLength)));
  }
  points.push(...reader.end());
  return { ...reader.found, points, trackName: points[0]?.track.name };
};

export const zipOf = (contents, options) =>
  zipSync(
    Object.fromEntries(
      Object.entries(contents).map(([path, content]) => [
        path,
        typeof content === 'string' ? strToU8(content) : content,
      ]),
    ),
    options,
  );

export const importContent = ({ importer }, content, { name = 'walk.gpx', ...options } = {}) =>
  importer.importFile(pickedBlob(name, new Blob([content])), options);
