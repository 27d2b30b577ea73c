import { useEffect, useEffectEvent, useState } from 'react';

const OFFER_MS = 20_000;

/** Ends an offer that is ignored, so that ignoring it costs no tap. Gives props for its view. */
export const useTimeoutUnlessTouched = (onTimeout) => {
  const [isTouched, setIsTouched] = useState(false);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (isTouched) return undefined;
    const timer = setTimeout(() => handleTimeout(), OFFER_MS);
    return () => clearTimeout(timer);
  }, [isTouched]);

  return {
    onStartShouldSetResponderCapture: () => {
      setIsTouched(true);
      return false;
    },
  };
};
