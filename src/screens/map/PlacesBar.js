import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme.js';
import DockButton from './DockButton.js';

const ROUTE_ICONS = {
  Traces: 'footsteps-outline',
  Nearby: 'people-outline',
  Zones: 'shield-outline',
  Settings: 'settings-outline',
};

/** The ways to the other screens. Nearby opens on what the map shows. */
const PlacesBar = ({ view }) => {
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

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.cardBorder },
  place: { flex: 1, minHeight: 54 },
});

export default PlacesBar;
