// Search learnt these spellings in this step. They are written out, since a step never changes.
const SPELLINGS = [
  ...Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l' }),
  ...Object.entries({ đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ς: 'σ' }),
  ...["''", ...'`´‘’ʻʼ′'].map((apostrophe) => [apostrophe, '']),
  ...[...'‐‑‒–—―−'].map((dash) => [dash, '-']),
];

const respell = ([from, to]) =>
  `UPDATE traces SET search_text = replace(search_text, '${from}', '${to}')
   WHERE instr(search_text, '${from}') > 0;`;

export default `
  ALTER TABLE traces ADD COLUMN import_origin TEXT;
  ALTER TABLE traces ADD COLUMN imported_words TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE traces ADD COLUMN upload_hold TEXT;
  CREATE INDEX unchecked_imports ON traces (owner_id) WHERE import_origin IS NOT NULL;
  ${SPELLINGS.map(respell).join('\n')}
`;
