import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

import { askPermission } from './ask-permission.js';

// Enough to read a sign across the street. iOS has no such size, and takes its usual one.
const PICTURE_SIZE = Platform.select({ android: '2560x1920' });
const JPEG_QUALITY = 0.6;

/** Stays inside the app, where the system's camera app would put it in the background. */
const Viewfinder = ({ ref, onReady, onError, style }) => {
  const view = useRef(null);

  useImperativeHandle(ref, () => ({
    takeJpeg: async () => {
      const { uri } = await view.current.takePictureAsync({ quality: JPEG_QUALITY });
      const file = new File(uri);
      try {
        return await file.bytes();
      } finally {
        file.delete();
      }
    },
  }));

  return (
    <CameraView
      ref={view}
      pictureSize={PICTURE_SIZE}
      // The app is locked to portrait, and a photo taken sideways must still come out upright.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
};

export const camera = {
  requestAccess: () =>
    askPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  Viewfinder,
};
