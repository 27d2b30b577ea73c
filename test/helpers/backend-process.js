import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const SERVER_PATH = fileURLToPath(new URL('../../backend/server.js', import.meta.url));

/** Runs backend/server.js as a deployment would. Rejects with its output if it will not start. */
export const spawnBackend = async (env, { nodeFlags = [] } = {}) => {
  const child = spawn(process.execPath, [...nodeFlags, SERVER_PATH], {
    env: { ...process.env, ...env, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  const chunks = [];
  const output = () => Buffer.concat(chunks).toString();
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (it) => chunks.push(it));

  const url = await new Promise((resolve, reject) => {
    const lookForUrl = () => {
      const match = /Listening on ([^"]+)"/.exec(output());
      if (match) resolve(match[1]);
      else child.stdout.once('data', lookForUrl);
    };
    lookForUrl();
    exited.then((exitCode) => reject(new Error(`Exit code ${exitCode}: ${output()}`)));
  });

  /** Resolves to the exit code. */
  const stop = (signal) => {
    child.kill(signal);
    return exited;
  };

  return { url, child, output, stop, close: () => stop('SIGKILL') };
};
