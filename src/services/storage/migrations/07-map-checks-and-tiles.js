// Whatever holds positions goes when its track does.
export default `
  CREATE TABLE map_checks (
    track_key INTEGER PRIMARY KEY REFERENCES tracks ON DELETE CASCADE,
    content TEXT NOT NULL
  );

  CREATE TABLE track_tiles (
    owner_id INTEGER NOT NULL,
    tile TEXT NOT NULL,
    track_key INTEGER NOT NULL REFERENCES tracks ON DELETE CASCADE,
    lines TEXT NOT NULL
  );
  CREATE INDEX track_tiles_by_place ON track_tiles (owner_id, tile);
  CREATE INDEX track_tiles_by_track ON track_tiles (track_key);

  -- A row here outlives its track, which is how the loss is noticed.
  CREATE TABLE tiled_tracks (
    track_key INTEGER PRIMARY KEY,
    owner_id INTEGER NOT NULL,
    trim TEXT,
    is_thinned INTEGER NOT NULL
  );
`;
