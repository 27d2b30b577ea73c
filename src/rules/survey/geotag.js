import { lightFormat } from 'date-fns/lightFormat';
import { strFromU8, strToU8 } from 'fflate';
import piexif from 'piexifjs';

const { ExifIFD, GPSIFD, ImageIFD } = piexif;

// piexifjs works on text with one character for each byte, which is slow to make. So it is given
// only the start of the file, where a camera puts what describes the picture.
const HEAD_BYTES = 256 * 1024;
const toByteText = (bytes) => strFromU8(bytes, true);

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
  const head = toByteText(jpeg.subarray(0, HEAD_BYTES));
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
  const rest = jpeg.subarray(HEAD_BYTES);
  const tagged = new Uint8Array(newHead.length + rest.length);
  tagged.set(newHead);
  tagged.set(rest, newHead.length);
  return tagged;
};
