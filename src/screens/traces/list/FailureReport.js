import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Banner from '../../../components/Banner.js';
import { useAnnouncement } from '../../../components/use-announcement.js';
import { useColors } from '../../../context/ThemeContext.js';
import FooterNotes from '../FooterNotes.js';

/** Names the traces of a batch that did not go, each with its reason. */
const FailureReport = ({ failures, onDismiss }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const title = t('traces.select.failed', { count: failures.length });
  useAnnouncement(title);
  return (
    <FooterNotes>
      <Banner tone="error" title={title} onDismiss={onDismiss}>
        {failures.map(({ trace, reason }) => (
          <AppText key={trace.id} variant="secondary" color={colors.text}>
            {`${trace.name}: ${reason}`}
          </AppText>
        ))}
      </Banner>
    </FooterNotes>
  );
};

export default FailureReport;
