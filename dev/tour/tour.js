// Visits every screen, sheet and dialog, takes its picture in each look, and runs axe-core on it.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { exportApp } from '../../test/browser/support/export-app.js';
import { openPhone } from '../../test/browser/support/phone.js';
import { startStage } from '../../test/browser/support/stage.js';
import { launchChromium } from '../chromium.js';
import * as accountLegs from './account-legs.js';
import * as faultLegs from './fault-legs.js';
import { createGuide } from './guide.js';
import * as mapLegs from './map-legs.js';
import * as traceLegs from './trace-legs.js';

const LEGS = { ...accountLegs, ...mapLegs, ...traceLegs, ...faultLegs };
const STEP_TIMEOUT_MS = 15_000;
const DEFAULT_FOLDER = path.join(import.meta.dirname, '../../test-results/tour');

const { values, positionals } = parseArgs({
  options: { out: { type: 'string', default: DEFAULT_FOLDER } },
  allowPositionals: true,
});
const legNames = positionals.length > 0 ? positionals : Object.keys(LEGS);
if (!legNames.every((name) => name in LEGS)) {
  throw new Error(`The legs are: ${Object.keys(LEGS).join(', ')}.`);
}

const report = (fault) => {
  console.error(fault);
  process.exitCode = 1;
};

/** Each leg starts from a fresh install, so that it can be run alone. */
const walkLeg = async (name, { browser, exportFolder }) => {
  const servers = await startStage(exportFolder);
  const phone = await openPhone(browser, servers, { permissions: ['camera', 'microphone'] });
  phone.page.setDefaultTimeout(STEP_TIMEOUT_MS);
  try {
    const guide = createGuide({ phone, legName: name, folder: values.out, report });
    await LEGS[name]({ ...guide, phone, page: phone.page, servers });
  } catch (error) {
    report(`${name} ended early: ${error.message}`);
    await phone.screenshot(`${name}-ended-early`, values.out);
  } finally {
    phone.consoleProblems().forEach(report);
    await phone.close();
    await servers.close();
  }
};

const exportFolder = await exportApp();
const browser = await launchChromium();
try {
  for (const name of legNames) await walkLeg(name, { browser, exportFolder });
  console.log(`The pictures are in ${values.out}.`);
} finally {
  await browser.close();
}
