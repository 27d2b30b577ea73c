import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { requestMediaAccess, useMediaStream } from './media-stream.js';

const FILL_PARENT = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const Viewfinder = ({ ref, onReady, onError, style }) => {
  const video = useRef(null);
  useMediaStream('video', { onOpen: (stream) => (video.current.srcObject = stream), onError });

  useImperativeHandle(ref, () => ({
    takeJpeg: async () => {
      const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
      canvas.getContext('2d').drawImage(video.current, 0, 0);
      const picture = await canvas.convertToBlob({ type: 'image/jpeg' });
      return new Uint8Array(await picture.arrayBuffer());
    },
  }));

  return (
    <View style={style}>
      <video ref={video} aria-hidden autoPlay muted onPlaying={onReady} style={FILL_PARENT} />
    </View>
  );
};

export const camera = { requestAccess: () => requestMediaAccess('video'), Viewfinder };
