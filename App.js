import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary.js';
import ToastHost from './src/components/ToastHost.js';
import { colors } from './src/config/theme.js';
import { MapProvider } from './src/context/MapContext.js';
import { ServicesProvider } from './src/context/ServicesContext.js';
import AppNavigator from './src/navigation/AppNavigator.js';
import StartupGate from './src/navigation/StartupGate.js';

const App = ({ services, MapView, mapStyles }) => (
  <SafeAreaProvider style={styles.app}>
    <StatusBar style="light" />
    <ServicesProvider services={services}>
      <MapProvider MapView={MapView} mapStyles={mapStyles}>
        <StartupGate>
          <ErrorBoundary>
            <AppNavigator />
          </ErrorBoundary>
        </StartupGate>
      </MapProvider>
      <ToastHost />
    </ServicesProvider>
  </SafeAreaProvider>
);

const styles = StyleSheet.create({
  app: { backgroundColor: colors.screen },
});

export default App;
