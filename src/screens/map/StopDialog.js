import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useFinishRecording } from '../../components/use-finish-recording.js';

/** Asks whether to stop the recording, and does it. */
const StopDialog = ({ visible, onSaved, onClose }) => {
  const { t } = useTranslation();
  const finishRecording = useFinishRecording(onSaved);
  const [handleStop, isStopping] = useBusyAction(() => finishRecording().finally(onClose));
  return (
    <ConfirmDialog
      visible={visible}
      title={t('map.stop.title')}
      message={t('map.stop.message')}
      confirmLabel={t('map.stop.confirm')}
      isBusy={isStopping}
      onConfirm={handleStop}
      onClose={onClose}
    />
  );
};

export default StopDialog;
