import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import Touchable from '../../../components/Touchable.js';
import { fieldBox, iconSizes, sizes, space } from '../../../config/theme.js';
import { themedStyles, useColors } from '../../../context/ThemeContext.js';

/** The chosen visibility, drawn as a field that is no wider than its word. */
const VisibilityPicker = ({ value, isInvalid, ...touchableProps }) => {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const name = t(`common.visibility.names.${value}`);
  return (
    <Touchable
      aria-label={`${t('common.visibility.label')}: ${name}`}
      accessibilityHint={t('traces.form.visibilityHint')}
      style={[styles.picker, isInvalid && styles.invalid]}
      {...touchableProps}
    >
      <Icon name="eye-outline" color={colors.textSecondary} />
      <AppText variant="label" style={styles.name}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={iconSizes.inline} color={colors.textSecondary} />
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  picker: {
    // As tall as a text field with its border.
    minHeight: sizes.touch + 2,
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    ...fieldBox(colors),
  },
  invalid: { borderColor: colors.error },
  name: { flexShrink: 1 },
}));

export default VisibilityPicker;
