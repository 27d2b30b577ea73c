import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useServices } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';
import { unlessDenied } from './unless-denied.js';

const CentreButton = ({ isFollowing, onFollow }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { position } = useServices();
  const [handlePress, isLocating] = useBusyAction(
    unlessDenied(() => {
      onFollow();
      return position.locate();
    }),
  );
  return (
    <IconButton
      variant="floating"
      icon={isFollowing ? 'navigate' : 'navigate-outline'}
      color={isFollowing ? colors.info : colors.accent}
      label={t('map.tools.centre')}
      accessibilityState={{ selected: isFollowing }}
      isBusy={isLocating}
      onPress={handlePress}
    />
  );
};

export default CentreButton;
