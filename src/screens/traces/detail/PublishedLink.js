import { useTranslation } from 'react-i18next';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import { useOpenUrl } from '../../../components/use-open-url.js';
import { iconSizes } from '../../../config/theme.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';
import { uploadStatusOf } from '../../../rules/receipts.js';

/** Leads to the trace's page once all has gone well. Until then a notice says how things stand. */
const PublishedLink = ({ trace }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { onlineTraces } = useServices();
  const openUrl = useOpenUrl();
  if (trace.remoteStatus !== 'published' || uploadStatusOf(trace) === 'earlierVersion') return null;
  return (
    <Row
      isPlain
      role="link"
      leading={<Icon name="checkmark-circle" size={iconSizes.bar} color={colors.success} />}
      title={t('traces.remote.titles.published', { id: trace.remoteId })}
      detail={t('traces.remote.messages.published')}
      onPress={() => openUrl(onlineTraces.pageUrl(trace))}
    />
  );
};

export default PublishedLink;
