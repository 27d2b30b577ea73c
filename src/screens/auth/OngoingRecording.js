import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useFormat } from '../../context/ServicesContext.js';
import { useFinishRecording } from './use-finish-recording.js';

/** The trace that was under way when the session ended. Recording needs no token. */
const OngoingRecording = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, trace } = useAppStore('recorder');
  const [isAsking, setIsAsking] = useState(false);
  const [handleStop, isStopping] = useBusyAction(useFinishRecording());

  if (!trace) return null;
  return (
    <Card band={t(`map.status.${status}`)}>
      <AppText variant="title" isCentered>
        {t('auth.recording.figures', {
          count: trace.pointCount,
          points: format.count(trace.pointCount),
          distance: format.distance(trace.distanceM),
        })}
      </AppText>
      <Button
        variant="dangerOutline"
        icon="stop"
        label={t('map.controls.stop')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={t('map.stop.title')}
        message={t('map.stop.message')}
        confirmLabel={t('map.stop.confirm')}
        isBusy={isStopping}
        onConfirm={handleStop}
        onClose={() => setIsAsking(false)}
      />
    </Card>
  );
};

export default OngoingRecording;
