import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../rules/gpx/limits.js';
import { markerIcon, markerTags, presetName } from '../../rules/survey/describe-marker.js';
import { MAX_HOUSE_NUMBER_LENGTH } from '../../rules/survey/house-numbers.js';
import { NO_PRESET } from '../../rules/survey/preset-choices.js';
import { writeTags } from '../../rules/survey/tags.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import TextField from '../TextField.js';
import MarkerIcon from './MarkerIcon.js';
import MarkerPhoto from './MarkerPhoto.js';
import PlayButton from './PlayButton.js';

const MarkerDetails = ({ marker, focusesNote, onChange, onPickPreset }) => {
  const { t } = useTranslation();
  const name = presetName(t, marker);
  return (
    <>
      {marker.photo && <MarkerPhoto name={marker.photo} />}
      {marker.audio && <PlayButton name={marker.audio} />}
      {name ? (
        <Row
          leading={<MarkerIcon name={markerIcon(marker)} />}
          title={name}
          detail={writeTags(markerTags({ ...marker, houseNumber: null }))}
          onPress={onPickPreset}
          action={
            <IconButton
              icon="close"
              label={t('markers.clearPreset')}
              onPress={() => onChange(NO_PRESET)}
            />
          }
        />
      ) : (
        <Row icon="grid-outline" title={t('markers.choosePreset')} onPress={onPickPreset} />
      )}
      <TextField
        multiline
        autoFocus={focusesNote}
        label={t('markers.note')}
        hint={t('markers.noteHint')}
        value={marker.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(note) => onChange({ note })}
      />
      <TextField
        label={t('markers.houseNumber')}
        value={marker.houseNumber ?? ''}
        maxLength={MAX_HOUSE_NUMBER_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(houseNumber) => onChange({ houseNumber })}
      />
    </>
  );
};

export default MarkerDetails;
