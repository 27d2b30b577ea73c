import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useServices } from '../../../context/ServicesContext.js';
import FooterNotes from '../FooterNotes.js';

/** Stands in the place of Upload while a trace is held back, and lets the user overrule that. */
const UploadHold = ({ trace }) => {
  const { t } = useTranslation();
  const { library } = useServices();
  const { reason, remoteId, fileName } = trace.uploadHold;
  const [handleLift, isBusy] = useBusyAction(() => library.setHold([trace], null));

  return (
    <>
      <FooterNotes>
        <Banner
          icon={reason === 'alreadyOnline' ? 'cloud-done-outline' : 'lock-closed-outline'}
          message={t(`library.hold.why.${reason}`, { id: remoteId, fileName })}
        />
      </FooterNotes>
      <Button
        variant="secondary"
        label={t('library.hold.lift')}
        isBusy={isBusy}
        onPress={handleLift}
      />
    </>
  );
};

export default UploadHold;
