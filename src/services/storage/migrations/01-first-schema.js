export default `
  -- A track is written first and given to a trace last, so a broken import or erasure shows nothing.
  CREATE TABLE tracks (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    summary TEXT,
    climb TEXT
  );

  CREATE TABLE points (
    track_key INTEGER NOT NULL REFERENCES tracks,
    seq INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    time_ms INTEGER NOT NULL,
    lat_e7 INTEGER NOT NULL,
    lon_e7 INTEGER NOT NULL,
    ele_cm INTEGER,
    accuracy_cm INTEGER,
    speed_cm_s INTEGER,
    lap INTEGER NOT NULL,
    level_cm INTEGER,
    PRIMARY KEY (track_key, seq)
  ) WITHOUT ROWID;

  CREATE TABLE blocks (
    track_key INTEGER NOT NULL REFERENCES tracks,
    level INTEGER NOT NULL,
    from_seq INTEGER NOT NULL,
    summary TEXT NOT NULL,
    profile TEXT NOT NULL,
    line TEXT NOT NULL,
    PRIMARY KEY (track_key, level, from_seq)
  );

  CREATE TABLE traces (
    owner_id INTEGER NOT NULL,
    id TEXT NOT NULL,
    track_key INTEGER NOT NULL UNIQUE REFERENCES tracks,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'autoPaused', 'finished')),
    upload_state TEXT NOT NULL DEFAULT 'local'
      CHECK (upload_state IN ('local', 'uploading', 'uploaded', 'failed')),
    search_text TEXT NOT NULL,
    name TEXT NOT NULL,
    imported_name TEXT,
    description TEXT NOT NULL DEFAULT '',
    tags TEXT NOT NULL DEFAULT '[]',
    visibility TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    recorded_until_ms INTEGER,
    killed_at_ms INTEGER,
    duration_ms INTEGER NOT NULL DEFAULT 0,
    remote_id INTEGER,
    remote_status TEXT,
    last_error TEXT,
    content_hash TEXT,
    trim TEXT,
    trimmed_summary TEXT,
    outline TEXT NOT NULL DEFAULT '[]',
    PRIMARY KEY (owner_id, id)
  );
  CREATE UNIQUE INDEX one_active_trace ON traces ((state <> 'finished')) WHERE state <> 'finished';
  CREATE INDEX traces_by_start ON traces (owner_id, started_at_ms, id);
  CREATE INDEX traces_by_content ON traces (owner_id, content_hash);
  CREATE INDEX traces_uploading ON traces (upload_state) WHERE upload_state = 'uploading';

  CREATE TABLE markers (
    owner_id INTEGER NOT NULL,
    trace_id TEXT NOT NULL,
    id TEXT NOT NULL,
    time_ms INTEGER,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    ele REAL,
    preset TEXT,
    note TEXT NOT NULL,
    PRIMARY KEY (owner_id, trace_id, id),
    FOREIGN KEY (owner_id, trace_id) REFERENCES traces ON DELETE CASCADE
  );
`;
