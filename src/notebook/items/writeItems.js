import { readRecords } from './readItems';
import { recordOf } from './records';
import { LISTED_KINDS, NAME_KINDS } from '../names/kinds';
import { deleteUnusedNames, ensureNames, respellNamesOf } from '../names/names';
import { removeSides, writeSides } from '../pages/sideQueries';
import { readHistories, writeSteps } from '../review/historyQueries';
import { replay } from '../schedule/history';
import { takeMoment } from '../storage/clock';
import { insert, LIST, list, upsert } from '../storage/statements';
import { searchFormOf } from '../text/folding';

/** @import { Fields } from './fields' */
/** @import { ItemContent, ItemRecord } from './records' */
/** @import { Moment } from '../storage/clock' */
/** @import { Transaction } from '../storage/database' */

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
 * Adds or rewrites any number of items, exactly as given. Names that this leaves unused are the
 * caller's to delete.
 * @param {Transaction} tx
 * @param {ItemRecord[]} records
 * @param {Moment} moment
 */
export async function writeRecords(tx, records, { now, stamp }) {
  if (records.length === 0) {
    return;
  }
  const existing = await tx(`SELECT id, seq FROM items WHERE id IN ${LIST}`, [
    list(records.map(({ id }) => id)),
  ]);
  const seqOf = new Map(existing.map(({ id, seq }) => [id, seq]));
  const seqs = [...seqOf.values()];
  let [{ lastSeq }] = await tx('SELECT coalesce(max(seq), 0) AS lastSeq FROM items');
  const histories = seqs.length > 0 ? await readHistories(tx, seqs) : new Map();
  const items = records.map((record) => {
    const seq = seqOf.get(record.id) ?? ++lastSeq;
    return { ...record, seq, stored: histories.get(seq) };
  });
  if (seqs.length > 0) {
    for (const table of ['itemReasons', 'itemTags', 'itemSearch']) {
      await tx(`DELETE FROM ${table} WHERE itemSeq IN ${LIST}`, [list(seqs)]);
    }
    await removeSides(tx, seqs);
  }

  const categories = await ensureCategories(
    tx,
    items.map(({ fields }) => fields),
    now,
  );
  const rows = items.map(({ seq, id, fields, stamps, history }, index) => {
    const { subject, learningContent, reasons, tags, ...texts } = fields;
    const { reviews, events, ...times } = history;
    return {
      item: {
        ...{ seq, id, ...categories[index], ...texts, ...times, ...replay(history) },
        ...{ stamps: JSON.stringify(stamps), changeStamp: stamp },
      },
      // Search words hold no line break, so none can match across two fields.
      search: { itemSeq: seq, text: searchFormOf(Object.values(texts).join('\n')) },
    };
  });

  await upsert(
    tx,
    'items',
    rows.map(({ item }) => item),
    ['seq', 'id'],
  );
  await insert(
    tx,
    'itemSearch',
    rows.map(({ search }) => search),
  );
  await writeSteps(tx, items);
  for (const kind of LISTED_KINDS) {
    await writeListedNames(tx, kind, items, now);
  }
  await writeSides(tx, items);
  tx.report('items', [...seqOf.keys()]);
}

/**
 * Stores what the learner has saved: new items, which are due today, and edits.
 * @param {Transaction} tx
 * @param {ItemContent[]} contents
 * @param {number} now
 */
export async function writeItems(tx, contents, now) {
  const moment = await takeMoment(tx, now);
  const ids = contents.map(({ id }) => id);
  const rows = await tx(`SELECT id, seq FROM items WHERE id IN ${LIST}`, [list(ids)]);
  const seqOf = new Map(rows.map(({ id, seq }) => [id, seq]));
  const stored = rows.length > 0 ? await readRecords(tx, ids) : [];

  for (const { id, fields } of contents.filter((content) => seqOf.has(content.id))) {
    const { subject, learningContent, reasons, tags } = fields;
    const spellings = { subjects: [subject], learningContents: [learningContent], reasons, tags };
    await respellNamesOf(tx, seqOf.get(id), spellings, moment.stamp);
  }
  const records = contents.map((content) =>
    recordOf(
      content,
      stored.find(({ id }) => id === content.id),
      moment,
    ),
  );
  await writeRecords(tx, records, moment);
  if (stored.length > 0) {
    await deleteUnusedNames(tx);
  }
}

/**
 * Takes items out of the notebook. Names that this leaves unused are the caller's to delete.
 * @param {Transaction} tx
 * @param {string[]} ids
 */
export async function removeItems(tx, ids) {
  const items = await tx(`SELECT seq FROM items WHERE id IN ${LIST}`, [list(ids)]);
  const seqs = items.map(({ seq }) => seq);
  await removeSides(tx, seqs);
  await tx(`DELETE FROM items WHERE seq IN ${LIST}`, [list(seqs)]);
  tx.report('items', ids);
}
