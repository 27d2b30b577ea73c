import { exportApp } from './export-app.js';

// Playwright hands what is set here to its workers.
export default async () => {
  process.env.TREADLINE_EXPORT_FOLDER = await exportApp();
};
