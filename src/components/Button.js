import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, sizes, space } from '../config/theme.js';
import { themedStyles, useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'onAccent',
  dangerOutline: 'error',
};

/** While busy it keeps its size and its name, shows a spinner and ignores taps. */
const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconColor,
  isBusy = false,
  maxTextScale,
  style,
  ...touchableProps
}) => {
  const colors = useColors();
  const styles = useStyles();
  const color = colors[LABEL_COLORS[variant]];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} color={iconColor ?? color} />}
        <AppText
          variant="strong"
          color={color}
          isCentered
          maxFontSizeMultiplier={maxTextScale}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.stop },
  dangerOutline: { borderColor: colors.error },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
  label: { maxWidth: '100%' },
  hidden: { opacity: 0 },
}));

export default Button;
