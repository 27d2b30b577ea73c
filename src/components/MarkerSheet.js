import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useServices, useToast } from '../context/ServicesContext.js';
import { MARKER_PRESETS } from '../rules/markers.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import Chip from './Chip.js';
import Sheet from './Sheet.js';
import TextField from './TextField.js';
import { useBusyAction } from './use-busy-action.js';
import Wrap from './Wrap.js';

const MarkerFields = ({ details, onChange, onSubmit }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('markers.note')}
        hint={t('markers.noteHint')}
        value={details.note}
        returnKeyType="done"
        onChangeText={(note) => onChange({ note })}
        onSubmitEditing={onSubmit}
      />
      <Wrap role="radiogroup" aria-label={t('markers.kind')}>
        {MARKER_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`markers.presets.${preset}`)}
            isSelected={preset === details.preset}
            onPress={() => onChange({ preset: preset === details.preset ? null : preset })}
            style={styles.preset}
          />
        ))}
      </Wrap>
    </>
  );
};

const MarkerEditor = ({ traceId, marker, onClose }) => {
  const { t } = useTranslation();
  const { markers } = useServices();
  const format = useFormat();
  const toast = useToast();
  const [details, setDetails] = useState({ preset: marker.preset, note: marker.note });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const handleChange = (patch) => {
    const next = { ...details, ...patch };
    setDetails(next);
    markers.update(traceId, marker.id, next).catch(toast.showError);
  };

  // Saving once more keeps the sheet, and what was typed, on show if an earlier save failed.
  const [handleDone, isSaving] = useBusyAction(async () => {
    await markers.update(traceId, marker.id, details);
    onClose();
  });

  const [handleDelete, isDeleting] = useBusyAction(async () => {
    await markers.remove(traceId, marker.id);
    onClose();
  });

  const editTitle =
    marker.timeMs === null
      ? t('markers.title')
      : t('markers.titleWithTime', { time: format.time(marker.timeMs) });
  const buttons = isConfirmingDelete ? (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => setIsConfirmingDelete(false)}
      />
      <Button
        variant="danger"
        label={t('markers.remove.confirm')}
        isBusy={isDeleting}
        onPress={handleDelete}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button
        variant="dangerOutline"
        label={t('common.delete')}
        onPress={() => setIsConfirmingDelete(true)}
      />
      <Button label={t('common.done')} isBusy={isSaving} onPress={handleDone} />
    </ButtonRow>
  );

  return (
    <Sheet
      visible
      title={isConfirmingDelete ? t('markers.remove.title') : editTitle}
      footer={buttons}
      onClose={onClose}
    >
      {isConfirmingDelete ? (
        <AppText>{t('markers.remove.message')}</AppText>
      ) : (
        <MarkerFields details={details} onChange={handleChange} onSubmit={handleDone} />
      )}
    </Sheet>
  );
};

/**
 * Edits or deletes a marker; open while `marker` is set. Changes save as they are made. It asks
 * about deleting in the same sheet, since iOS cannot close two stacked modals at once.
 */
const MarkerSheet = ({ traceId, marker, onClose }) =>
  marker ? (
    <MarkerEditor key={marker.id} traceId={traceId} marker={marker} onClose={onClose} />
  ) : null;

const styles = StyleSheet.create({
  preset: { flexGrow: 1 },
});

export default MarkerSheet;
