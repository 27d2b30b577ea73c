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

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  // Nothing that is scripted may depend on the internet, or reach it.
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--no-proxy-server'],
});

export const launchChromium = () => chromium.launch(chromiumOptions());
