import { strToU8 } from 'fflate';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_768;
/** The level meter's floor, below full scale. */
const SILENCE_DB = 60;

/**
 * @typedef {object} AudioBuffer A stretch of sound from the microphone.
 * @property {Int16Array} samples With several channels, they take turns.
 * @property {number} sampleRateHz
 * @property {number} channelCount
 */

export const durationOfS = ({ samples, sampleRateHz, channelCount }) =>
  samples.length / channelCount / sampleRateHz;

/** From 0 to 1, on the decibel scale by which ears judge. */
export const loudnessOf = ({ samples }) => {
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 1);
  return Math.max(0, 1 + (20 * Math.log10(peak / FULL_SCALE)) / SILENCE_DB);
};

/** Uncompressed WAV, the one kind of audio that JOSM plays with no plugin. */
export const writeWav = (buffers) => {
  const [{ sampleRateHz, channelCount }] = buffers;
  const dataBytes = buffers.reduce((total, { samples }) => total + samples.byteLength, 0);
  const frameBytes = channelCount * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const header = new DataView(bytes.buffer);

  bytes.set(strToU8('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(strToU8('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // The length of the format's description.
  header.setUint16(20, 1, true); // PCM.
  header.setUint16(22, channelCount, true);
  header.setUint32(24, sampleRateHz, true);
  header.setUint32(28, sampleRateHz * frameBytes, true);
  header.setUint16(32, frameBytes, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(strToU8('data'), 36);
  header.setUint32(40, dataBytes, true);

  let offsetBytes = HEADER_BYTES;
  for (const { samples } of buffers) {
    new Int16Array(bytes.buffer, offsetBytes).set(samples);
    offsetBytes += samples.byteLength;
  }
  return bytes;
};
