import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './App.js';
import { readBuildSettings } from './src/config/build-settings.js';
import { mapStyles } from './src/config/map-styles.js';
import { createAdapters } from './src/device/create-adapters.js';
import { defineRecordingTask } from './src/device/location.js';
import { prepareMapRequests } from './src/device/map/map-requests.js';
import MapView from './src/device/map/MapView.js';
import { createServices } from './src/services/create-services.js';

const config = { ...readBuildSettings(), appVersion: Constants.expoConfig.version };
const runtime = createServices({ config, adapters: createAdapters() });

// The system may load this file only to deliver fixes, and never show a screen.
defineRecordingTask(runtime.receiveFixes);
prepareMapRequests(config);
// The splash stays until the theme is known.
preventAutoHideAsync();

const Treadline = () => <App runtime={runtime} MapView={MapView} mapStyles={mapStyles} />;

registerRootComponent(Treadline);
