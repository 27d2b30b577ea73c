import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, space } from '../config/theme.js';
import { useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Touchable from './Touchable.js';

const TONE_ICONS = {
  neutral: 'information-circle-outline',
  waiting: 'time-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/** A message that stays, with at most one thing to do about it. */
const Banner = ({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  children,
  style,
}) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { text, fill } = colors.tones[tone];
  const messageText = message && (
    <AppText variant="secondary" color={colors.text}>
      {message}
    </AppText>
  );
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: fill, borderColor: colors.cardBorder }, style]}
    >
      <View style={styles.lead}>
        <Icon name={icon} color={text} />
        <View style={styles.leadWords}>
          {title ? <AppText variant="label">{title}</AppText> : messageText}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            color={colors.textSecondary}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {title && messageText}
      {children}
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="label" color={text} style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const PADDING = 12;

const styles = StyleSheet.create({
  banner: { gap: 4, padding: PADDING, borderRadius: radii.row, borderWidth: 1 },
  lead: { zIndex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  leadWords: { flex: 1, alignSelf: 'center' },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    justifyContent: 'center',
    marginTop: -8,
    marginBottom: -PADDING,
    paddingVertical: space.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { margin: -PADDING },
});

export default Banner;
