const inNewWords = (summary) =>
  `replace(replace(${summary}, '"lap"', '"eleAccuracyM":null,"wrapCount"'), '"topSpeedMs"', '"topSpeedMps"')`;

// This step moves no point, so that it is quick. old-point-table.js packs them after the launch.
export default `
  ALTER TABLE points RENAME TO old_points;
  ALTER TABLE blocks RENAME TO old_blocks;

  ALTER TABLE tracks ADD contents_key INTEGER; -- null stands for its own key
  ALTER TABLE tracks ADD stretches TEXT; -- null until its old points are packed
  ALTER TABLE tracks ADD progress TEXT;
  ALTER TABLE tracks ADD tail BLOB;
  UPDATE tracks SET summary = ${inNewWords('summary')};
  UPDATE traces SET trimmed_summary = ${inNewWords('trimmed_summary')}
    WHERE trimmed_summary IS NOT NULL;

  CREATE TABLE packs (
    contents_key INTEGER NOT NULL,
    position INTEGER NOT NULL,
    points BLOB NOT NULL,
    PRIMARY KEY (contents_key, position)
  );

  CREATE TABLE blocks (
    contents_key INTEGER NOT NULL,
    level INTEGER NOT NULL,
    position INTEGER NOT NULL,
    summary BLOB NOT NULL,
    line BLOB NOT NULL,
    profile BLOB NOT NULL,
    PRIMARY KEY (contents_key, level, position)
  );

  -- Has its one row from a deletion until the file is next rebuilt.
  CREATE TABLE pending_rebuild (id INTEGER PRIMARY KEY);
`;
