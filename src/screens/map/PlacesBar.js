import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useColors } from '../../context/ThemeContext.js';
import DockButton from './DockButton.js';

const ROUTE_ICONS = {
  Traces: 'footsteps-outline',
  Nearby: 'people-outline',
  Zones: 'shield-outline',
  Settings: 'settings-outline',
};

/** The ways to the other screens. Nearby opens on what the map shows. */
const PlacesBar = ({ view }) => {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { Nearby: { center: view?.center, zoom: view?.zoom } };
  return (
    <View role="navigation" style={styles.bar}>
      {Object.entries(ROUTE_ICONS).map(([route, icon]) => (
        <DockButton
          key={route}
          icon={icon}
          label={t(`map.places.${route}`)}
          color={colors.textSecondary}
          onPress={() => navigation.navigate(route, params[route])}
          style={styles.place}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.cardBorder },
  place: { flex: 1, minHeight: 54 },
}));

export default PlacesBar;
