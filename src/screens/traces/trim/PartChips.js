import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip.js';
import IconButton from '../../../components/IconButton.js';
import { space } from '../../../config/theme.js';

/** Chooses what the sliders move: the ends, or one of the stretches that are left out. */
const PartChips = ({ draft }) => {
  const { t } = useTranslation();
  const hasStretches = draft.parts.length > 1;
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {hasStretches &&
          draft.parts.map((_, index) => (
            <Chip
              key={index}
              label={
                index === 0 ? t('traces.trim.ends') : t('traces.trim.stretch', { number: index })
              }
              isSelected={index === draft.index}
              onPress={() => draft.select(index)}
            />
          ))}
        <Chip
          icon="cut-outline"
          label={hasStretches ? t('traces.trim.another') : t('traces.trim.leaveOut')}
          onPress={draft.addStretch}
        />
      </ScrollView>
      {draft.index > 0 && (
        <IconButton
          variant="outlined"
          icon="arrow-undo-outline"
          label={t('traces.trim.putBack')}
          onPress={draft.removeStretch}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

export default PartChips;
