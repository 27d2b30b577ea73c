import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import { useOpenUrl } from '../../../components/use-open-url.js';
import { iconSizes } from '../../../config/theme.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';
import { uploadStatusOf } from '../../../rules/receipts.js';
import FooterNotes from '../FooterNotes.js';

const TONES = { processing: 'waiting', gone: 'warning' };

/** What has become of an uploaded trace. */
const RemoteStatus = ({ trace }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { onlineTraces } = useServices();
  const openUrl = useOpenUrl();
  const status = trace.remoteStatus ?? 'processing';
  const handleOpen = () => openUrl(onlineTraces.pageUrl(trace));

  if (uploadStatusOf(trace) === 'earlierVersion') {
    return (
      <FooterNotes>
        <Banner
          tone="warning"
          title={t('upload.earlierVersion.title', { id: trace.remoteId })}
          message={t('upload.earlierVersion.message')}
          actionLabel={t('upload.earlierVersion.remove')}
          onAction={handleOpen}
        />
      </FooterNotes>
    );
  }

  const title = t(`traces.remote.titles.${status}`, { id: trace.remoteId });
  const message = t(`traces.remote.messages.${status}`);
  return (
    <FooterNotes>
      {status === 'published' ? (
        <Row
          isPlain
          role="link"
          leading={<Icon name="checkmark-circle" size={iconSizes.bar} color={colors.success} />}
          title={title}
          detail={message}
          onPress={handleOpen}
        />
      ) : (
        <Banner tone={TONES[status]} title={title} message={message} />
      )}
    </FooterNotes>
  );
};

export default RemoteStatus;
