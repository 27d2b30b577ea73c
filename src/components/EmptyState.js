import { StyleSheet } from 'react-native';
import { iconSizes, sizes, space } from '../config/theme.js';
import { useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Centred from './Centred.js';
import Icon from './Icon.js';

/** Fills the place of missing content, and says what to do next. */
const EmptyState = ({ icon, iconColor, title, message, actionLabel, onAction, ...viewProps }) => {
  const colors = useColors();
  return (
    <Centred {...viewProps}>
      {icon && <Icon name={icon} size={iconSizes.state} color={iconColor ?? colors.textFaint} />}
      {title && (
        <AppText role="heading" aria-level={2} variant="section" isCentered style={styles.words}>
          {title}
        </AppText>
      )}
      {message && (
        <AppText color={colors.textSecondary} isCentered style={styles.words}>
          {message}
        </AppText>
      )}
      {actionLabel && (
        <Button variant="secondary" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </Centred>
  );
};

const styles = StyleSheet.create({
  words: { width: '100%', maxWidth: sizes.dialog },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});

export default EmptyState;
