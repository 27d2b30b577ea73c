import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Chip from '../../components/Chip.js';
import { space } from '../../config/theme.js';
import { useColors } from '../../context/ThemeContext.js';

/** Tells a user with no zones what an upload of `traces` gives away, and offers the remedy. */
const ExposedEndsNotice = ({ traces, protection }) => {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <AppText variant="secondary" color={colors.warning} style={styles.words}>
        {t('traces.ends.exposed', { count: traces.length })}
      </AppText>
      <Chip
        icon="shield-checkmark-outline"
        label={t('traces.ends.protect')}
        accessibilityHint={t('traces.ends.protectHint')}
        disabled={protection.isProtecting}
        onPress={() => protection.protect(traces)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexBasis: 150 },
});

export default ExposedEndsNotice;
