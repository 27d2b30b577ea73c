import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../config/theme.js';
import AppText from './AppText.js';

const LoadingState = ({ message }) => {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.cream} />
      <AppText variant="secondary" isCentered>
        {message ?? t('common.loading')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
});

export default LoadingState;
