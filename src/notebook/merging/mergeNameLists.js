/** Each notebook takes the renames that it has not seen. Then names of the same spelling are one. */

import { lastStampOf } from '../items/records';
import { byKind, KINDS_IN_ORDER } from '../names/nameRecords';
import { fieldOf, isSameName, renameIn } from '../names/renames';
import { byStamp, winnerOf } from '../stamps';
import { idFrom } from '../storage/newId';
import { nameKey } from '../text/cleaning';

/** @import { ItemRecord } from '../items/records' */
/** @import { NameKind } from '../names/kinds' */
/** @import { NameRecord, NameRecords } from '../names/nameRecords' */
/** @import { Rename } from '../names/renames' */
/** @typedef {{ names: NameRecords, renames: Rename[] }} Named */

/**
 * An item's fields after renames that it has missed. A deleted name stays on one that was given it later.
 * @type {<F extends ItemRecord['fields']>(fields: F, stamps: ItemRecord['stamps'], renames: Rename[]) => F}
 */
export const renameFields = (fields, stamps, renames) =>
  renames
    .filter(
      ({ kind, newName, stamp }) =>
        newName || (kind !== 'subjects' && stamp > lastStampOf(stamps, fieldOf(kind))),
    )
    .reduce((before, rename) => renameIn(before, rename), fields);

/** @type {(record: ItemRecord, renames: Rename[]) => ItemRecord} */
export const renamed = (record, renames) => ({
  ...record,
  fields: renameFields(record.fields, record.stamps, renames),
});

/** @type {(rename: Rename, kind: NameKind, name: { name: string, subject?: string }) => boolean} */
const isAbout = (rename, kind, { name, subject = '' }) =>
  rename.kind === kind && isSameName(rename.oldName, name) && isSameName(rename.subject, subject);

/**
 * What a name, and the subject that it belongs to, are called after a rename.
 * @type {<N extends { name: string, subject?: string }>(kind: NameKind, name: N, rename: Rename) => N}
 */
function calledAfter(kind, name, rename) {
  if (name.subject && isAbout(rename, 'subjects', { name: name.subject })) {
    return { ...name, subject: rename.newName };
  }
  return isAbout(rename, kind, name) ? { ...name, name: rename.newName } : name;
}

/** @type {(names: NameRecords, rename: Rename) => NameRecords} */
const renameNames = (names, rename) =>
  byKind((kind) =>
    names[kind].map((name) => {
      const next = calledAfter(kind, name, rename);
      const isDeleted = next.name === '' || next.subject === '';
      // It goes as any other does, when no item uses it.
      return isDeleted ? { ...name, isKept: name.isKept && name.stamp > rename.stamp } : next;
    }),
  );

/** @type {(renames: Rename[], others: Rename[]) => Rename[]} */
function notIn(renames, others) {
  const ids = new Set(others.map(({ id }) => id));
  return renames.filter(({ id }) => !ids.has(id)).sort(byStamp);
}

/**
 * A rename that arrives leads to a name, which the notebook may have renamed meanwhile.
 * @type {(arriving: Rename, own: Rename[]) => Rename}
 */
function following(arriving, own) {
  const { name, subject } = own
    .filter(({ newName }) => newName)
    .reduce((target, rename) => calledAfter(arriving.kind, target, rename), {
      name: arriving.newName,
      subject: arriving.subject,
    });
  return { ...arriving, subject, newName: name };
}

/**
 * The renames that give a name the spelling that it has elsewhere, where that is the later one. Two
 * devices may have renamed it differently, and release 0.2.0 recorded no renames.
 * @type {(names: NameRecords, others: NameRecords, kind: NameKind) => Rename[]}
 */
function catchUp(names, others, kind) {
  const byId = new Map(others[kind].map((other) => [other.id, other]));
  return names[kind].flatMap((name) => {
    const other = byId.get(name.id);
    const isOutdated =
      other && !isSameName(name.name, other.name) && winnerOf(name, other, rankOf) === other;
    const { id, subject = '', name: oldName } = name;
    return isOutdated
      ? { id, stamp: other.stamp, kind, subject, oldName, newName: other.name }
      : [];
  });
}

/**
 * The later change wins, and of two names that were never changed, the older.
 * @param {NameRecord} name
 */
const rankOf = ({ stamp, createdAt }) => [stamp, -createdAt];

/** @param {NameRecord} name */
const keyOf = ({ subject = '', name }) => `${nameKey(subject)}\n${nameKey(name)}`;

/**
 * Puts first the names that are spelled as they were stored. Their items are not rewritten, so they
 * must keep their ids.
 * @type {(names: NameRecord[], stored: NameRecord[]) => NameRecord[]}
 */
function unrenamedFirst(names, stored) {
  const storedKeys = new Map(stored.map((name) => [name.id, keyOf(name)]));
  const renamedOnes = new Set(names.filter((name) => keyOf(name) !== storedKeys.get(name.id)));
  return [...names.filter((name) => !renamedOnes.has(name)), ...renamedOnes];
}

/**
 * One name for each spelling. It has the id of the first.
 * @type {(names: NameRecord[]) => NameRecord[]}
 */
function joinSameNames(names) {
  /** @type {Map<string, NameRecord>} */
  const byKey = new Map();
  const ids = new Set();
  for (const name of names) {
    const key = keyOf(name);
    const first = byKey.get(key);
    const id = first?.id ?? (ids.has(name.id) ? idFrom(name.id + key) : name.id);
    const winner = first ? winnerOf(first, name, rankOf, (each) => [each.name, each.colour]) : name;
    byKey.set(key, { ...winner, id, isKept: name.isKept || Boolean(first?.isKept) });
    ids.add(id);
  }
  return [...byKey.values()];
}

/**
 * @param {Named} here
 * @param {Named} there
 * @returns {Named & Record<'forHere' | 'forThere', Rename[]>} Of the renames, only those that are new
 *   here. `forHere` and `forThere` are what the items of each notebook must go through.
 */
export function mergeNameLists(here, there) {
  const [newHere, newThere] = [
    notIn(there.renames, here.renames),
    notIn(here.renames, there.renames),
  ];
  const forHere = newHere.map((rename) => following(rename, newThere));
  const forThere = newThere.map((rename) => following(rename, newHere));
  let own = forHere.reduce(renameNames, here.names);
  let others = forThere.reduce(renameNames, there.names);
  for (const kind of KINDS_IN_ORDER) {
    const [ownLate, othersLate] = [catchUp(own, others, kind), catchUp(others, own, kind)];
    own = ownLate.reduce(renameNames, own);
    others = othersLate.reduce(renameNames, others);
    forHere.push(...ownLate);
    forThere.push(...othersLate);
  }

  const names = byKind((kind) =>
    joinSameNames([...unrenamedFirst(own[kind], here.names[kind]), ...others[kind]]),
  );
  const subjects = new Map(names.subjects.map(({ name }) => [nameKey(name), name]));
  names.learningContents = names.learningContents.flatMap((content) => {
    const subject = subjects.get(nameKey(content.subject ?? ''));
    return subject ? { ...content, subject } : [];
  });
  return { names, renames: newHere, forHere, forThere };
}
