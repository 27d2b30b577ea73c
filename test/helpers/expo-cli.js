import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const BUILD_SETTINGS = {
  EXPO_PUBLIC_BACKEND_URL: 'https://backend.example',
  EXPO_PUBLIC_OSM_URL: 'https://osm.example',
  EXPO_PUBLIC_OSM_CLIENT_ID: 'client-of-this-build',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://treadline.example/privacy',
};

// Nothing of the developer's own environment or .env file reaches the command.
const BASE_ENV = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  TMPDIR: tmpdir(),
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

/** Runs `expo` or `expo-modules-autolinking`, and gives what it printed. */
export const runExpoTool = async (
  [tool, ...args],
  { cwd = PROJECT_ROOT, env = BUILD_SETTINGS } = {},
) => {
  const command = join(PROJECT_ROOT, 'node_modules', '.bin', tool);
  const { stdout } = await promisify(execFile)(command, args, {
    cwd,
    env: { ...BASE_ENV, ...env },
  });
  return stdout;
};

/** Writes each platform's JavaScript as a release hands it to Hermes, with a `.map` beside it. */
export const exportPhoneBundles = async (outputFolder) => {
  const options = ['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', outputFolder];
  await runExpoTool(['expo', 'export', ...options]);
  return Promise.all(
    ['android', 'ios'].map(async (platform) => {
      const folder = join(outputFolder, '_expo/static/js', platform);
      const name = (await readdir(folder)).find((file) => file.endsWith('.js'));
      return { platform, path: join(folder, name) };
    }),
  );
};

export const createTemporaryFolder = async (testContext) => {
  const folder = await mkdtemp(join(tmpdir(), 'treadline-build-'));
  testContext.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
};
