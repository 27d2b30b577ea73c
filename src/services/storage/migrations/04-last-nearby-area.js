export default `
  CREATE TABLE nearby_pages (
    owner_id INTEGER NOT NULL,
    position INTEGER NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (owner_id, position)
  );
`;
