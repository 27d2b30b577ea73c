import { lightFormat } from 'date-fns/lightFormat';
import { strFromU8, strToU8 } from 'fflate';
import piexif from 'piexifjs';

const { ExifIFD, GPSIFD, ImageIFD } = piexif;

// piexifjs works on text with one character for each byte, which is slow to make. So it is given
// only the segments that describe the picture, up to the mark at which the picture itself starts.
const START_OF_SCAN = 0xda;
const toByteText = (bytes) => strFromU8(bytes, true);

const headOf = (jpeg) => {
  let at = 2;
  while (at + 3 < jpeg.length && jpeg[at + 1] !== START_OF_SCAN) {
    at += 2 + jpeg[at + 2] * 256 + jpeg[at + 3];
  }
  return toByteText(jpeg.subarray(0, at + 2));
};

/** A ten-thousandth of a second of arc is 3 mm. */
const PARTS_PER_SECOND = 10_000;
const PARTS_PER_MINUTE = 60 * PARTS_PER_SECOND;

const toDegreesMinutesSeconds = (degrees) => {
  const parts = Math.round(Math.abs(degrees) * 60 * PARTS_PER_MINUTE);
  const minutes = Math.floor(parts / PARTS_PER_MINUTE);
  return [
    [Math.floor(minutes / 60), 1],
    [minutes % 60, 1],
    [parts % PARTS_PER_MINUTE, PARTS_PER_SECOND],
  ];
};

const placeTags = ({ lat, lon, ele }) => ({
  [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
  [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
  [GPSIFD.GPSLatitude]: toDegreesMinutesSeconds(lat),
  [GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
  [GPSIFD.GPSLongitude]: toDegreesMinutesSeconds(lon),
  ...(ele !== null && {
    [GPSIFD.GPSAltitudeRef]: Number(ele < 0),
    [GPSIFD.GPSAltitude]: [Math.round(Math.abs(ele) * 100), 100],
  }),
});

const universalTimeTags = (timeMs) => {
  const [date, time] = new Date(timeMs).toISOString().split(/[T.]/);
  return {
    [GPSIFD.GPSDateStamp]: date.replaceAll('-', ':'),
    [GPSIFD.GPSTimeStamp]: time.split(':').map((part) => [Number(part), 1]),
  };
};

/** A JPEG with a marker's place, time and note in its EXIF. Of the old EXIF it keeps the rotation. */
export const geotagJpeg = (jpeg, marker) => {
  const { timeMs, note } = marker;
  const head = headOf(jpeg);
  const exif = piexif.dump({
    '0th': {
      [ImageIFD.Orientation]: piexif.load(head)['0th'][ImageIFD.Orientation] ?? 1,
      // Readers take this field as UTF-8, and stop at a zero byte.
      ...(note && { [ImageIFD.ImageDescription]: toByteText(strToU8(note.replaceAll('\0', ''))) }),
    },
    Exif:
      timeMs === null
        ? {}
        : { [ExifIFD.DateTimeOriginal]: lightFormat(timeMs, 'yyyy:MM:dd HH:mm:ss') },
    GPS: { ...placeTags(marker), ...(timeMs !== null && universalTimeTags(timeMs)) },
  });
  const newHead = strToU8(piexif.insert(exif, head), true);
  const rest = jpeg.subarray(head.length);
  const tagged = new Uint8Array(newHead.length + rest.length);
  tagged.set(newHead);
  tagged.set(rest, newHead.length);
  return tagged;
};
