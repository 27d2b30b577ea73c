import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText.js';
import TextField from '../../components/TextField.js';
import Wrap from '../../components/Wrap.js';
import { space } from '../../config/theme.js';
import Suggestions from './Suggestions.js';

/** At normal text size. With less than this beside the label, the chips take their own line. */
const MIN_CHIPS_WIDTH = 160;

/** The description. `recent` ones are on offer beside its label, unless one would replace new words. */
const DescriptionField = ({ value, recent, onChange, ...fieldProps }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const label = t('traces.form.description');
  const text = value.trim();
  const hasNewWords = text !== '' && !recent.includes(text);
  return (
    <View style={styles.field}>
      <Wrap style={styles.heading}>
        <AppText variant="label">{label}</AppText>
        <Suggestions
          label={t('traces.form.recentDescriptions')}
          icon="time-outline"
          values={hasNewWords ? [] : recent.filter((other) => other !== text)}
          onChoose={onChange}
          style={[styles.recent, { flexBasis: MIN_CHIPS_WIDTH * fontScale }]}
        />
      </Wrap>
      <TextField
        isLabelHidden
        label={label}
        placeholder={t('traces.form.descriptionPlaceholder')}
        value={value}
        returnKeyType="done"
        onChangeText={onChange}
        {...fieldProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { alignItems: 'center', rowGap: space.xs },
  recent: { flexGrow: 1 },
});

export default DescriptionField;
