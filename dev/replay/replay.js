import { runReplay } from './run-replay.js';

try {
  console.log(JSON.stringify(await runReplay(process.argv.slice(2)), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
