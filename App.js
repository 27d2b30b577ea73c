import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary.js';
import { MapProvider } from './src/context/MapContext.js';
import { ServicesProvider } from './src/context/ServicesContext.js';
import { ThemeProvider, useColors } from './src/context/ThemeContext.js';
import AppNavigator from './src/navigation/AppNavigator.js';
import StartupGate from './src/navigation/StartupGate.js';

const Backdrop = ({ children }) => {
  const { scheme, screen } = useColors();
  return (
    <View testID="app" style={{ flex: 1, backgroundColor: screen }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
};

const App = ({ runtime, MapView, mapStyles }) => (
  <SafeAreaProvider>
    <ServicesProvider runtime={runtime}>
      <ThemeProvider>
        <Backdrop>
          <MapProvider MapView={MapView} mapStyles={mapStyles}>
            <StartupGate start={runtime.start}>
              <ErrorBoundary>
                <AppNavigator />
              </ErrorBoundary>
            </StartupGate>
          </MapProvider>
        </Backdrop>
      </ThemeProvider>
    </ServicesProvider>
  </SafeAreaProvider>
);

export default App;
