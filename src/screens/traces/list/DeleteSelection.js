import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ConfirmDialog from '../../../components/ConfirmDialog.js';
import IconButton from '../../../components/IconButton.js';
import ProgressBar from '../../../components/ProgressBar.js';
import { useServices, useToast } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';
import { mayBeOnline } from '../../../rules/receipts.js';
import { useFileJob } from '../../files/use-file-job.js';

const DeleteSelection = ({ traces, onDeleted }) => {
  const { t } = useTranslation();
  const { library } = useServices();
  const colors = useColors();
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  const count = traces.length;
  const onlineCount = traces.filter(mayBeOnline).length;
  const onlyHereCount = traces.filter(({ remoteStatus }) => remoteStatus !== 'published').length;

  const job = useFileJob((pacing) =>
    library
      .removeEach(traces, pacing)
      .then((removedCount) => toast.show(t('library.remove.done', { count: removedCount })))
      .catch(toast.showError)
      .finally(onDeleted),
  );
  const isRunning = job.status === 'running';
  const stopButton = (
    <Button variant="secondary" label={t('library.remove.stop')} onPress={job.close} />
  );

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        color={colors.error}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isDestructive
        visible={isAsking}
        isBusy={isRunning}
        title={t('library.remove.title', { count })}
        message={t('library.remove.message', { count })}
        confirmLabel={t('common.delete')}
        onConfirm={job.start}
        onClose={() => setIsAsking(false)}
        {...(isRunning && { footer: stopButton })}
      >
        {onlyHereCount > 0 && (
          <AppText color={colors.warning}>
            {t('library.remove.onlyHere', { count: onlyHereCount })}
          </AppText>
        )}
        <AppText color={colors.textSecondary}>
          {onlineCount > 0 && `${t('library.remove.online', { count: onlineCount })} `}
          {t('traces.remove.anyCopy')}
        </AppText>
        {isRunning && <ProgressBar label={t('library.remove.running')} fraction={job.fraction} />}
      </ConfirmDialog>
    </>
  );
};

export default DeleteSelection;
