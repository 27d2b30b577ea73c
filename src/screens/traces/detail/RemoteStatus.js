import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import { useOpenUrl } from '../../../components/use-open-url.js';
import { iconSizes } from '../../../config/theme.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';
import FooterNotes from '../FooterNotes.js';

const TONES = { processing: 'waiting', gone: 'warning' };
const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 60_000;

/** Asks once, and then again, ever less often, for as long as OpenStreetMap is processing. */
const useStatusChecks = ({ id, remoteId, remoteStatus }) => {
  const { adapters, uploader, reportError } = useServices();

  useEffect(() => {
    let timer;
    let isWatching = true;
    const check = async (nextWaitMs) => {
      if (adapters.appState.isForeground()) {
        // Offline, the last known status is the best there is.
        await uploader.refreshRemoteStatus({ id, remoteId, remoteStatus }).catch(reportError);
      }
      if (!isWatching || remoteStatus !== 'processing') return;
      timer = setTimeout(() => check(Math.min(LONGEST_WAIT_MS, nextWaitMs * 1.5)), nextWaitMs);
    };
    check(FIRST_WAIT_MS);
    return () => {
      isWatching = false;
      clearTimeout(timer);
    };
  }, [adapters, uploader, reportError, id, remoteId, remoteStatus]);
};

/** What has become of an uploaded trace. */
const RemoteStatus = ({ trace }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { uploader } = useServices();
  const openUrl = useOpenUrl();
  const status = trace.remoteStatus ?? 'processing';
  useStatusChecks(trace);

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
          onPress={() => openUrl(uploader.remotePageUrl(trace))}
        />
      ) : (
        <Banner tone={TONES[status]} title={title} message={message} />
      )}
    </FooterNotes>
  );
};

export default RemoteStatus;
