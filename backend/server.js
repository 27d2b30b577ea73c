import dotenv from 'dotenv';
import { startBackend } from './src/start.js';

dotenv.config({ path: new URL('.env', import.meta.url), quiet: true });

try {
  const backend = await startBackend(process.env);
  process.once('SIGINT', backend.close);
  process.once('SIGTERM', backend.close);
} catch (error) {
  console.error(`The backend cannot start. ${error.message}`);
  process.exitCode = 1;
}
