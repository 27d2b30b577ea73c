export default `ALTER TABLE traces ADD COLUMN losses TEXT NOT NULL DEFAULT '[]'`;
