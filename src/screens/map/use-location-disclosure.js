import { useState } from 'react';
import LocationDisclosure from '../../components/LocationDisclosure.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useServices } from '../../context/ServicesContext.js';

/**
 * `afterDisclosure(start)` calls `start` at once or, if it would ask for location in the background,
 * once the user has read why. Render `disclosure` beside the button.
 */
export const useLocationDisclosure = () => {
  const { position } = useServices();
  const [waiting, setWaiting] = useState(null);

  const [afterDisclosure] = useBusyAction(async (start) =>
    (await position.willAskForAlways()) ? setWaiting({ start }) : start(),
  );

  const handleContinue = () => {
    setWaiting(null);
    waiting?.start();
  };

  const disclosure = (
    <LocationDisclosure
      visible={waiting !== null}
      onContinue={handleContinue}
      onClose={() => setWaiting(null)}
    />
  );
  return { afterDisclosure, disclosure };
};
