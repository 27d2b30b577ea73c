import { useState } from 'react';
import { useServices, useToast } from '../../context/ServicesContext.js';
import EraseDialog from './EraseDialog.js';

/**
 * Offers to erase what was stored under zones before they were saved. Render `eraseDialog`, and
 * call `offerErase(zones)`. It resolves once the user has answered for each that covers something.
 */
export const useEraseOffer = () => {
  const { zoneCleanup } = useServices();
  const toast = useToast();
  const [offer, setOffer] = useState(null);

  const offerErase = async (zones) => {
    try {
      for (const zone of zones) {
        const survey = await zoneCleanup.survey(zone);
        if (survey.traces.length === 0) continue;
        await new Promise((onAnswered) => setOffer({ zone, survey, onAnswered }));
      }
    } catch (error) {
      toast.showError(error);
    }
    setOffer(null);
  };

  return { offerErase, eraseDialog: offer && <EraseDialog {...offer} /> };
};
