/** Erased handwriting. */
export const FORMAT_5 = [
  'ALTER TABLE sides ADD COLUMN erasedPath TEXT',
  'ALTER TABLE sides ADD COLUMN writtenPath TEXT',
  `ALTER TABLE sides ADD COLUMN erasedAreas TEXT NOT NULL DEFAULT '[]'`,
  'CREATE INDEX sidesByErased ON sides (erasedPath) WHERE erasedPath IS NOT NULL',
  'CREATE INDEX sidesByWritten ON sides (writtenPath) WHERE writtenPath IS NOT NULL',
  `CREATE TABLE patches (
    originalPath TEXT NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    edge INTEGER NOT NULL,
    png BLOB,
    PRIMARY KEY (originalPath, x, y)
  ) STRICT`,
  `UPDATE draft SET json = json_set(json, '$.sides', json((
     SELECT json_group_array(
       json_set(value, '$.erasedPath', NULL, '$.erasedAreas', json_array(), '$.brushStrokes', json_array())
       ORDER BY key)
     FROM json_each(draft.json, '$.sides') WHERE type = 'object')))
   WHERE iif(json_valid(json), json_type(json, '$.sides') = 'array', 0)`,
];
