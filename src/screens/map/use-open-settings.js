import { useTranslation } from 'react-i18next';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useServices } from '../../context/ServicesContext.js';

/** The props of a Banner whose action opens the app's page in the phone's settings. */
export const useOpenSettings = () => {
  const { t } = useTranslation();
  const [onAction] = useBusyAction(useServices().position.openSettings);
  return { actionLabel: t('map.openSettings'), onAction };
};
