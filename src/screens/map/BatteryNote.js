import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useServices, useToast } from '../../context/ServicesContext.js';

/** Shown as the first recording starts. That is often at home, so it also offers a zone there. */
const BatteryNote = ({ visible, onClose }) => {
  const { t } = useTranslation();
  const { frequentPlaces, position } = useServices();
  const toast = useToast();
  const isInZone = useAppStore('recorder', ({ status }) => status === 'autoPaused');

  const [handleHide, isHiding] = useBusyAction(async () => {
    await frequentPlaces.hide(await position.locate());
    onClose();
    toast.show(t('ends.here.done'));
  });

  return (
    <Dialog
      visible={visible}
      icon="battery-half-outline"
      title={t('map.battery.title')}
      message={t('map.battery.message')}
      onClose={onClose}
      footer={
        <>
          {!isInZone && (
            <Button
              variant="secondary"
              icon="shield-outline"
              label={t('ends.here.hide')}
              isBusy={isHiding}
              onPress={handleHide}
            />
          )}
          <Button label={t('map.battery.confirm')} onPress={onClose} />
        </>
      }
    >
      {!isInZone && <AppText>{t('ends.here.offer')}</AppText>}
    </Dialog>
  );
};

export default BatteryNote;
