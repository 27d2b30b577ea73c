export default `
  ALTER TABLE markers ADD COLUMN value TEXT;
  ALTER TABLE markers ADD COLUMN own_preset TEXT;
  ALTER TABLE markers ADD COLUMN house_number TEXT;
  ALTER TABLE markers ADD COLUMN side TEXT;
  ALTER TABLE markers ADD COLUMN photo TEXT;
  ALTER TABLE markers ADD COLUMN audio TEXT;

  -- Files that may be on the disk although no marker names them. See attachments.js.
  CREATE TABLE loose_files (name TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TRIGGER marker_claims_files AFTER INSERT ON markers
  WHEN coalesce(new.photo, new.audio) IS NOT NULL BEGIN
    DELETE FROM loose_files WHERE name IN (new.photo, new.audio);
  END;

  CREATE TRIGGER marker_lets_go_of_files AFTER DELETE ON markers BEGIN
    INSERT INTO loose_files SELECT old.photo WHERE old.photo IS NOT NULL;
    INSERT INTO loose_files SELECT old.audio WHERE old.audio IS NOT NULL;
  END;
`;
