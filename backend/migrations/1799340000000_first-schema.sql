-- Up Migration

CREATE TABLE users (
  id bigint PRIMARY KEY, -- the OpenStreetMap user id
  sync_document bytea -- settings and zones, encrypted
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  osm_token_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE uploads (
  user_id bigint NOT NULL REFERENCES users ON DELETE CASCADE,
  file_name text NOT NULL,
  attempt_id uuid, -- the only attempt that may still complete the file
  delivered_at timestamptz, -- set just before the file's last bytes leave for OpenStreetMap
  remote_id bigint,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, file_name)
);
CREATE INDEX ON uploads (expires_at);

-- The rest is short-lived and safe to lose in a crash, so it skips the write-ahead log.

CREATE UNLOGGED TABLE tickets (
  id bigint GENERATED ALWAYS AS IDENTITY,
  holder uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  queue text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON tickets (queue, id);

CREATE UNLOGGED TABLE request_counts (
  key text PRIMARY KEY,
  hits integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE UNLOGGED TABLE nearby_pages (
  key text PRIMARY KEY,
  gzipped_json bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE UNLOGGED TABLE download_pauses (
  expires_at timestamptz NOT NULL
);
