import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useServices } from '../../../context/ServicesContext.js';

/** Stands in the place of Upload while a trace is held back. */
const AllowUploadButton = ({ trace }) => {
  const { t } = useTranslation();
  const { library } = useServices();
  const [handleLift, isBusy] = useBusyAction(() => library.setHold([trace], null));
  return (
    <Button
      variant="secondary"
      label={t('library.hold.lift')}
      isBusy={isBusy}
      onPress={handleLift}
    />
  );
};

export default AllowUploadButton;
