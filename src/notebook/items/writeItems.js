import { dayOf } from '../days';
import { LISTED_KINDS, NAME_KINDS } from '../names/kinds';
import { deleteUnusedNames, ensureNames, respellNamesOf } from '../names/names';
import { removeSides, writeSides } from '../pages/sideQueries';
import { freshSchedule } from '../review/schedule';
import { insert, LIST, list } from '../storage/statements';
import { searchFormOf } from '../text/folding';

/** @import { Fields } from './fields' */
/** @import { SavedSide } from '../pages/sides' */
/** @import { Review } from '../review/reviews' */
/** @import { Schedule } from '../review/schedule' */
/** @import { Transaction } from '../storage/database' */

/**
 * An item to write. Without a past, a new one is made now and is due today. One that exists keeps
 * its own past.
 * @template [S=SavedSide]
 * @typedef {object} ItemRecord
 * @property {string} id
 * @property {Fields} fields
 * @property {S[]} sides
 * @property {Schedule & { createdAt: number, updatedAt: number, reviews: Review[] }} [past]
 */

const ON_EDIT = `ON CONFLICT (seq) DO UPDATE SET
  subjectId = excluded.subjectId, learningContentId = excluded.learningContentId,
  questionText = excluded.questionText, answerText = excluded.answerText, note = excluded.note,
  updatedAt = excluded.updatedAt`;

/**
 * @param {Transaction} tx
 * @param {Pick<Fields, 'subject' | 'learningContent'>[]} all
 * @param {number} now
 */
export async function ensureCategories(tx, all, now) {
  const subjects = all.map(({ subject }) => ({ name: subject }));
  const subjectIds = await ensureNames(tx, 'subjects', subjects, now);
  const contents = all.flatMap(({ learningContent: name }, index) =>
    name ? [{ name, subjectId: subjectIds[index] }] : [],
  );
  const contentIds = (await ensureNames(tx, 'learningContents', contents, now)).values();
  return all.map(({ learningContent }, index) => ({
    subjectId: subjectIds[index],
    learningContentId: (learningContent && contentIds.next().value) || null,
  }));
}

/**
 * @param {Transaction} tx
 * @param {'reasons' | 'tags'} kind
 * @param {{ seq: number, fields: Fields }[]} items
 * @param {number} now
 */
async function writeListedNames(tx, kind, items, now) {
  const { usedIn, column } = NAME_KINDS[kind];
  const names = items.flatMap(({ fields }) => fields[kind].map((name) => ({ name })));
  const ids = await ensureNames(tx, kind, names, now);
  const links = items
    .flatMap(({ seq, fields }) => fields[kind].map((_, position) => ({ itemSeq: seq, position })))
    .map((link, index) => ({ ...link, [column]: ids[index] }));
  await insert(tx, usedIn, links);
}

/**
 * Takes from items all that an edit replaces.
 * @param {Transaction} tx
 * @param {{ seq: number, fields: Fields }[]} items
 */
async function clearForEdit(tx, items) {
  const seqs = items.map(({ seq }) => seq);
  for (const { seq, fields } of items) {
    const { subject, learningContent, reasons, tags } = fields;
    const spellings = { subjects: [subject], learningContents: [learningContent], reasons, tags };
    await respellNamesOf(tx, seq, spellings);
  }
  for (const table of ['itemReasons', 'itemTags', 'itemSearch']) {
    await tx(`DELETE FROM ${table} WHERE itemSeq IN ${LIST}`, [list(seqs)]);
  }
  await removeSides(tx, seqs);
}

/**
 * Adds or rewrites any number of items.
 * @param {Transaction} tx
 * @param {ItemRecord[]} records
 * @param {number} now
 */
export async function writeItems(tx, records, now) {
  const existing = await tx(`SELECT id, seq FROM items WHERE id IN ${LIST}`, [
    list(records.map(({ id }) => id)),
  ]);
  const seqOf = new Map(existing.map(({ id, seq }) => [id, seq]));
  let [{ lastSeq }] = await tx('SELECT coalesce(max(seq), 0) AS lastSeq FROM items');
  const items = records.map((record) => ({ ...record, seq: seqOf.get(record.id) ?? ++lastSeq }));
  const edited = items.filter(({ id }) => seqOf.has(id));
  if (edited.length > 0) {
    await clearForEdit(tx, edited);
  }

  const categories = await ensureCategories(
    tx,
    items.map(({ fields }) => fields),
    now,
  );
  const fresh = { ...freshSchedule(dayOf(now)), createdAt: now, updatedAt: now, reviews: [] };
  const rows = items.map(({ seq, id, fields, past = fresh }, index) => {
    const { subject, learningContent, reasons, tags, ...texts } = fields;
    const { reviews, ...schedule } = past;
    return {
      item: { seq, id, ...categories[index], ...texts, ...schedule },
      // Search words hold no line break, so none can match across two fields.
      search: { itemSeq: seq, text: searchFormOf(Object.values(texts).join('\n')) },
      reviews: seqOf.has(id) ? [] : reviews.map((review) => ({ ...review, itemSeq: seq })),
    };
  });

  await insert(
    tx,
    'items',
    rows.map(({ item }) => item),
    ON_EDIT,
  );
  await insert(
    tx,
    'itemSearch',
    rows.map(({ search }) => search),
  );
  await insert(
    tx,
    'reviews',
    rows.flatMap(({ reviews }) => reviews),
  );
  for (const kind of LISTED_KINDS) {
    await writeListedNames(tx, kind, items, now);
  }
  await writeSides(tx, items);
  if (edited.length > 0) {
    await deleteUnusedNames(tx);
  }
  tx.report('items', [...seqOf.keys()]);
}

/**
 * @param {Transaction} tx
 * @param {string[]} ids
 */
export async function deleteItems(tx, ids) {
  const items = await tx(`SELECT seq FROM items WHERE id IN ${LIST}`, [list(ids)]);
  const seqs = items.map(({ seq }) => seq);
  await removeSides(tx, seqs);
  await tx(`DELETE FROM items WHERE seq IN ${LIST}`, [list(seqs)]);
  await deleteUnusedNames(tx);
  tx.report('items', ids);
}
