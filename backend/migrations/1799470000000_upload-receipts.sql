-- Up Migration

-- The client's name for the request whose file was delivered. Set together with delivered_at.
ALTER TABLE uploads ADD COLUMN receipt_id uuid;
