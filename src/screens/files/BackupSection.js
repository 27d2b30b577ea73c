import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import ProgressBar from '../../components/ProgressBar.js';
import { useAnnouncement } from '../../components/use-announcement.js';
import { useAppStore, useFormat, useServices, useToast } from '../../context/ServicesContext.js';
import { describeError } from '../../rules/app-error.js';
import ImportDialog from './ImportDialog.js';
import { useFileJob } from './use-file-job.js';
import { useImportJob } from './use-import-job.js';

const Outcome = ({ job: { result, error, close } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const message = result
    ? t('files.backup.done', { count: result.traceCount })
    : describeError(t, error);
  const leftOut = result?.unreadableTraces ?? [];
  const title = leftOut.length > 0 ? t('files.backup.leftOut', { count: leftOut.length }) : null;
  useAnnouncement(title ?? message);
  if (!title)
    return <Banner tone={result ? 'success' : 'error'} message={message} onDismiss={close} />;
  const names = leftOut.map(({ name, startedAt }) => `${name} (${format.dateTime(startedAt)})`);
  return (
    <Banner
      tone="warning"
      title={title}
      message={[...names, '', message].join('\n')}
      onDismiss={close}
    />
  );
};

const BackupSection = () => {
  const { t } = useTranslation();
  const { backup, importer } = useServices();
  const isRecording = useAppStore('recorder', ({ status }) => status !== 'idle');
  const toast = useToast();
  const exporting = useFileJob(backup.exportAll, {
    onLeft: (result) => result ?? toast.show(t('files.backup.left')),
  });
  const restoring = useImportJob(importer.pickAndImport);
  const [isWarning, setIsWarning] = useState(false);

  const handleExport = () => {
    setIsWarning(false);
    exporting.start();
  };

  const handleRestore = () => {
    exporting.close();
    restoring.start();
  };

  return (
    <Card title={t('files.backup.title')}>
      <AppText variant="secondary">{t('files.backup.purpose')}</AppText>
      {exporting.status === 'running' ? (
        <>
          <ProgressBar label={t('files.backup.writing')} fraction={exporting.fraction} />
          <Button variant="secondary" label={t('common.cancel')} onPress={exporting.close} />
        </>
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('files.backup.exportAll')}
            onPress={() => setIsWarning(true)}
          />
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('files.backup.restore')}
            isBusy={restoring.status === 'running'}
            onPress={handleRestore}
          />
        </ButtonRow>
      )}
      {(exporting.result || exporting.error) && <Outcome job={exporting} />}
      {exporting.wasCancelled && (
        <Banner message={t('files.backup.cancelled')} onDismiss={exporting.close} />
      )}
      <ConfirmDialog
        visible={isWarning}
        icon="lock-closed-outline"
        title={t('files.backup.warning.title')}
        message={t('files.backup.warning.message')}
        confirmLabel={t('files.backup.warning.confirm')}
        onConfirm={handleExport}
        onClose={() => setIsWarning(false)}
      >
        {isRecording && <Banner message={t('files.backup.recording')} />}
      </ConfirmDialog>
      <ImportDialog job={restoring} />
    </Card>
  );
};

export default BackupSection;
