import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary.js';
import ToastHost from './src/components/ToastHost.js';
import { MapProvider } from './src/context/MapContext.js';
import { ServicesProvider } from './src/context/ServicesContext.js';
import { themedStyles } from './src/context/ThemeContext.js';
import AppNavigator from './src/navigation/AppNavigator.js';
import StartupGate from './src/navigation/StartupGate.js';

const App = ({ runtime, MapView, mapStyles }) => {
  const styles = useStyles();
  return (
    <SafeAreaProvider style={styles.app}>
      <StatusBar style="light" />
      <ServicesProvider runtime={runtime}>
        <MapProvider MapView={MapView} mapStyles={mapStyles}>
          <StartupGate start={runtime.start}>
            <ErrorBoundary>
              <AppNavigator />
            </ErrorBoundary>
          </StartupGate>
        </MapProvider>
        <ToastHost />
      </ServicesProvider>
    </SafeAreaProvider>
  );
};

const useStyles = themedStyles((colors) => ({
  app: { backgroundColor: colors.screen },
}));

export default App;
