import { File, Paths } from 'expo-file-system';

// plugins/with-database-out-of-backups.js names this folder too.
const FOLDER = 'attachments';

const fileNamed = (name) => new File(Paths.document, FOLDER, name);

/** Photos and voice notes, in a folder that neither the gallery nor the system's backup reads. */
export const attachmentFiles = {
  write: async (name, bytes) => {
    const file = fileNamed(name);
    file.create({ intermediates: true });
    file.write(bytes);
  },
  read: async (name) => (fileNamed(name).exists ? fileNamed(name).bytes() : null),
  remove: async (name) => {
    if (fileNamed(name).exists) fileNamed(name).delete();
  },
  uriOf: async (name) => fileNamed(name).uri,
};
