import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isListening } from './ports.js';
import { SetupProblem } from './setup-problem.js';

const POLL_MS = 200;
const STOP_GRACE_MS = 3000;

/** Expo listens on "localhost", which many machines resolve to ::1 alone. OSM needs 127.0.0.1. */
const preferIPv4 = (env) => ({
  ...env,
  NODE_OPTIONS: `${env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
});

/** Builds the bundle now, so that the address opens at once when it is printed. */
const buildBundle = async (url) => {
  const page = await (await fetch(url)).text();
  const [, path] = /<script src="([^"]+\.bundle[^"]*)"/.exec(page);
  const reply = await fetch(new URL(path, url));
  await reply.arrayBuffer();
  return reply.ok;
};

/**
 * Runs Expo's dev server. Its chatter while starting is shown only if something goes wrong; after
 * that, its errors are passed on. It shares our process group, so whatever kills that kills it too.
 */
export const startMetro = ({ command, args, options }, port) => {
  const url = `http://127.0.0.1:${port}`;
  const env = preferIPv4(options.env);
  const child = spawn(command, args, { ...options, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  process.once('exit', () => child.kill('SIGKILL'));

  let output = '';
  const keep = (chunk) => (output += chunk);
  child.stdout.on('data', keep);
  child.stderr.on('data', keep);

  const whenReady = async () => {
    while (!hasExited() && !(await isListening(port))) await sleep(POLL_MS);
    // A mistake in the code is no reason to stop: Metro builds again once it is mended.
    if (!(await buildBundle(url))) process.stderr.write(output);
    child.stdout.off('data', keep);
    child.stderr.off('data', keep).pipe(process.stderr);
  };

  return {
    url,
    exited,
    whenReady: () =>
      whenReady().catch(() => {
        throw new SetupProblem(`${output}Metro, the app's bundler, did not start. See above.`);
      }),
    close: async () => {
      child.stderr.unpipe().resume();
      const deadline = setTimeout(() => child.kill('SIGKILL'), STOP_GRACE_MS);
      child.kill();
      await exited;
      clearTimeout(deadline);
    },
  };
};
