import { Mutex } from 'async-mutex';
import { AppError, failingAs } from '../../rules/app-error.js';
import { ATTACHMENT_KINDS, isFileOfKind } from '../../rules/survey/attachments.js';

/**
 * The markers' photos and voice notes. At every moment a file is named either by a marker or by
 * the table `loose_files`: it is listed there before it is written, and triggers move it to and
 * from its marker within the marker's own transaction. So a kill leaves nothing that the next
 * launch cannot find.
 */
export const createAttachments = ({ database, attachmentFiles, randomUUID, reportError }) => {
  const beingAttached = new Set();
  const deletions = new Mutex();

  const deleteLooseFiles = async () => {
    // Filtered within the read: a moment later, a marker may have claimed one of these.
    const loose = await database.read(async (sql) =>
      (await sql.all('SELECT name FROM loose_files')).filter(
        ({ name }) => !beingAttached.has(name),
      ),
    );
    if (loose.length === 0) return;
    const names = loose.map(({ name }) => name);
    for (const name of names) await attachmentFiles.remove(name);
    await database.erase((sql) =>
      sql.run('DELETE FROM loose_files WHERE name IN (SELECT value FROM json_each(?))', [
        JSON.stringify(names),
      ]),
    );
  };

  /** Never fails: a file that will not go stays listed for the next time. */
  const deleteLoose = () => deletions.runExclusive(deleteLooseFiles).catch(reportError);

  /**
   * Lends `work` a function that stores a file and resolves to its name. Files that no marker
   * names by the end of the work are deleted.
   */
  const withNewFiles = async (work) => {
    const names = [];
    const store = async (kind, bytes) => {
      if (!isFileOfKind(kind, bytes)) throw new AppError(`markers.errors.wrongFormat.${kind}`);
      const name = `${randomUUID()}.${ATTACHMENT_KINDS[kind].extension}`;
      names.push(name);
      beingAttached.add(name);
      await database.write((sql) => sql.run('INSERT INTO loose_files VALUES (?)', [name]));
      await failingAs(`markers.errors.notSaved.${kind}`, attachmentFiles.write)(name, bytes);
      return name;
    };
    try {
      return await work(store);
    } finally {
      names.forEach((name) => beingAttached.delete(name));
      if (names.length > 0) await deleteLoose();
    }
  };

  /** Null for a file that is gone or was never flushed, as a flat battery can leave it. */
  const read = async (kind, name) => {
    const bytes = await attachmentFiles.read(name);
    return bytes && isFileOfKind(kind, bytes) ? bytes : null;
  };

  return { withNewFiles, deleteLoose, read, uriOf: (name) => attachmentFiles.uriOf(name) };
};
