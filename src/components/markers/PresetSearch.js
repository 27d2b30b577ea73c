import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { presetName } from '../../rules/survey/describe-marker.js';
import { searchChoices } from '../../rules/survey/preset-choices.js';
import AppText from '../AppText.js';
import TextField from '../TextField.js';
import TileGrid from './TileGrid.js';
import { usePresetPicker } from './use-preset-picker.js';

const PresetSearch = ({ choices: firstChoices, focusesSearch, save, onDone }) => {
  const { t } = useTranslation();
  // A pick makes its preset the most recent, which must not move the tiles under the thumb.
  const [choices] = useState(firstChoices);
  const [query, setQuery] = useState('');
  const { asking, tiles } = usePresetPicker({
    choices: searchChoices(t, choices, query),
    save,
    onDone,
  });
  return (
    <>
      {asking ? (
        <AppText variant="strong">{presetName(t, asking)}</AppText>
      ) : (
        <TextField
          isLabelHidden
          autoFocus={focusesSearch}
          autoCapitalize="none"
          autoCorrect={false}
          icon="search"
          label={t('markers.search')}
          placeholder={t('markers.searchHint')}
          value={query}
          returnKeyType="search"
          onChangeText={setQuery}
        />
      )}
      {tiles.length > 0 ? (
        <TileGrid tiles={tiles} />
      ) : (
        <AppText variant="secondary">{t('markers.noMatch')}</AppText>
      )}
    </>
  );
};

export default PresetSearch;
