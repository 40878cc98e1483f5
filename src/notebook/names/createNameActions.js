import { deleteName, mergeNames, saveName, validName } from './nameQueries';
import { isSameName, renameIn, writeRenames } from './renames';
import { takeMoment } from '../storage/clock';
import { newId } from '../storage/newId';
import { update } from '../storage/statements';

/** @import { NameKind } from './kinds' */
/** @import { ListedName } from './nameQueries' */
/** @import { Parts } from '../openNotebook' */
/** @import { Moment } from '../storage/clock' */
/** @import { Transaction } from '../storage/database' */

/**
 * Creates, renames, merges and deletes names.
 * @param {Pick<Parts, 'db' | 'device' | 'drafts' | 'reservedSpace'>} parts
 */
export function createNameActions({ db, device, drafts, reservedSpace }) {
  /**
   * Changes a name that exists, and records that. A draft holds names as text, so it follows along:
   * saving it would otherwise bring the old one back.
   * @param {NameKind} kind
   * @param {ListedName} old
   * @param {string} newName Empty takes it away.
   * @param {(tx: Transaction, moment: Moment) => Promise<void>} work
   */
  async function change(kind, old, newName, work) {
    const nameChange = { kind, subject: old.subject ?? '', oldName: old.name, newName };
    await (newName ? db : reservedSpace).write(async (tx) => {
      const moment = await takeMoment(tx, device.now());
      if (!isSameName(old.name, newName)) {
        await writeRenames(tx, [{ ...nameChange, id: newId(), stamp: moment.stamp }]);
      }
      await work(tx, moment);
    });
    if (drafts.getState().hasWork) {
      await drafts.changeEveryForm((values) => renameIn(values, nameChange));
    }
  }

  return {
    /**
     * @param {NameKind} kind
     * @param {{ name: string, colour?: string, subjectId?: string }} wanted
     * @param {ListedName} [old] The name to change. Without it, one is created.
     */
    saveName: async (kind, wanted, old) =>
      old
        ? change(kind, old, validName(kind, wanted.name), (tx, moment) =>
            saveName(tx, moment, kind, { ...wanted, id: old.id }),
          )
        : db.write(async (tx) => saveName(tx, await takeMoment(tx, device.now()), kind, wanted)),

    /** @type {(kind: NameKind, from: ListedName, into: ListedName) => Promise<void>} */
    mergeNames: (kind, from, into) =>
      change(kind, from, into.name, async (tx, { stamp }) => {
        // So that its colour and spelling are the ones that stand on other devices too.
        await update(tx, kind, into.id, { stamp });
        await mergeNames(tx, kind, from.id, into.id);
      }),

    /** @type {(kind: NameKind, old: ListedName) => Promise<void>} */
    deleteName: (kind, old) => change(kind, old, '', (tx) => deleteName(tx, kind, old.id)),
  };
}
