import { markUploadsFailed } from '../storage/trace-table.js';

/** An upload cannot outlive its process, so one that is found under way at launch was cut off. */
export const failInterruptedUploads = ({ storage, language }) =>
  storage.write((sql) => markUploadsFailed(sql, language.i18n.t('upload.errors.interrupted')));
