import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useMarkersLostByStop } from '../../components/markers/use-markers-lost-by-stop.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useFinishRecording } from '../../components/use-finish-recording.js';
import { useServices } from '../../context/ServicesContext.js';

/** Asks whether to stop the recording, and does it. */
const StopDialog = ({ visible, onSaved, onClose }) => {
  const { t } = useTranslation();
  const { recorder, editorExport } = useServices();
  const finishRecording = useFinishRecording(onSaved);
  const lostCount = useMarkersLostByStop();
  const [handleStop, isStopping] = useBusyAction(() => finishRecording().finally(onClose));
  const [handleExport, isExporting] = useBusyAction(() =>
    editorExport.share(recorder.state.getState().trace),
  );

  const warning = lostCount > 0 && {
    icon: 'warning-outline',
    title: t('markers.tooShort.title'),
    message: t('markers.tooShort.message', { count: lostCount }),
    children: <AppText variant="secondary">{t('markers.tooShort.exportHint')}</AppText>,
    footer: (
      <>
        <Button label={t('markers.tooShort.keep')} disabled={isStopping} onPress={onClose} />
        <Button
          variant="secondary"
          label={t('markers.tooShort.export')}
          disabled={isStopping}
          isBusy={isExporting}
          onPress={handleExport}
        />
        <Button
          variant="dangerOutline"
          label={t('markers.tooShort.discard')}
          disabled={isExporting}
          isBusy={isStopping}
          onPress={handleStop}
        />
      </>
    ),
  };

  return (
    <ConfirmDialog
      visible={visible}
      title={t('map.stop.title')}
      message={t('map.stop.message')}
      confirmLabel={t('map.stop.confirm')}
      isBusy={isStopping}
      onConfirm={handleStop}
      onClose={onClose}
      {...warning}
    />
  );
};

export default StopDialog;
