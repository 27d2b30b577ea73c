import { useTranslation } from 'react-i18next';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useFormat, useServices, useToast } from '../../context/ServicesContext.js';
import { zonesForEnds } from '../../rules/end-zones.js';
import { keptRange } from '../../rules/track/ranges.js';
import { useEraseOffer } from '../zones/use-erase-offer.js';

/**
 * The offer to a user with no zones: `protect(traces)` puts one at each of their ends. The screen
 * renders `eraseDialog`, which must outlast the offer.
 */
export const useEndProtection = () => {
  const { t } = useTranslation();
  const { preferences, review } = useServices();
  const format = useFormat();
  const toast = useToast();
  const isNeeded = useAppStore(
    'preferences',
    (state) => state.isLoaded && state.zones.length === 0,
  );
  const { offerErase, eraseDialog } = useEraseOffer();

  const readNamedEnds = async (trace) => {
    const date = format.date(trace.startedAt);
    const names = [t('traces.ends.startZone', { date }), t('traces.ends.endZone', { date })];
    const { ends } = await review.readFigures(trace, keptRange(trace));
    return ends.map(({ lat, lon }, index) => ({ lat, lon, name: names[index] }));
  };

  const [protect, isProtecting] = useBusyAction(async (traces) => {
    const ends = await Promise.all(traces.map(readNamedEnds));
    const zones = await Promise.all(zonesForEnds(ends.flat()).map(preferences.saveZone));
    toast.show(t('traces.ends.protected', { count: zones.length }));
    await offerErase(zones);
  });

  return { isNeeded, protect, isProtecting, eraseDialog };
};
