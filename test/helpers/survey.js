import { readFileSync } from 'node:fs';
import { writeWav } from '../../src/rules/survey/wav.js';

/** An EXIF reader that shares no code with the app's writer. */
export { default as exifr } from 'exifr';

const SMALLEST_PHOTO = readFileSync(new URL('photo.jpg', import.meta.url));

/** A real JPEG, followed by filling that tells it from others. */
export const photoBytes = (filling = 0, sizeBytes = 2000) => {
  const bytes = new Uint8Array(sizeBytes).fill(filling);
  bytes.set(SMALLEST_PHOTO);
  return bytes;
};

export const toneBuffer = (amplitude = 8000) => ({
  samples: Int16Array.from({ length: 1600 }, (_, index) => amplitude * Math.sin(index / 5)),
  sampleRateHz: 16_000,
  channelCount: 1,
});

export const voiceBytes = () => writeWav([toneBuffer()]);

/** Does what a capture button does, and gives the marker as it was stored. */
export const addMarkerHere = async ({ recorder, spot, markers }, details) => {
  const traceId = recorder.state.getState().trace?.id;
  await markers.add(traceId, await spot.here(), details);
  return (await markers.list(traceId)).at(-1);
};
