import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import { useColors } from '../../../context/ThemeContext.js';
import { isUnanswered } from '../../../rules/receipts.js';

/** For the Delete dialog: whether another copy of the trace will be left, and where. */
const OnlineCopyNote = ({ trace }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const copy = isUnanswered(trace) ? 'unanswered' : trace.remoteStatus;
  return (
    <AppText color={copy ? colors.warning : colors.textSecondary}>
      {copy && `${t(`upload.onDelete.${copy}`, { id: trace.remoteId })} `}
      {t('traces.remove.anyCopy')}
    </AppText>
  );
};

export default OnlineCopyNote;
