import { useTranslation } from 'react-i18next';
import { outlastDoubleTap } from '../../components/outlast-double-tap.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { unlessDenied } from './unless-denied.js';
import { useLocationDisclosure } from './use-location-disclosure.js';

/** What the button for `action` needs: record, pause or resume. Render `disclosure` beside it. */
export const useRecorderSwitch = (action, onDone) => {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const isDenied = useAppStore('position', ({ access }) => access.permission === 'denied');
  const { afterDisclosure, disclosure } = useLocationDisclosure();
  const [run, isBusy] = useBusyAction(
    unlessDenied(() => outlastDoubleTap(recorder[action]().then(onDone))),
  );
  return {
    isBusy,
    disclosure,
    label: t(`map.controls.${action}`),
    disabled: isDenied && action !== 'pause',
    onPress: action === 'pause' ? run : () => afterDisclosure(run),
  };
};
