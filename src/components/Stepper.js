import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fieldBox, textScales } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import { stepFrom } from '../rules/typed-number.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** A value between a minus and a plus, which move it by one `step`. */
const Stepper = ({ label, valueText, value, onChange, ...steps }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const buttonProps = (direction) => {
    const next = stepFrom(value, direction, steps);
    return { disabled: next === value, onPress: () => onChange(next) };
  };
  return (
    <View style={styles.stepper}>
      <IconButton icon="remove" label={t('common.number.less', { label })} {...buttonProps(-1)} />
      <AppText
        aria-live="polite"
        isCentered
        maxFontSizeMultiplier={textScales.bar}
        style={styles.value}
      >
        {valueText}
      </AppText>
      <IconButton icon="add" label={t('common.number.more', { label })} {...buttonProps(1)} />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  stepper: fieldBox(colors),
  value: { minWidth: 62, fontVariant: ['tabular-nums'] },
}));

export default Stepper;
