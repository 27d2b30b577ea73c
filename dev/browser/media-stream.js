import { useEffect, useEffectEvent } from 'react';

const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

/** Resolves to whether the browser gives access. `kind` is video or audio. */
export const requestMediaAccess = (kind) =>
  navigator.mediaDevices.getUserMedia({ [kind]: true }).then(
    (stream) => {
      closeStream(stream);
      return true;
    },
    // A computer with no such device fails later, as a phone whose device is busy does.
    (error) => error.name !== 'NotAllowedError',
  );

/** Keeps the camera or the microphone open while the component is mounted. */
export const useMediaStream = (kind, { onOpen, onError }) => {
  const handleOpen = useEffectEvent(onOpen);
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    let isMounted = true;
    const opening = navigator.mediaDevices.getUserMedia({ [kind]: true });
    opening
      .then((stream) => isMounted && handleOpen(stream))
      .catch((error) => isMounted && handleError(error));
    return () => {
      isMounted = false;
      opening.then(closeStream, () => {});
    };
  }, [kind]);
};
