-- Up Migration

-- The first three columns are those that rate-limiter-flexible writes. request_counts stays for
-- processes of release 1.0.0, which run beside newer ones in an upgrade and after a rollback.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint,
  expires_at timestamptz GENERATED ALWAYS AS (to_timestamp(expire / 1000.0)) STORED
);
