import { useState } from 'react';
import { TOWN_CENTER } from '../town/town.js';
import AccessControls from './AccessControls.js';
import { Choice, Switch } from './controls.js';
import { useSimulator } from './use-simulator.js';

const PACES_MPS = Object.entries({ Stand: 0, Walk: 1.4, Run: 3, Cycle: 5.5, Drive: 13 });
const SPEED_UPS = [1, 5, 10, 30, 60].map((factor) => [`${factor}×`, factor]);
const QUALITIES = Object.entries({
  Exact: 'exact',
  'Open sky': 'openSky',
  Town: 'town',
  Indoors: 'indoors',
});
const SPEED_STYLES = Object.entries({
  Android: 'android',
  iOS: 'ios',
  Never: 'unknown',
  'Always 0': 'alwaysZero',
});
const ACCURACIES_M = [
  ['True', null],
  ...[5, 15, 40, 120].map((accuracyM) => [`${accuracyM} m`, accuracyM]),
];

const describeJourney = ({ isWalking, playingName, paceMps }) => {
  if (!isWalking)
    return `Tap Record in the app to ${playingName ? `play ${playingName}` : 'set off'}.`;
  if (paceMps === 0) return 'Standing still.';
  return playingName ? `Playing ${playingName} at its own pace.` : 'Following the town’s streets.';
};

const Panel = ({ simulator, services, onKill }) => {
  const { bind, ...state } = useSimulator(simulator);
  const [fileError, setFileError] = useState(null);

  const handleFile = async ({ target }) => {
    const [file] = target.files;
    try {
      simulator.playGpx(file.name, await file.text());
      setFileError(null);
    } catch {
      setFileError(`${file.name} is not a whole GPX file with timed track points.`);
    }
    target.value = '';
  };

  const killInto = (controls) => {
    simulator.set(controls);
    onKill();
  };

  // The app is handed its style catalogue once, at launch.
  const handleRealMaps = (hasRealMaps) => killInto({ hasRealMaps });

  return (
    <div className="controls">
      <section>
        <h2>Journey</h2>
        <p role="status">{describeJourney(state)}</p>
        <Choice label="Pace" options={PACES_MPS} {...bind('paceMps')} />
        <Choice label="Time speed-up" options={SPEED_UPS} {...bind('speedUp')} />
        <Choice label="GPS quality" options={QUALITIES} {...bind('gpsQuality')} />
        <Choice label="GPS accuracy" options={ACCURACIES_M} {...bind('accuracyM')} />
        <Choice label="Speed reports" options={SPEED_STYLES} {...bind('speedStyle')} />
        <div className="actions">
          <label className="button">
            Play a GPX file
            <input type="file" accept=".gpx" onChange={handleFile} />
          </label>
          <button onClick={() => simulator.moveTo(TOWN_CENTER)}>Back to town centre</button>
        </div>
        {fileError && <p role="alert">{fileError}</p>}
      </section>
      <section>
        <h2>Phone</h2>
        <AccessControls bind={bind} />
        <Switch label="Offline" {...bind('isOffline')} />
        <Switch label="App in background" {...bind('isBackground')} />
        <Switch
          label="Real maps (needs internet)"
          value={state.hasRealMaps}
          onChange={handleRealMaps}
        />
        <div className="actions">
          <button onClick={() => killInto({ hasScreens: true })}>Kill and reopen app</button>
          <button onClick={() => killInto({ hasScreens: false })}>Kill in the background</button>
          <button onClick={() => simulator.set({ isBackground: true, hasScreens: false })}>
            Swipe away
          </button>
          <a className="button" href={services.config.osmUrl} target="_blank" rel="noreferrer">
            Stand-in OSM ↗
          </a>
        </div>
      </section>
    </div>
  );
};

export default Panel;
