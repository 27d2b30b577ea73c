import { createExporter } from './exporter.js';
import { createOutgoingFiles } from './outgoing-files.js';
import { createTraceWriter } from './trace-writer.js';

export const createFileServices = (services) => {
  const parts = {
    ...services,
    outgoingFiles: createOutgoingFiles(services),
    writeTrace: createTraceWriter(services),
  };
  return { exporter: createExporter(parts) };
};
