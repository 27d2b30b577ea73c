import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import LoadingState from '../components/LoadingState.js';
import { useAppStore } from '../context/ServicesContext.js';
import { useColors } from '../context/ThemeContext.js';
import SignInScreen from '../screens/auth/SignInScreen.js';
import OpenedFiles from '../screens/files/OpenedFiles.js';
import MapScreen from '../screens/map/MapScreen.js';
import MoveMarkerScreen from '../screens/markers/MoveMarkerScreen.js';
import OwnPresetEditorScreen from '../screens/markers/OwnPresetEditorScreen.js';
import OwnPresetsScreen from '../screens/markers/OwnPresetsScreen.js';
import NearbyScreen from '../screens/nearby/NearbyScreen.js';
import AboutScreen from '../screens/settings/AboutScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import MapCheckScreen from '../screens/traces/MapCheckScreen.js';
import TraceDetailScreen from '../screens/traces/TraceDetailScreen.js';
import TraceMapScreen from '../screens/traces/TraceMapScreen.js';
import TracesScreen from '../screens/traces/TracesScreen.js';
import TraceTrimScreen from '../screens/traces/TraceTrimScreen.js';
import { useReopenDraft } from '../screens/zones/use-kept-draft.js';
import ZoneEditorScreen from '../screens/zones/ZoneEditorScreen.js';
import ZonesScreen from '../screens/zones/ZonesScreen.js';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  // From iOS 26, dragging a slider or the chart to the right would otherwise go back a screen.
  fullScreenGestureEnabled: false,
};

const AppNavigator = () => {
  const colors = useColors();
  const status = useAppStore('auth', (auth) => auth.status);
  const reopenZoneDraft = useReopenDraft();
  const theme = {
    ...DarkTheme,
    dark: colors.scheme === 'dark',
    colors: { ...DarkTheme.colors, background: colors.screen, primary: colors.accent },
  };

  if (status === 'loading') return <LoadingState />;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {status === 'signedIn' ? (
          <>
            <Stack.Screen name="Map" component={MapScreen} listeners={reopenZoneDraft} />
            <Stack.Screen name="Traces" component={TracesScreen} />
            <Stack.Screen name="TraceDetail" component={TraceDetailScreen} />
            <Stack.Screen name="TraceMap" component={TraceMapScreen} />
            <Stack.Screen name="TraceTrim" component={TraceTrimScreen} />
            <Stack.Screen name="MapCheck" component={MapCheckScreen} />
            <Stack.Screen name="MoveMarker" component={MoveMarkerScreen} />
            <Stack.Screen name="OwnPresets" component={OwnPresetsScreen} />
            <Stack.Screen name="OwnPresetEditor" component={OwnPresetEditorScreen} />
            <Stack.Screen name="Nearby" component={NearbyScreen} />
            <Stack.Screen name="Zones" component={ZonesScreen} />
            <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ animation: 'fade' }} />
        )}
      </Stack.Navigator>
      {status === 'signedIn' && <OpenedFiles />}
    </NavigationContainer>
  );
};

export default AppNavigator;
