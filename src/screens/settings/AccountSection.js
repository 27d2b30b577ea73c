import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useMarkersLostByStop } from '../../components/markers/use-markers-lost-by-stop.js';
import Row from '../../components/Row.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useFinishRecording } from '../../components/use-finish-recording.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import Section from './Section.js';
import SyncNotices from './SyncNotices.js';
import SyncStatus from './SyncStatus.js';

const AccountSection = () => {
  const { t } = useTranslation();
  const { auth, sync } = useServices();
  const finishRecording = useFinishRecording();
  const onlyPauses = useMarkersLostByStop() > 0;
  const displayName = useAppStore('auth', ({ account }) => account?.displayName);
  const isRecording = useAppStore('recorder', ({ status }) => status !== 'idle');
  const [question, setQuestion] = useState(null);
  const handleClose = () => setQuestion(null);

  const [handleSignOut, isSigningOut] = useBusyAction(async () => {
    if (isRecording) await finishRecording({ sparesMarkers: true });
    await auth.signOut();
  });

  const [handleErase, isErasing] = useBusyAction(() =>
    sync.deleteServerData().finally(handleClose),
  );

  const recordingWarning = isRecording && (
    <Banner
      tone="warning"
      message={
        onlyPauses ? t('settings.account.pausesRecording') : t('settings.account.endsRecording')
      }
    />
  );

  return (
    <Section title={t('settings.account.title')}>
      <Row isPlain icon="person-outline" title={displayName} detail={t('settings.account.kind')} />
      <SyncStatus />
      <SyncNotices />
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => setQuestion('signOut')}
      />
      <Button
        variant="dangerOutline"
        label={t('settings.erase.action')}
        onPress={() => setQuestion('erase')}
      />
      <ConfirmDialog
        visible={question === 'signOut'}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        isBusy={isSigningOut}
        onConfirm={handleSignOut}
        onClose={handleClose}
      >
        {recordingWarning}
      </ConfirmDialog>
      <ConfirmDialog
        visible={question === 'erase'}
        title={t('settings.erase.title')}
        message={t('settings.erase.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={isErasing}
        onConfirm={handleErase}
        onClose={handleClose}
      >
        <Banner message={t('settings.erase.kept')} />
        {recordingWarning}
      </ConfirmDialog>
    </Section>
  );
};

export default AccountSection;
