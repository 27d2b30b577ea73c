import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import Dialog from './Dialog.js';
import TextLink from './TextLink.js';
import { useOpenUrl } from './use-open-url.js';

/**
 * What the app does with location. Google Play requires this, and a choice, before the system's
 * question about the background. Without `onContinue` it is only for reading.
 */
const LocationDisclosure = ({ visible, onContinue, onClose }) => {
  const { t } = useTranslation();
  const { config } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Dialog
      visible={visible}
      icon="location-outline"
      title={t('recorder.disclosure.title')}
      message={t('recorder.disclosure.use')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(onContinue ? 'recorder.disclosure.decline' : 'common.close')}
            onPress={onClose}
          />
          {onContinue && <Button label={t('recorder.disclosure.accept')} onPress={onContinue} />}
        </ButtonRow>
      }
    >
      <AppText>{t('recorder.disclosure.limits')}</AppText>
      <TextLink
        role="link"
        label={t('recorder.disclosure.policy')}
        onPress={() => openUrl(config.privacyPolicyUrl)}
      />
    </Dialog>
  );
};

export default LocationDisclosure;
