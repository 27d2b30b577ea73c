import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const chosen = process.env.CHROMIUM_PATH;
  const folders = process.env.PATH.split(path.delimiter);
  const onPath = (name) => folders.map((folder) => path.join(folder, name));
  const found = (chosen ? [chosen] : PROGRAM_NAMES.flatMap(onPath)).find(existsSync);
  if (!found) throw new Error('No Chromium found. Put it on PATH, or name it in CHROMIUM_PATH.');
  return found;
};

// The address bar's popups, never shown here, cost over a second of work for each window. Chromium
// reads only the last such list, so this one repeats what Playwright's own does for page loads.
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    // Nothing that is scripted may depend on the internet, or reach it.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--no-proxy-server',
    // A test picture for a camera, and beeps for a microphone.
    '--use-fake-device-for-media-stream',
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ],
});

export const launchChromium = () => chromium.launch(chromiumOptions());
