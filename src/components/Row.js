import { View } from 'react-native';
import { radii, sizes, space } from '../config/theme.js';
import { themedStyles, useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/**
 * An icon, a title and a detail line. `trailing` is part of the row and replaces its chevron;
 * `action` is a control of its own, behind a hairline. `isPlain` is for a row inside a card.
 */
const Row = ({
  icon,
  leading,
  title,
  detail,
  trailing,
  action,
  onPress,
  isPlain = false,
  children,
  style,
  ...touchableProps
}) => {
  const colors = useColors();
  const styles = useStyles();
  const Body = onPress ? Touchable : View;
  const chevron = touchableProps.role === 'link' ? 'open-outline' : 'chevron-forward';
  return (
    <View style={[styles.row, !isPlain && styles.boxed, style]}>
      <Body onPress={onPress} style={[styles.body, !isPlain && styles.padded]} {...touchableProps}>
        {leading ?? (icon && <Icon name={icon} />)}
        <View style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          {detail ? <AppText variant="secondary">{detail}</AppText> : null}
          {children}
        </View>
        {trailing ?? (onPress && !action && <Icon name={chevron} color={colors.textFaint} />)}
      </Body>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  boxed: {
    backgroundColor: colors.card,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  body: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: 12 },
  padded: { paddingHorizontal: space.md, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
  action: {
    justifyContent: 'center',
    marginVertical: space.sm,
    paddingHorizontal: space.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.cardBorder,
  },
}));

export default Row;
