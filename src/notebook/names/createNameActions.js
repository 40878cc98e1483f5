import { NAME_KINDS } from './kinds';
import { deleteName, mergeNames, saveName, validName } from './nameQueries';
import { nameKey } from '../text/cleaning';

/** @import { ListedName } from './nameQueries' */
/** @import { NameKind } from './kinds' */
/** @import { FormValues } from '../items/fields' */

/**
 * @param {FormValues} values
 * @param {NameKind} kind
 * @param {ListedName} old
 * @param {string} name Empty takes it away.
 * @returns {Partial<FormValues>}
 */
function renameIn(values, kind, old, name) {
  /** @param {string} each */
  const rename = (each) => (nameKey(each) === nameKey(old.name) ? name : each);
  if (kind === 'reasons' || kind === 'tags') {
    return { [kind]: values[kind].map(rename).filter(Boolean) };
  }
  const field = NAME_KINDS[kind].singular;
  const isInScope = !old.subject || nameKey(old.subject) === nameKey(values.subject);
  return isInScope ? { [field]: rename(values[field]) } : {};
}

/**
 * Creates, renames, merges and deletes names. A draft holds names as text, so it follows along:
 * saving it would otherwise bring the old one back.
 * @param {Pick<import('../openNotebook').Parts, 'db' | 'device' | 'drafts' | 'reservedSpace'>} parts
 */
export function createNameActions({ db, device, drafts, reservedSpace }) {
  /** @type {(kind: NameKind, old: ListedName, name: string) => Promise<void>} */
  async function follow(kind, old, name) {
    if (drafts.getState().hasWork) {
      await drafts.changeEveryForm((values) => ({
        ...values,
        ...renameIn(values, kind, old, name),
      }));
    }
  }

  return {
    /**
     * @param {NameKind} kind
     * @param {{ name: string, colour?: string, subjectId?: string }} wanted
     * @param {ListedName} [old] The name to change. Without it, one is created.
     */
    async saveName(kind, wanted, old) {
      await db.write((tx) => saveName(tx, device.now(), kind, { ...wanted, id: old?.id }));
      if (old) {
        await follow(kind, old, validName(kind, wanted.name));
      }
    },

    /** @type {(kind: NameKind, from: ListedName, into: ListedName) => Promise<void>} */
    async mergeNames(kind, from, into) {
      await db.write((tx) => mergeNames(tx, kind, from.id, into.id));
      await follow(kind, from, into.name);
    },

    /** @type {(kind: NameKind, old: ListedName) => Promise<void>} */
    async deleteName(kind, old) {
      await reservedSpace.write((tx) => deleteName(tx, kind, old.id));
      await follow(kind, old, '');
    },
  };
}
