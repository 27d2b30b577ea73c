import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Banner from '../../../components/Banner.js';
import { useAnnouncement } from '../../../components/use-announcement.js';
import { useColors } from '../../../context/ThemeContext.js';
import { isUnanswered } from '../../../rules/receipts.js';
import FooterNotes from '../FooterNotes.js';
import { useUploadError } from '../use-upload-error.js';

export const describeFailedBatch = (t, failures) =>
  t(failures.some(isUnanswered) ? 'upload.unconfirmed' : 'traces.select.failed', {
    count: failures.length,
  });

/** Names the traces of a batch that did not go, each with its reason. */
const FailureReport = ({ failures, onDismiss }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const describeFailure = useUploadError();
  const title = describeFailedBatch(t, failures);
  useAnnouncement(title);
  return (
    <FooterNotes>
      <Banner tone="error" title={title} onDismiss={onDismiss}>
        {failures.map((trace) => (
          <AppText key={trace.id} variant="secondary" color={colors.text}>
            {`${trace.name}: ${describeFailure(trace)}`}
          </AppText>
        ))}
      </Banner>
    </FooterNotes>
  );
};

export default FailureReport;
