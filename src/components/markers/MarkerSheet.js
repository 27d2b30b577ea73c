import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useServices, useToast } from '../../context/ServicesContext.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import Sheet from '../Sheet.js';
import { useBusyAction } from '../use-busy-action.js';
import MarkerDetails from './MarkerDetails.js';
import MarkerRow from './MarkerRow.js';
import PlaceChoices from './PlaceChoices.js';
import PresetSearch from './PresetSearch.js';
import { usePresetChoices } from './use-preset-choices.js';

/**
 * Edits one of `candidates`, asking which if there are several, or offers a marker or a zone at
 * `place`. Changes save as they are made. `startsWith` is note or search, to open with that field
 * in focus. Each question is a page of the one sheet, since iOS cannot swap two modals at once.
 */
const MarkerSheet = ({ traceId, candidates = [], place, startsWith, onClose }) => {
  const { t } = useTranslation();
  const { markers } = useServices();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const choices = usePresetChoices();
  const [marker, setMarker] = useState(candidates.length === 1 ? candidates[0] : null);
  const [page, setPage] = useState(startsWith === 'search' ? 'presets' : 'details');
  const showDetails = () => setPage('details');

  const save = (changes) => {
    const changed = { ...marker, ...changes };
    setMarker(changed);
    const { preset, value, ownPreset, houseNumber, note } = changed;
    return markers.update(traceId, marker.id, { preset, value, ownPreset, houseNumber, note });
  };

  // Saving once more keeps the sheet, and what was typed, on show if an earlier save failed.
  const [handleLeave, isLeaving] = useBusyAction(async (...route) => {
    await save({});
    onClose();
    if (route.length > 0) navigation.navigate(...route);
  });

  const [handleDelete, isDeleting] = useBusyAction(async () => {
    await markers.remove(traceId, marker.id);
    onClose();
  });

  if (!marker) {
    return (
      <Sheet visible title={place ? t('markers.here.title') : t('markers.which')} onClose={onClose}>
        {place && (
          <PlaceChoices traceId={traceId} place={place} onMarker={setMarker} onClose={onClose} />
        )}
        {candidates.map((candidate) => (
          <MarkerRow key={candidate.id} marker={candidate} onPress={() => setMarker(candidate)} />
        ))}
      </Sheet>
    );
  }

  const pages = {
    details: {
      title:
        marker.timeMs === null
          ? t('markers.kinds.plain')
          : t('markers.titleWithTime', { time: format.time(marker.timeMs) }),
      children: (
        <>
          <MarkerDetails
            marker={marker}
            focusesNote={startsWith === 'note'}
            onChange={(changes) => save(changes).catch(toast.showError)}
            onPickPreset={() => setPage('presets')}
          />
          <ButtonRow>
            <Button
              variant="dangerOutline"
              label={t('common.delete')}
              onPress={() => setPage('remove')}
            />
            <Button
              variant="secondary"
              icon="move"
              label={t('markers.move.action')}
              onPress={() => handleLeave('MoveMarker', { traceId, marker })}
            />
          </ButtonRow>
        </>
      ),
      footer: <Button label={t('common.done')} isBusy={isLeaving} onPress={handleLeave} />,
    },
    presets: {
      title: t('markers.choosePreset'),
      children: (
        <PresetSearch
          choices={choices}
          focusesSearch={startsWith === 'search'}
          save={save}
          onDone={startsWith === 'search' ? onClose : showDetails}
        />
      ),
      footer: (
        <Button
          variant="secondary"
          label={t('markers.own.title')}
          onPress={() => handleLeave('OwnPresets')}
        />
      ),
    },
    remove: {
      title: t('markers.remove.title'),
      children: <AppText>{t('markers.remove.message')}</AppText>,
      footer: (
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={showDetails} />
          <Button
            variant="danger"
            label={t('markers.remove.confirm')}
            isBusy={isDeleting}
            onPress={handleDelete}
          />
        </ButtonRow>
      ),
    },
  };

  return <Sheet visible onClose={onClose} {...pages[page]} />;
};

export default MarkerSheet;
