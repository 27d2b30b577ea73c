import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, space } from '../config/theme.js';
import { useAppStore, useServices } from '../context/ServicesContext.js';
import { themedStyles, useColors } from '../context/ThemeContext.js';
import { LANGUAGES } from '../services/language.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';
import { useBusyAction } from './use-busy-action.js';

/** Switches the app's language. Each choice is read out in its own language. */
const LanguagePill = ({ style }) => {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const { language } = useServices();
  const current = useAppStore('language', (state) => state.language);
  const [choose] = useBusyAction(language.choose);
  return (
    <View role="radiogroup" aria-label={t('common.language')} style={[styles.pill, style]}>
      <View style={styles.outline} />
      {LANGUAGES.map((code) => (
        <Touchable
          key={code}
          role="radio"
          aria-label={t(`common.languages.${code}`)}
          aria-checked={code === current}
          accessibilityLanguage={code}
          onPress={() => choose(code)}
          style={styles.choice}
        >
          <View style={[styles.knob, code === current && styles.chosen]}>
            <AppText variant="label" color={code === current ? colors.onAccent : colors.accent}>
              {code.toUpperCase()}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  pill: { alignSelf: 'center', flexDirection: 'row', paddingHorizontal: 4 },
  // The pill is drawn slimmer than the area that takes the tap.
  outline: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  choice: { paddingVertical: 8 },
  knob: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.round,
  },
  chosen: { backgroundColor: colors.accent },
}));

export default LanguagePill;
