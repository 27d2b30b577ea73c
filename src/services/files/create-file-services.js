import { createBackup } from './backup.js';
import { createExporter } from './exporter.js';
import { createImporter } from './importer.js';
import { createPhoneFiles } from './phone-files.js';
import { createTraceToGpx } from './trace-to-gpx.js';

export const createFileServices = (services) => {
  const parts = {
    ...services,
    phoneFiles: createPhoneFiles(services),
    traceToGpx: createTraceToGpx(services),
  };
  return {
    exporter: createExporter(parts),
    importer: createImporter(parts),
    backup: createBackup(parts),
  };
};
