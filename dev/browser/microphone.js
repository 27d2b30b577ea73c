import { useEffect, useRef } from 'react';
import { requestMediaAccess, useMediaStream } from './media-stream.js';

const SAMPLE_RATE_HZ = 16_000;

/** Runs on the audio thread, and posts a tenth of a second at a time, as a phone does. */
const WORKLET = `
  registerProcessor('listener', class extends AudioWorkletProcessor {
    heard = [];
    process([[samples = []]]) {
      for (const sample of samples) this.heard.push(Math.max(-1, Math.min(1, sample)) * 32767);
      if (this.heard.length >= sampleRate / 10) {
        this.port.postMessage(Int16Array.from(this.heard.splice(0)));
      }
      return true;
    }
  });`;

const listen = async (audio, stream, onSamples) => {
  await audio.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(WORKLET)}`);
  if (!stream.active) return;
  const node = new AudioWorkletNode(audio, 'listener');
  node.port.onmessage = ({ data }) => onSamples(data);
  audio.createMediaStreamSource(stream).connect(node).connect(audio.destination);
};

const Listener = ({ onBuffer, onError }) => {
  const audio = useRef(null);
  const latestOnBuffer = useRef(onBuffer);
  useEffect(() => void (latestOnBuffer.current = onBuffer));
  useEffect(() => () => void audio.current?.close(), []);

  const handleOpen = (stream) => {
    audio.current = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    return listen(audio.current, stream, (samples) =>
      latestOnBuffer.current({ samples, sampleRateHz: SAMPLE_RATE_HZ, channelCount: 1 }),
    );
  };
  useMediaStream('audio', { onOpen: handleOpen, onError });

  return null;
};

export const microphone = { requestAccess: () => requestMediaAccess('audio'), Listener };
