import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import Sheet from '../../../components/Sheet.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useFormat, useServices } from '../../../context/ServicesContext.js';
import { MAX_VOICE_NOTE_S } from '../../../rules/survey/attachments.js';
import { durationOfS, loudnessOf, writeWav } from '../../../rules/survey/wav.js';
import LevelMeter, { LEVEL_COUNT } from './LevelMeter.js';

/** Anything shorter is a double tap, not a word. */
const MIN_VOICE_NOTE_S = 0.5;

/**
 * Records from the moment it opens. Only Discard throws the note away: closing the sheet, leaving
 * the app and reaching the limit all save it, and after a failed save it waits for another try.
 */
const VoiceSheet = ({ save, onClose }) => {
  const { t } = useTranslation();
  const { microphone, appState } = useServices().adapters;
  const format = useFormat();
  const buffers = useRef([]);
  const [{ durationS, levels }, setHeard] = useState({ durationS: 0, levels: [] });
  const [status, setStatus] = useState('listening');
  const isLongEnough = durationS >= MIN_VOICE_NOTE_S;

  const handleBuffer = (buffer) => {
    buffers.current.push(buffer);
    setHeard((before) => ({
      durationS: before.durationS + durationOfS(buffer),
      levels: [...before.levels, loudnessOf(buffer)].slice(-LEVEL_COUNT),
    }));
    if (durationS >= MAX_VOICE_NOTE_S) handleFinish();
  };

  const [handleSave, isSaving] = useBusyAction(async () => {
    setStatus('stopped');
    await save(writeWav(buffers.current));
  });
  const handleFinish = () => (isLongEnough ? handleSave() : onClose());

  const handleLeaveApp = useEffectEvent(handleFinish);
  useEffect(
    () => appState.subscribe((isForeground) => isForeground || handleLeaveApp()),
    [appState],
  );

  return (
    <Sheet
      visible
      title={t('markers.kinds.audio')}
      onClose={handleFinish}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.discard.confirm')}
            disabled={isSaving}
            onPress={onClose}
          />
          <Button
            icon="checkmark"
            label={t('markers.voice.save')}
            disabled={!isLongEnough}
            isBusy={isSaving}
            onPress={handleSave}
            style={styles.save}
          />
        </>
      }
    >
      {status === 'listening' && (
        <microphone.Listener onBuffer={handleBuffer} onError={() => setStatus('failed')} />
      )}
      {status === 'failed' ? (
        <Banner tone="error" message={t('markers.errors.microphoneFailed')} />
      ) : (
        <>
          <LevelMeter levels={levels} />
          <AppText variant="figure" isCentered>
            {format.duration(durationS)}
            <AppText variant="secondary">{` / ${format.duration(MAX_VOICE_NOTE_S)}`}</AppText>
          </AppText>
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  save: { minHeight: 64 },
});

export default VoiceSheet;
