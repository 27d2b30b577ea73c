import { useTranslation } from 'react-i18next';
import SwitchRow from '../../../components/SwitchRow.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useServices } from '../../../context/ServicesContext.js';
import { isUnsent } from '../../../rules/receipts.js';
import { KEEP_ON_PHONE } from '../../../rules/upload-holds.js';

const KeepOnPhoneSwitch = ({ trace }) => {
  const { t } = useTranslation();
  const { library } = useServices();
  const [handleChange] = useBusyAction((isOn) =>
    library.setHold([trace], isOn ? KEEP_ON_PHONE : null),
  );
  if (!isUnsent(trace) || trace.uploadHold?.reason === 'alreadyOnline') return null;
  return (
    <SwitchRow
      isPlain={false}
      icon="lock-closed-outline"
      label={t('library.hold.keep')}
      hint={t('library.hold.keepHint')}
      value={trace.uploadHold !== null}
      onChange={handleChange}
    />
  );
};

export default KeepOnPhoneSwitch;
