import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import ProgressBar from '../../components/ProgressBar.js';
import { useAnnouncement } from '../../components/use-announcement.js';
import { describeError } from '../../rules/app-error.js';
import ImportReport from './ImportReport.js';

const describeAdded = (t, traces) => {
  const count = traces.reduce((sum, trace) => sum + trace.storedPointCount, 0);
  return traces.length === 1
    ? t('files.result.oneTrace', { name: traces[0].name, count })
    : t('files.result.severalTraces', { count });
};

const summarize = (
  t,
  { traces, completedCount, duplicateCount, updatedCount, keptCount, stoppedBy, unreadCount },
) =>
  [
    stoppedBy && describeError(t, stoppedBy),
    stoppedBy && traces.length > 1 && `${t('files.result.imported', { count: traces.length })}.`,
    traces.length > 0 && describeAdded(t, traces),
    completedCount > 0 && t('files.result.completed', { count: completedCount }),
    duplicateCount > 0 && t('files.result.duplicates', { count: duplicateCount }),
    updatedCount > 0 && t('upload.restored.updated', { count: updatedCount }),
    keptCount > 0 && t('upload.restored.kept', { count: keptCount }),
    unreadCount > 0 && t('files.result.unread', { count: unreadCount }),
  ]
    .filter(Boolean)
    .join(' ') || t('files.result.nothingAdded');

const stopped = (t) => ({ icon: 'stop-circle-outline', title: t('files.result.stopped') });
const failed = (t) => ({ icon: 'alert-circle-outline', title: t('files.result.failed') });

const headline = (t, { traces, completedCount, updatedCount, duplicateCount, stoppedBy }) => {
  const count = traces.length + completedCount + updatedCount;
  if (stoppedBy) return stopped(t);
  if (count > 0)
    return { icon: 'checkmark-circle-outline', title: t('files.result.imported', { count }) };
  return duplicateCount > 0
    ? { icon: 'copy-outline', title: t('files.result.nothingNew') }
    : failed(t);
};

const describeJob = (t, { result, error, wasCancelled }) => {
  if (result) return { ...headline(t, result), message: summarize(t, result) };
  if (wasCancelled) return { ...stopped(t), message: t('files.result.nothingAdded') };
  if (!error) return { icon: 'download-outline', title: t('files.result.importing') };
  return {
    ...failed(t),
    message: [error.fileName, describeError(t, error)].filter(Boolean).join('\n'),
  };
};

const OpenDialog = ({ job, onShowTraces }) => {
  const { t } = useTranslation();
  const words = describeJob(t, job);
  const isRunning = job.status === 'running';
  const canShowTraces = Boolean(onShowTraces && job.result);
  useAnnouncement(words.title);

  return (
    <Dialog
      visible
      {...words}
      // A stray tap beside the dialog must not throw away minutes of work.
      onClose={isRunning ? undefined : job.close}
      footer={
        <>
          {canShowTraces && <Button label={t('files.result.showTraces')} onPress={onShowTraces} />}
          <Button
            // A second tap on Cancel must not close the report of what was done.
            key={job.status}
            label={isRunning ? t('common.cancel') : t('common.close')}
            variant={isRunning || canShowTraces ? 'secondary' : 'primary'}
            onPress={job.close}
          />
        </>
      }
    >
      {isRunning && <ProgressBar label={t('files.result.reading')} fraction={job.fraction} />}
      {job.result && <ImportReport result={job.result} />}
    </Dialog>
  );
};

/** An import's progress, then what came of it. It stays away while the file picker is open. */
const ImportDialog = ({ job, onShowTraces }) => {
  const isPicking = job.status === 'running' && job.fraction === null;
  if (isPicking || (job.status === 'idle' && !job.wasCancelled)) return null;
  return <OpenDialog job={job} onShowTraces={onShowTraces} />;
};

export default ImportDialog;
