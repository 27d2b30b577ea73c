import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import MarkerIcon from '../../components/markers/MarkerIcon.js';
import Touchable from '../../components/Touchable.js';
import Wrap from '../../components/Wrap.js';
import { radii } from '../../config/theme.js';
import { themedStyles, useColors } from '../../context/ThemeContext.js';
import { PRESET_IDS } from '../../rules/survey/presets.js';

const IconChoice = ({ value, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const renderIcon = (icon, label) => (
    <Touchable
      key={icon}
      role="radio"
      aria-label={label}
      aria-checked={icon === value}
      onPress={() => onChange(icon)}
      style={[styles.icon, icon === value && styles.chosen]}
    >
      <MarkerIcon name={icon} color={icon === value ? colors.onAccent : colors.accent} />
    </Touchable>
  );
  return (
    <>
      <AppText variant="label">{t('markers.own.icon')}</AppText>
      <Wrap role="radiogroup" aria-label={t('markers.own.icon')} style={styles.icons}>
        {renderIcon('star', t('markers.own.star'))}
        {PRESET_IDS.map((id) => renderIcon(id, t(`presets.names.${id}`)))}
      </Wrap>
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  icons: { gap: 5, marginTop: -9 },
  icon: {
    width: 53,
    height: 53,
    flexGrow: 1,
    maxWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent },
}));

export default IconChoice;
