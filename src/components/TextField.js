import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { fieldBox, sizes, space, textScales, typeStyles } from '../config/theme.js';
import { themedStyles, useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import FieldNote from './FieldNote.js';
import Icon from './Icon.js';
import { useKeepInView } from './KeyboardScroll.js';

/** A labelled TextInput with its hint or error beneath. Other props go to the TextInput. */
const TextField = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  isInvalid = Boolean(error),
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const colors = useColors();
  const styles = useStyles();
  const field = useRef(null);
  const keepInView = useKeepInView();
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) return undefined;
    keepInView(field.current);
    return () => keepInView(null);
  }, [isFocused, error, keepInView]);

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View ref={field} collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon name={icon} color={colors.textSecondary} style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={error || hint}
          maxFontSizeMultiplier={textScales.full}
          keyboardAppearance={colors.scheme}
          placeholderTextColor={colors.textFaint}
          cursorColor={colors.accent}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: fieldBox(colors),
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    fontSize: typeStyles(colors).body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));

export default TextField;
