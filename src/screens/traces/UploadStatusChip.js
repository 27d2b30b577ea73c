import { useTranslation } from 'react-i18next';
import StatusChip from '../../components/StatusChip.js';
import { uploadStatusOf } from '../../rules/receipts.js';

const LOOKS = {
  local: { tone: 'waiting', icon: 'phone-portrait-outline' },
  uploading: { tone: 'info', icon: 'cloud-upload-outline' },
  uploaded: { tone: 'success', icon: 'cloud-done-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  unanswered: { tone: 'warning', icon: 'help-circle-outline' },
  earlierVersion: { tone: 'warning', icon: 'cloud-done-outline' },
  gone: { tone: 'warning', icon: 'cloud-offline-outline' },
  alreadyOnline: { tone: 'success', icon: 'cloud-done-outline' },
  keepOnPhone: { tone: 'neutral', icon: 'lock-closed-outline' },
};

const UploadStatusChip = ({ trace }) => {
  const { t } = useTranslation();
  const status = uploadStatusOf(trace);
  return <StatusChip label={t(`traces.status.${status}`)} {...LOOKS[status]} />;
};

export default UploadStatusChip;
