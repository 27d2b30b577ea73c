import { useEffect, useRef } from 'react';
import { requestMediaAccess, useMediaStream } from './media-stream.js';

const SAMPLE_RATE_HZ = 16_000;
const SAMPLES_PER_BUFFER = 2048;

const toInt16 = (sample) => Math.max(-1, Math.min(1, sample)) * 32_767;

const Listener = ({ onBuffer, onError }) => {
  const context = useRef(null);
  useEffect(() => () => void context.current?.close(), []);

  const listen = (stream) => {
    const audio = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    const processor = audio.createScriptProcessor(SAMPLES_PER_BUFFER, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) =>
      onBuffer({
        samples: Int16Array.from(inputBuffer.getChannelData(0), toInt16),
        sampleRateHz: SAMPLE_RATE_HZ,
        channelCount: 1,
      });
    audio.createMediaStreamSource(stream).connect(processor).connect(audio.destination);
    context.current = audio;
  };
  useMediaStream('audio', { onOpen: listen, onError });

  return null;
};

export const microphone = { requestAccess: () => requestMediaAccess('audio'), Listener };
