import { useTranslation } from 'react-i18next';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useServices } from '../../context/ServicesContext.js';

/** The props of a Banner whose action opens the phone's settings for location. */
export const useOpenSettings = () => {
  const { t } = useTranslation();
  const [onAction] = useBusyAction(useServices().position.openSettings);
  return { actionLabel: t('map.openSettings'), onAction };
};

/** The same for the battery settings, where the phone has ones that can stop a recording. */
export const useBatterySettings = () => {
  const { t } = useTranslation();
  const { position } = useServices();
  const [onAction] = useBusyAction(position.openBatterySettings);
  return position.hasBatterySettings && { actionLabel: t('recorder.batterySettings'), onAction };
};
