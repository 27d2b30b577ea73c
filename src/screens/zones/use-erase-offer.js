import { useState } from 'react';
import { useServices, useToast } from '../../context/ServicesContext.js';
import EraseDialog from './EraseDialog.js';

/**
 * Offers to erase what was stored under zones before they were saved. Render `eraseDialog`, and
 * call `offerErase(zones)`. Once the user has answered for each zone that covers something, it
 * resolves to whether anything was erased.
 */
export const useEraseOffer = () => {
  const { zoneCleanup } = useServices();
  const toast = useToast();
  const [offer, setOffer] = useState(null);

  const offerErase = async (zones) => {
    let hasErased = false;
    try {
      for (const zone of zones) {
        const survey = await zoneCleanup.survey(zone);
        if (survey.traces.length === 0) continue;
        const answer = new Promise((onAnswered) => setOffer({ zone, survey, onAnswered }));
        if (await answer) hasErased = true;
      }
    } catch (error) {
      toast.showError(error);
    }
    setOffer(null);
    return hasErased;
  };

  return { offerErase, eraseDialog: offer && <EraseDialog {...offer} /> };
};
