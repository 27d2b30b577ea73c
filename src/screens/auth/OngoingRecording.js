import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { useAppStore, useFormat } from '../../context/ServicesContext.js';
import StopDialog from '../map/StopDialog.js';

/** The trace that was under way when the session ended. Recording needs no token. */
const OngoingRecording = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, trace } = useAppStore('recorder');
  const [isAsking, setIsAsking] = useState(false);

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
      <StopDialog visible={isAsking} onClose={() => setIsAsking(false)} />
    </Card>
  );
};

export default OngoingRecording;
