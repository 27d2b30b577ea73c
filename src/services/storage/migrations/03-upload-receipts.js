export default `
  ALTER TABLE traces ADD COLUMN upload_key TEXT;
  ALTER TABLE traces ADD COLUMN receipts TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE traces ADD COLUMN unanswered_at_ms INTEGER;
  ALTER TABLE traces ADD COLUMN last_error_details TEXT;
  ALTER TABLE traces ADD COLUMN edited_at_ms INTEGER;

  -- Nothing says how far these got, so they may be online until a look-up has shown otherwise.
  UPDATE traces SET unanswered_at_ms = 0 WHERE upload_state IN ('uploading', 'failed');
`;
