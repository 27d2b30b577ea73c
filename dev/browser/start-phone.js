import { registerRootComponent } from 'expo';
import { useStore } from 'zustand';
import App from '../../App.js';
import { version as appVersion } from '../../package.json';
import { mapStyles as providerStyles } from '../../src/config/map-styles.js';
import { createServices } from '../../src/services/create-services.js';
import { CLIENT } from '../osm/accounts.js';
import { createSimulator } from '../simulator/simulator.js';
import { createTownStyles } from '../town/map-styles.js';
import { createBrowserAdapters } from './adapters.js';
import { openMaps } from './map-controller.js';
import MapView from './MapView.js';
import { PATHS } from './paths.js';

/** Does in a browser what the root's index.js does on a phone. */
export const startPhone = async () => {
  const { backendUrl, osmUrl } = await (await fetch(PATHS.servers)).json();
  const simulator = createSimulator({
    storage: localStorage,
    onFixes: (fixes) => runtime.receiveFixes(fixes),
  });
  const runtime = createServices({
    config: {
      backendUrl,
      osmUrl,
      privacyPolicyUrl: `${osmUrl}/privacy`,
      clientId: CLIENT.id,
      appVersion,
    },
    adapters: createBrowserAdapters(simulator),
  });
  const mapStyles = simulator.read().hasRealMaps
    ? providerStyles
    : createTownStyles({ tilesUrl: window.location.origin + PATHS.town, creditUrl: osmUrl });

  simulator.start();
  window.addEventListener('pagehide', simulator.save);
  const Phone = () =>
    useStore(simulator.state, ({ hasScreens }) => hasScreens) && (
      <App runtime={runtime} MapView={MapView} mapStyles={mapStyles} />
    );
  registerRootComponent(Phone);

  // For the workbench around this window, for tests, and for the browser's console.
  window.treadline = {
    simulator,
    openMaps,
    get services() {
      return runtime.scope.getState();
    },
  };
  window.parent.dispatchEvent(new CustomEvent('phonestart', { detail: window.treadline }));
};
