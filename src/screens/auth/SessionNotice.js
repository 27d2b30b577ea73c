import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import { useAppStore } from '../../context/ServicesContext.js';

// With no session left, the server cannot be asked any more.
const ERASURE_MESSAGES = {
  notDone: 'sync.erasure.notDone',
  unknown: 'sync.erasure.unknownForGood',
};

/** Why the user is back at Sign-in, unless they simply signed out. */
const SessionNotice = () => {
  const { t } = useTranslation();
  const { ownerId, erasure } = useAppStore('auth');

  if (erasure === 'done') return <Banner tone="success" message={t('sync.erasure.done')} />;
  if (ownerId === null) return null;
  return (
    <Banner
      tone="warning"
      title={t('auth.ended.title')}
      message={t(ERASURE_MESSAGES[erasure] ?? 'auth.ended.message')}
    />
  );
};

export default SessionNotice;
