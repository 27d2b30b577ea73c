import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  useAudioStream,
} from 'expo-audio';
import { useEffectEvent, useLayoutEffect } from 'react';

import { askPermission } from './ask-permission.js';

const SPEECH = { sampleRate: 16_000, channels: 1, encoding: 'int16' };

/** Listens while it is mounted. It takes raw samples, since Android's recorder cannot write WAV. */
const Listener = ({ onBuffer, onError }) => {
  const { stream } = useAudioStream({
    ...SPEECH,
    onBuffer: ({ data, sampleRate, channels }) =>
      onBuffer({ samples: new Int16Array(data), sampleRateHz: sampleRate, channelCount: channels }),
  });
  const handleError = useEffectEvent(onError);

  // A layout effect ends before the hook releases the stream, after which `stop` would throw.
  useLayoutEffect(() => {
    stream.start().catch((error) => handleError(error));
    return () => stream.stop();
  }, [stream]);

  return null;
};

export const microphone = {
  requestAccess: () =>
    askPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  Listener,
};
