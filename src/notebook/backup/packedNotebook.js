/** What a backup holds beside its items: the names, the papers and the settings. */

import { LISTED_KINDS } from '../names/kinds';
import { ensureNames } from '../names/names';
import { cleanTitle } from '../print/design';
import { insertPaper, readPapers } from '../print/papers';
import { NO_ENTITLEMENT, readStoredSettings, writeSettings } from '../settings/settings';
import { LIST, list } from '../storage/statements';
import { cleanName, nameKey } from '../text/cleaning';

/** @import { PackedNotebook } from './manifestSchema' */
/** @import { Fields } from '../items/fields' */
/** @import { NameKind } from '../names/kinds' */
/** @import { Sql } from '../ports' */
/** @import { Transaction } from '../storage/database' */

/**
 * @param {Sql} sql
 * @returns {Promise<PackedNotebook>}
 */
export async function packNotebook(sql) {
  /** @param {string} select */
  const pack = async (select) =>
    (await sql(`${select} ORDER BY n.rowid`)).map(
      ({ nameKey: _key, searchKey, subjectId, isKept, ...name }) => ({
        ...name,
        isKept: isKept === 1,
      }),
    );
  // The time of the last backup is the archive's own.
  const { lastBackupAt, ...stored } = await readStoredSettings(sql);
  const settings = Object.fromEntries(
    Object.entries(stored).filter(([name]) => !(name in NO_ENTITLEMENT)),
  );
  return {
    subjects: await pack('SELECT * FROM subjects n'),
    learningContents: await pack(
      'SELECT n.*, s.name AS subject FROM learningContents n JOIN subjects s ON s.id = n.subjectId',
    ),
    reasons: await pack('SELECT * FROM reasons n'),
    tags: await pack('SELECT * FROM tags n'),
    papers: (await readPapers(sql)).reverse(),
    settings,
  };
}

/**
 * Creates those of the names that are new, with their own ids where these are free.
 * @param {Transaction} tx
 * @param {NameKind} kind
 * @param {{ id: string, name: string, isKept: boolean, createdAt: number }[]} names
 * @param {number} now
 */
async function restore(tx, kind, names, now) {
  const rows = await tx(`SELECT id FROM ${kind} WHERE id IN ${LIST}`, [
    list(names.map(({ id }) => id)),
  ]);
  const taken = new Set(rows.map(({ id }) => id));
  const wanted = names.map(({ id, name, isKept, ...rest }) => {
    const isFree = !taken.has(id);
    taken.add(id);
    return { ...rest, id: isFree ? id : undefined, name: cleanName(name), isKept: Number(isKept) };
  });
  return ensureNames(tx, kind, wanted, now);
}

/**
 * Restores the names that are kept or that the arriving items use.
 * @param {Transaction} tx
 * @param {PackedNotebook} packed
 * @param {Fields[]} arriving
 * @param {number} now
 */
export async function unpackNames(tx, packed, arriving, now) {
  /** @type {(subject: string | undefined, name: string) => string} */
  const keyOf = (subject = '', name) => `${nameKey(subject)}\n${nameKey(name)}`;
  /**
   * @template {{ name: string, isKept: boolean, subject?: string }} N
   * @param {N[]} names
   * @param {string[]} usedKeys
   */
  function needed(names, usedKeys) {
    const used = new Set(usedKeys);
    return names.filter(({ subject, name, isKept }) => isKept || used.has(keyOf(subject, name)));
  }
  /** @param {string[]} names */
  const keysOf = (names) => [...new Set(names)].map((name) => keyOf(undefined, name));

  const contents = needed(
    packed.learningContents,
    arriving.map(({ subject, learningContent }) => keyOf(subject, learningContent)),
  );
  const subjectKeys = keysOf([...arriving, ...contents].map(({ subject }) => subject));
  await restore(tx, 'subjects', needed(packed.subjects, subjectKeys), now);

  const owners = contents.map(({ subject }) => ({ name: cleanName(subject) }));
  const ownerIds = await ensureNames(tx, 'subjects', owners, now);
  const owned = contents.map(({ subject, ...name }, index) => ({
    ...name,
    subjectId: ownerIds[index],
  }));
  await restore(tx, 'learningContents', owned, now);

  for (const kind of LISTED_KINDS) {
    const usedKeys = keysOf(arriving.flatMap((fields) => fields[kind]));
    await restore(tx, kind, needed(packed[kind], usedKeys), now);
  }
}

/**
 * Adds the papers that are not here yet.
 * @param {Transaction} tx
 * @param {PackedNotebook} packed
 * @param {Map<string, string>} idsHere The id in this notebook of each item of the archive.
 */
export async function unpackPapers(tx, { papers }, idsHere) {
  const present = new Set((await tx('SELECT id FROM papers')).map(({ id }) => id));
  for (const paper of papers.filter(({ id }) => !present.has(id))) {
    const here = paper.itemIds.flatMap((id, n) => {
      const itemId = idsHere.get(id);
      return itemId
        ? { itemId, number: paper.numbers?.[n] ?? n + 1, reviewId: paper.reviewIds[n] }
        : [];
    });
    const once = [...new Map(here.map((question) => [question.itemId, question])).values()];
    const questions = {
      itemIds: once.map(({ itemId }) => itemId),
      numbers: once.map(({ number }) => number),
      reviewIds: once.map(({ reviewId }) => reviewId),
    };
    await insertPaper(tx, { ...paper, title: cleanTitle(paper.title), ...questions });
  }
}

/**
 * Only a notebook that was empty is being restored, and so counts as backed up: another's backup
 * must not change the language. What has been set on this device stands.
 * @param {Transaction} tx
 * @param {PackedNotebook} packed
 * @param {number} exportedAt
 */
export async function unpackSettings(tx, { settings }, exportedAt) {
  if ((await tx('SELECT 1 FROM items LIMIT 1')).length === 0) {
    const own = await readStoredSettings(tx);
    await writeSettings(tx, { ...settings, ...own, lastBackupAt: exportedAt });
  }
}
