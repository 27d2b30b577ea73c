import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip.js';
import IconButton from '../../../components/IconButton.js';
import TextField from '../../../components/TextField.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import Wrap from '../../../components/Wrap.js';
import { space } from '../../../config/theme.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';

const SelectChip = ({ query, selection }) => {
  const { t } = useTranslation();
  const { library } = useServices();
  const [handleSelectAll, isBusy] = useBusyAction(async () =>
    selection.addAll(await library.listAll(query), query),
  );

  if (!selection.isActive) {
    return (
      <Chip
        icon="checkbox-outline"
        label={t('traces.select.action')}
        accessibilityHint={t('traces.select.hint')}
        onPress={selection.begin}
      />
    );
  }
  return selection.holdsAllOf === query ? (
    <Chip icon="square-outline" label={t('library.selectNone')} onPress={selection.begin} />
  ) : (
    <Chip
      icon="checkmark-done-outline"
      label={t('library.selectAll')}
      disabled={isBusy}
      onPress={handleSelectAll}
    />
  );
};

const ListControls = ({ query, selection, onQueryChange }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const change = (patch) => onQueryChange({ ...query, ...patch });

  return (
    <View style={styles.controls}>
      <TextField
        isLabelHidden
        role="searchbox"
        icon="search-outline"
        label={t('traces.list.search')}
        placeholder={t('traces.list.searchPlaceholder')}
        value={query.search}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={(search) => change({ search })}
        trailing={
          query.search !== '' && (
            <IconButton
              icon="close-circle"
              label={t('traces.list.clearSearch')}
              color={colors.textSecondary}
              onPress={() => change({ search: '' })}
            />
          )
        }
      />
      <Wrap style={styles.chips}>
        <Chip
          icon="funnel-outline"
          label={t('traces.status.local')}
          isSelected={query.onlyNotUploaded}
          onPress={() => change({ onlyNotUploaded: !query.onlyNotUploaded })}
        />
        <SelectChip query={query} selection={selection} />
      </Wrap>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { gap: space.sm, marginBottom: space.xs },
  chips: { justifyContent: 'space-between' },
});

export default ListControls;
