import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import { isUnanswered } from '../../../rules/receipts.js';
import { useUploadError } from '../use-upload-error.js';

const UploadFailure = ({ trace }) => {
  const { t } = useTranslation();
  const reason = useUploadError()(trace);
  return isUnanswered(trace) ? (
    <Banner tone="warning" title={t('upload.unanswered')} message={reason} />
  ) : (
    <Banner tone="error" message={reason} />
  );
};

export default UploadFailure;
