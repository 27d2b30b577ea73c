import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

const ROUTE_ICONS = {
  Traces: 'footsteps-outline',
  Nearby: 'people-outline',
  Zones: 'shield-outline',
  Settings: 'settings-outline',
};

/** The ways from the Map to the other screens. Nearby opens on what the map shows. */
export const usePlaces = (view) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { Nearby: { center: view?.center, zoom: view?.zoom } };
  return Object.entries(ROUTE_ICONS).map(([route, icon]) => ({
    icon,
    label: t(`map.places.${route}`),
    open: () => navigation.navigate(route, params[route]),
  }));
};
