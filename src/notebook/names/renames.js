/** Each rename, merge and deletion of a name is recorded, for the items that were elsewhere at the time. */

import { NAME_KINDS } from './kinds';
import { insert } from '../storage/statements';
import { distinctNames, nameKey } from '../text/cleaning';

/** @import { NameKind } from './kinds' */
/** @import { Fields } from '../items/fields' */
/** @import { Sql } from '../ports' */

/**
 * @typedef {object} NameChange
 * @property {NameKind} kind
 * @property {string} subject Of a learning content, and otherwise empty.
 * @property {string} oldName
 * @property {string} newName Empty for a deletion. For a merge, the name that stays.
 */

/** @typedef {NameChange & { id: string, stamp: import('../stamps').Stamp }} Rename */

/** @type {(a: string, b: string) => boolean} */
export const isSameName = (a, b) => a === b || nameKey(a) === nameKey(b);

/**
 * The field of an item that holds names of a kind.
 * @param {NameKind} kind
 */
export const fieldOf = (kind) =>
  kind === 'reasons' || kind === 'tags' ? kind : NAME_KINDS[kind].singular;

/**
 * @template {Pick<Fields, 'subject' | 'learningContent' | 'reasons' | 'tags'>} Named
 * @param {Named} fields
 * @param {NameChange} change
 * @returns {Named}
 */
export function renameIn(fields, { kind, subject, oldName, newName }) {
  /** @param {string} name */
  const rename = (name) => (isSameName(name, oldName) ? newName : name);
  const field = fieldOf(kind);
  if (field === 'reasons' || field === 'tags') {
    return { ...fields, [field]: distinctNames(fields[field].map(rename)) };
  }
  const isInScope = !subject || isSameName(subject, fields.subject);
  return isInScope ? { ...fields, [field]: rename(fields[field]) } : fields;
}

/** @type {(tx: Sql, renames: Rename[]) => Promise<void>} */
export const writeRenames = (tx, renames) => insert(tx, 'renames', renames);

/**
 * In the order in which this notebook made or learned of them.
 * @param {Sql} sql
 * @param {number} [afterSeq]
 * @returns {Promise<Rename[]>}
 */
export const readRenames = (sql, afterSeq = 0) =>
  sql('SELECT id, stamp, kind, subject, oldName, newName FROM renames WHERE seq > ? ORDER BY seq', [
    afterSeq,
  ]);
