import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import ProgressBar from '../../components/ProgressBar.js';
import { useAnnouncement } from '../../components/use-announcement.js';
import { describeError } from '../../rules/app-error.js';

const LISTED_FAILURES = 5;

const describeResult = (t, { traces, duplicateCount }) => {
  if (traces.length === 0) {
    return {
      icon: 'copy-outline',
      title: t('files.result.nothingNew'),
      message: t('files.result.duplicates', { count: duplicateCount }),
    };
  }
  const count = traces.reduce((sum, trace) => sum + trace.storedPointCount, 0);
  return {
    icon: 'checkmark-circle-outline',
    title: t('files.result.imported', { count: traces.length }),
    message:
      traces.length === 1
        ? t('files.result.oneTrace', { name: traces[0].name, count })
        : t('files.result.severalTraces', { count }),
  };
};

const describeJob = (t, { status, result, error }) => {
  if (status === 'done') return describeResult(t, result);
  if (status === 'running') return { icon: 'download-outline', title: t('files.result.importing') };
  return {
    icon: 'alert-circle-outline',
    title: t('files.result.failed'),
    message: describeError(t, error),
  };
};

const LeftOut = ({ traces, duplicateCount, untimedCount, inZoneCount, failures }) => {
  const { t } = useTranslation();
  const unlistedCount = failures.length - LISTED_FAILURES;
  return (
    <>
      {traces.length > 0 && duplicateCount > 0 && (
        <Banner
          icon="copy-outline"
          message={t('files.result.duplicates', { count: duplicateCount })}
        />
      )}
      {inZoneCount > 0 && (
        <Banner
          icon="shield-checkmark-outline"
          message={t('files.result.inZones', { count: inZoneCount })}
        />
      )}
      {untimedCount > 0 && (
        <Banner tone="warning" message={t('files.result.untimed', { count: untimedCount })} />
      )}
      {failures.slice(0, LISTED_FAILURES).map(({ name, error }, index) => (
        <Banner
          key={index}
          tone="error"
          title={t('files.result.fileFailed', { name })}
          message={describeError(t, error)}
        />
      ))}
      {unlistedCount > 0 && (
        <Banner tone="error" message={t('files.result.moreFailed', { count: unlistedCount })} />
      )}
    </>
  );
};

const OpenDialog = ({ job }) => {
  const { t } = useTranslation();
  const words = describeJob(t, job);
  const isRunning = job.status === 'running';
  useAnnouncement(words.title);

  return (
    <Dialog
      visible
      {...words}
      // A stray tap beside the dialog must not throw away minutes of work.
      onClose={isRunning ? undefined : job.close}
      footer={
        <Button
          label={isRunning ? t('common.cancel') : t('common.close')}
          variant={isRunning ? 'secondary' : 'primary'}
          onPress={job.close}
        />
      }
    >
      {isRunning && <ProgressBar label={t('files.result.reading')} fraction={job.fraction} />}
      {job.result && <LeftOut {...job.result} />}
    </Dialog>
  );
};

/** An import's progress, then what came of it. It stays away while the file picker is open. */
const ImportDialog = ({ job }) => {
  const isPicking = job.status === 'running' && job.fraction === null;
  return job.status === 'idle' || isPicking ? null : <OpenDialog job={job} />;
};

export default ImportDialog;
