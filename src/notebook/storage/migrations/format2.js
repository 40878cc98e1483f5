import { cleanName, nameKey, splitTags } from '../../text/cleaning';
import { searchFormOf } from '../../text/folding';
import { newId } from '../newId';
import { insert, update } from '../statements';

/** @import { Sql } from '../../ports' */

const NAME_TABLES = ['subjects', 'learningContents', 'reasons', 'tags'];

/**
 * What names were joined or split into: for each old id, the ids that take its place.
 * @typedef {Map<string, string[]>} Heirs
 */

/**
 * Spells and keys a table's names again. Of those that now share a key the oldest stands.
 * @param {Sql} sql
 * @param {string} table
 * @param {(name: string) => string[]} respell
 * @param {(row: any, heirs: Heirs) => Promise<unknown>} moveUsers Gets each row that is replaced.
 * @param {Heirs} [subjectHeirs]
 */
async function rekey(sql, table, respell, moveUsers, subjectHeirs) {
  const rows = await sql(`SELECT * FROM ${table} ORDER BY createdAt, rowid`);
  await sql(`UPDATE ${table} SET nameKey = ' ' || id`);
  const idOfKey = new Map();
  /** @type {Heirs} */
  const heirs = new Map();

  for (const row of rows) {
    const scope = subjectHeirs && { subjectId: subjectHeirs.get(row.subjectId)?.[0] ?? null };
    const ids = [];
    for (const [part, name] of respell(row.name).entries()) {
      const columns = { ...scope, name, nameKey: nameKey(name), searchKey: searchFormOf(name) };
      const key = `${scope?.subjectId} ${columns.nameKey}`;
      if (!idOfKey.has(key)) {
        const id = part === 0 ? row.id : newId();
        idOfKey.set(key, id);
        await (part === 0
          ? update(sql, table, id, columns)
          : insert(sql, table, [{ id, createdAt: row.createdAt, ...columns }]));
      }
      ids.push(idOfKey.get(key));
    }
    heirs.set(row.id, ids);
    if (ids.join() !== row.id) {
      await moveUsers(row, heirs);
    }
  }
  return heirs;
}

/**
 * Invisible characters no longer tell names apart, and tags split at more than commas.
 * @param {Sql} sql
 */
async function rekeyNames(sql) {
  /** @param {string} name */
  const unlessBlank = (name) => [cleanName(name)].filter(Boolean);

  /** @type {(column: string) => Parameters<typeof rekey>[3]} */
  const inItems = (column) => (row, heirs) =>
    sql(`UPDATE items SET ${column} = ? WHERE ${column} = ?`, [
      heirs.get(row.id)?.[0] ?? null,
      row.id,
    ]);

  /** @type {(links: string, column: string) => Parameters<typeof rekey>[3]} */
  const inLinks = (links, column) => async (row, heirs) => {
    const users = await sql(`DELETE FROM ${links} WHERE ${column} = ? RETURNING *`, [row.id]);
    for (const [part, id] of (heirs.get(row.id) ?? []).entries()) {
      const parts = users.map((user) => ({
        ...user,
        [column]: id,
        position: user.position + part,
      }));
      await insert(sql, links, parts, 'ON CONFLICT DO NOTHING');
    }
  };

  // Makes room among an item's tags for the parts of one, which has 30 characters at most.
  await sql('UPDATE itemTags SET position = position * 100');

  const subjects = await rekey(
    sql,
    'subjects',
    (name) => [cleanName(name) || '?'],
    inItems('subjectId'),
  );
  await rekey(sql, 'learningContents', unlessBlank, inItems('learningContentId'), subjects);
  await rekey(sql, 'reasons', unlessBlank, inLinks('itemReasons', 'reasonId'));
  await rekey(sql, 'tags', splitTags, inLinks('itemTags', 'tagId'));

  for (const table of [...NAME_TABLES].reverse()) {
    await sql(`DELETE FROM ${table} WHERE nameKey = ' ' || id`);
  }
}

/**
 * Search folds more, and finds names in their own tables.
 * @param {Sql} sql
 */
async function refoldItems(sql) {
  await sql('DELETE FROM itemSearch');
  for (let after = 0; ;) {
    const items = await sql(
      'SELECT seq, questionText, answerText, note FROM items WHERE seq > ? ORDER BY seq LIMIT 200',
      [after],
    );
    if (items.length === 0) {
      return;
    }
    const rows = items.map(({ seq, questionText, answerText, note }) => ({
      itemSeq: seq,
      text: searchFormOf([questionText, answerText, note].join('\n')),
    }));
    await insert(sql, 'itemSearch', rows);
    after = items[items.length - 1].seq;
  }
}

export const FORMAT_2 = [
  ...NAME_TABLES.flatMap((table) => [
    `ALTER TABLE ${table} ADD COLUMN searchKey TEXT NOT NULL DEFAULT ''`,
    `ALTER TABLE ${table} ADD COLUMN isKept INTEGER NOT NULL DEFAULT 0`,
  ]),
  rekeyNames,
  refoldItems,

  'CREATE INDEX sidesByOriginal ON sides (originalPath)',
  'CREATE INDEX sidesByEdited ON sides (editedPath)',
  'CREATE INDEX sidesByThumbnail ON sides (thumbnailPath)',
  'CREATE INDEX reviewsByTime ON reviews (reviewedAt)',
  `CREATE TABLE spareCopies (
    path TEXT PRIMARY KEY,
    writtenAt INTEGER NOT NULL,
    bytes BLOB NOT NULL
  ) STRICT`,

  // A draft says how its Editor was reached. One with a lone photo and no words began with it.
  `UPDATE draft SET json = json_set(json,
     '$.firstSideId', iif(json ->> 'isEdit' OR json ->> '$.sides[0].kind' IS NOT 'question',
                          NULL, json ->> '$.sides[0].id'),
     '$.openedAs', iif(NOT json ->> 'isEdit' AND json_array_length(json, '$.sides') = 1
                       AND json ->> '$.sides[0].kind' = 'question'
                       AND json ->> '$.values.questionText' = '', 'first', 'reopened'))
   WHERE json_valid(json)`,
];
