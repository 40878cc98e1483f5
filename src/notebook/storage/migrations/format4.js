/** @import { Sql } from '../../ports' */

/** @param {Sql} sql */
async function extendDraft(sql) {
  const sides = await sql(
    `SELECT side.fullkey AS at FROM draft, json_each(iif(json_valid(draft.json), draft.json, '{}'), '$.sides') side`,
  );
  for (const { at } of sides) {
    await sql('UPDATE draft SET json = json_set(json, ?, NULL, ?, json(?), ?, json_array())', [
      `${at}.corners`,
      `${at}.isCleaned`,
      'false',
      `${at}.strokes`,
    ]);
  }
}

/** Straightening, Clean paper and pen strokes. */
export const FORMAT_4 = [
  'ALTER TABLE sides ADD COLUMN corners TEXT',
  'ALTER TABLE sides ADD COLUMN isCleaned INTEGER NOT NULL DEFAULT 0',
  `CREATE TABLE strokes (
    id TEXT NOT NULL,
    sideId TEXT NOT NULL REFERENCES sides ON DELETE CASCADE,
    position INTEGER NOT NULL,
    colour TEXT NOT NULL,
    width REAL NOT NULL,
    isHighlighter INTEGER NOT NULL,
    isHidden INTEGER NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (sideId, position)
  ) STRICT`,
  extendDraft,
];
