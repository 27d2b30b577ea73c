import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import Centred from './Centred.js';

const LoadingState = ({ message }) => {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <Centred role="status">
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText variant="secondary" isCentered>
        {message ?? t('common.loading')}
      </AppText>
    </Centred>
  );
};

export default LoadingState;
