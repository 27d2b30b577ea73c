import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';

const LocalOnlyBanner = () => {
  const { t } = useTranslation();
  const { sync } = useServices();
  const hasLocalOnly = useAppStore('sync', (state) => state.hasLocalOnly);
  const [handleResend] = useBusyAction(sync.resendLocalOnly);

  if (!hasLocalOnly) return null;
  return (
    <Banner
      tone="warning"
      icon="phone-portrait-outline"
      message={t('settings.sync.localOnly')}
      actionLabel={t('settings.sync.resend')}
      onAction={handleResend}
    />
  );
};

export default LocalOnlyBanner;
