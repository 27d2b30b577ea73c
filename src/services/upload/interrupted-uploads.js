import { markUploadsInterrupted } from '../storage/upload-table.js';

/** An upload cannot outlive its process, so one that is found under way at launch was cut off. */
export const failInterruptedUploads = ({ storage, clock }) =>
  storage.write((sql) => markUploadsInterrupted(sql, clock.nowMs()));
