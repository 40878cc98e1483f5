import { historyLeadingTo } from '../../schedule/history';
import { groupedBy, insert } from '../statements';

/** @import { Sql } from '../../ports' */

const ITEMS_PER_READ = 500;

/** @param {string} time A column or an expression. */
const stampAt = (time) => `min(${time} * 1000, 8000000000000000)`;

/**
 * Gives each item the history that replays to exactly the schedule that it has.
 * @param {Sql} sql
 */
async function recordSchedules(sql) {
  for (let after = 0; ;) {
    const items = await sql(
      `SELECT seq, createdAt, updatedAt, state, stars, intervalDays, streakHigh, streakFive, dueDay
       FROM items WHERE seq > ? ORDER BY seq LIMIT ${ITEMS_PER_READ}`,
      [after],
    );
    if (items.length === 0) {
      return;
    }
    const last = items[items.length - 1].seq;
    const reviews = await sql(
      `SELECT itemSeq, id, stamp, day, stars, intervalAfter FROM reviews
       WHERE itemSeq > ? AND itemSeq <= ?`,
      [after, last],
    );
    const reviewsOf = groupedBy(reviews, 'itemSeq');
    const histories = items.map((item) =>
      historyLeadingTo({ ...item, reviews: reviewsOf(item.seq) }),
    );
    await sql(`UPDATE items SET addedDay = value ->> 1 FROM json_each(?) WHERE seq = value ->> 0`, [
      JSON.stringify(histories.map(({ addedDay }, n) => [items[n].seq, addedDay])),
    ]);
    const events = histories.flatMap((history, n) =>
      history.events.map(({ id, stamp, ...change }) => ({
        itemSeq: items[n].seq,
        id,
        stamp,
        change: JSON.stringify(change),
      })),
    );
    await insert(sql, 'scheduleEvents', events);
    after = last;
  }
}

/** What merging needs, Recently deleted, and what the automatic backup has written. */
export const FORMAT_11 = [
  `ALTER TABLE items ADD COLUMN addedDay TEXT NOT NULL DEFAULT ''`,
  `ALTER TABLE items ADD COLUMN stamps TEXT NOT NULL DEFAULT '{}'`,
  'ALTER TABLE items ADD COLUMN changeStamp INTEGER NOT NULL DEFAULT 0',
  `UPDATE items SET changeStamp = ${stampAt('updatedAt')},
     stamps = json_object('base', json_array(updatedAt - 253402300800000))`,
  'CREATE INDEX itemsByChange ON items (changeStamp)',
  `INSERT INTO settings SELECT 'lastBackupStamp', ${stampAt('CAST(json AS INTEGER)')}
   FROM settings WHERE name = 'lastBackupAt'`,

  'ALTER TABLE reviews ADD COLUMN stamp INTEGER NOT NULL DEFAULT 0',
  `UPDATE reviews SET stamp = ${stampAt('reviewedAt')}`,
  `CREATE TABLE scheduleEvents (
    itemSeq INTEGER NOT NULL REFERENCES items ON DELETE CASCADE,
    id TEXT NOT NULL,
    stamp INTEGER NOT NULL,
    change TEXT NOT NULL,
    PRIMARY KEY (itemSeq, id)
  ) STRICT, WITHOUT ROWID`,
  recordSchedules,

  `CREATE TABLE clock (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last INTEGER NOT NULL,
    lead INTEGER NOT NULL
  ) STRICT`,
  `INSERT INTO clock SELECT 1, max(stamp), 0 FROM (
     SELECT changeStamp AS stamp FROM items UNION ALL SELECT stamp FROM reviews
     UNION ALL SELECT stamp FROM scheduleEvents) HAVING count(*) > 0`,

  ...['subjects', 'learningContents', 'reasons', 'tags'].map(
    (table) => `ALTER TABLE ${table} ADD COLUMN stamp INTEGER NOT NULL DEFAULT 0`,
  ),
  `CREATE TABLE renames (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    stamp INTEGER NOT NULL,
    kind TEXT NOT NULL,
    subject TEXT NOT NULL,
    oldName TEXT NOT NULL,
    newName TEXT NOT NULL
  ) STRICT`,

  // A question keeps its place while its item is away.
  'ALTER TABLE papers ADD COLUMN stamp INTEGER NOT NULL DEFAULT 0',
  `CREATE TABLE paperPlaces (
    paperId TEXT NOT NULL REFERENCES papers ON DELETE CASCADE,
    number INTEGER NOT NULL,
    itemId TEXT NOT NULL,
    reviewId TEXT,
    markStamp INTEGER NOT NULL,
    PRIMARY KEY (paperId, number)
  ) STRICT, WITHOUT ROWID`,
  'INSERT INTO paperPlaces SELECT paperId, position + 1, itemId, reviewId, 0 FROM paperItems',
  'DROP TABLE paperItems',

  'CREATE TABLE deletions (id TEXT PRIMARY KEY, stamp INTEGER NOT NULL) STRICT, WITHOUT ROWID',
  `CREATE TABLE deletedItems (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    deletedAt INTEGER NOT NULL,
    isReplaced INTEGER NOT NULL,
    colour TEXT,
    renameSeq INTEGER NOT NULL,
    record TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX deletedItemsByTime ON deletedItems (deletedAt)',
  `CREATE TABLE deletedFiles (
    deletedSeq INTEGER NOT NULL REFERENCES deletedItems ON DELETE CASCADE,
    path TEXT NOT NULL,
    PRIMARY KEY (deletedSeq, path)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX deletedFilesByPath ON deletedFiles (path)',

  'CREATE TABLE backedUpFiles (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
];
