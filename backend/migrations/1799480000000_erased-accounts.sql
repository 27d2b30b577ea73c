-- Up Migration

-- Tells a phone, as it signs in, whether the user's data was erased since it last did.
ALTER TABLE users ADD COLUMN stored_since timestamptz NOT NULL DEFAULT 'epoch';
ALTER TABLE users ALTER COLUMN stored_since SET DEFAULT now();

-- The random ids of sessions that an erasure ended, with no link to a user.
CREATE TABLE erased_sessions (
  id uuid PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON erased_sessions (expires_at);
