import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useRead } from '../../components/use-read.js';
import { useServices } from '../../context/ServicesContext.js';

/** Shown only while the phone refuses the app's notifications. */
const AlertsOffRow = () => {
  const { t } = useTranslation();
  const { adapters } = useServices();
  const { data: areRefused, reload } = useRead(['alertsRefused'], adapters.alerts.areRefused);
  const [handlePress] = useBusyAction(() => adapters.location.openSettings('app'));

  const handleReturn = useEffectEvent(reload);
  useEffect(() => adapters.appState.subscribe((isBack) => isBack && handleReturn()), [adapters]);

  if (!areRefused) return null;
  return (
    <Row
      isPlain
      role="link"
      icon="notifications-off-outline"
      title={t('alerts.refused.title')}
      detail={t('alerts.refused.consequence')}
      onPress={handlePress}
    />
  );
};

export default AlertsOffRow;
