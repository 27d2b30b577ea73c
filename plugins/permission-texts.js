const en = {
  whenInUse:
    'Treadline uses your location to show where you are and to record your journey as a GPS trace. A trace leaves this phone only when you upload or share it.',
  always:
    'With “Always”, a recording that you start goes on while the screen is off or another app is open. At other times Treadline does not use your location in the background.',
  motion: 'Treadline records with GPS alone and does not need your motion activity.',
  camera:
    'Treadline uses the camera for the photos that you take while surveying. They stay in the app and are never uploaded.',
  microphone:
    'Treadline uses the microphone for your voice notes. They stay in the app and are never uploaded.',
};

const es = {
  whenInUse:
    'Treadline usa tu ubicación para mostrar dónde estás y grabar tu recorrido como una traza GPS. Una traza solo sale de este teléfono cuando la subes o la compartes.',
  always:
    'Con «Siempre», una grabación que inicies continúa con la pantalla apagada o con otra aplicación abierta. El resto del tiempo, Treadline no usa tu ubicación en segundo plano.',
  motion: 'Treadline graba solo con el GPS y no necesita tus datos de movimiento.',
  camera:
    'Treadline usa la cámara para las fotos que tomas al mapear. Se quedan en la aplicación y nunca se suben.',
  microphone:
    'Treadline usa el micrófono para tus notas de voz. Se quedan en la aplicación y nunca se suben.',
};

/** What iOS shows in its permission dialogs. Android's dialogs take no text from the app. */
export const PERMISSION_TEXTS = { en, es };

export const toInfoPlistStrings = ({ whenInUse, always, motion, camera, microphone }) => ({
  NSLocationWhenInUseUsageDescription: whenInUse,
  NSLocationAlwaysAndWhenInUseUsageDescription: always,
  NSLocationAlwaysUsageDescription: always,
  NSMotionUsageDescription: motion,
  NSCameraUsageDescription: camera,
  NSMicrophoneUsageDescription: microphone,
});
