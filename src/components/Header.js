import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

const Header = ({ title, actions }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + space.xs }]}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      <AppText role="heading" variant="title" isCentered numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  title: { flex: 1, minWidth: 0 },
  actions: { minWidth: sizes.touch, flexDirection: 'row', alignItems: 'center' },
}));

export default Header;
