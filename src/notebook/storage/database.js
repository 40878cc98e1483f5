import { createQueue } from './createQueue';
import { createSignal } from './createSignal';
import { faultOf } from '../NotebookError';

/** @import { Sql } from '../ports' */
/** @typedef {ReturnType<typeof createDatabase>} Database */

/**
 * What a write can change, and so what a read can depend on.
 * - `items`: which items there are, what is written on them, and their images.
 * - `schedule`: due dates, states and reviews.
 * - `names`: which names there are, their spelling and their colours.
 * - `deleted`: what is in Recently deleted.
 * @typedef {'items' | 'schedule' | 'names' | 'papers' | 'deleted' | 'settings'} Topic
 */

/**
 * @typedef {object} Change
 * @property {Set<Topic>} topics
 * @property {Set<string>} outdatedIds Items that must not be shown as they were, even for a frame:
 *   their masks may have changed, or their files gone.
 */

/** @typedef {Sql & { report: (topic: Topic, outdatedIds?: string[]) => void }} Transaction */

/**
 * The only way to the connection. Reads wait in the same queue as writes, so none can land inside
 * a transaction and see rows that are later rolled back.
 *
 * @param {Sql} connection
 */
export function createDatabase(connection) {
  const enqueue = createQueue();
  /** @type {ReturnType<typeof createSignal<Change>>} */
  const changed = createSignal();
  const damaged = createSignal();

  /** @type {Sql} */
  const sql = (statement, params) =>
    connection(statement, params).catch((error) => {
      if (faultOf(error)?.code === 'database-damaged') {
        damaged.emit();
      }
      throw error;
    });

  /**
   * @template T
   * @param {(tx: Transaction) => Promise<T>} work
   */
  async function transact(work) {
    /** @type {Change} */
    const change = { topics: new Set(), outdatedIds: new Set() };
    /** @type {Transaction} */
    const tx = (statement, params) => sql(statement, params);
    tx.report = (topic, outdatedIds = []) => {
      change.topics.add(topic);
      outdatedIds.forEach((id) => change.outdatedIds.add(id));
    };

    try {
      await sql('BEGIN IMMEDIATE');
      const result = await work(tx);
      await sql('COMMIT');
      return { result, change };
    } catch (error) {
      // On a full disk SQLite has rolled back already, and ROLLBACK's error would hide the cause.
      await sql('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    onChange: changed.subscribe,
    onDamage: damaged.subscribe,

    /**
     * @template T
     * @param {(sql: Sql) => Promise<T>} work
     */
    read: (work) => enqueue(() => work(sql)),

    /**
     * Runs `work` in a transaction: all of it is kept, or none. Resolves when those who listen
     * have dealt with what it reported.
     * @template T
     * @param {(tx: Transaction) => Promise<T>} work
     */
    async write(work) {
      const { result, change } = await enqueue(() => transact(work));
      if (change.topics.size > 0) {
        await changed.emit(change);
      }
      return result;
    },
  };
}
