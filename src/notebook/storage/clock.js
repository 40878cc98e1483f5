/**
 * The clock that stamps changes. It runs at the device's pace, `lead` ahead of it. The lead grows
 * when the device's clock goes back, and when a ZIP shows that another notebook's clock is ahead. So
 * once two devices have met, the later edit wins, whichever of them has the wrong time.
 */

import { HIGHEST_STAMP, stampAt } from '../stamps';

/** @import { Sql } from '../ports' */
/** @import { Stamp } from '../stamps' */

/**
 * When a change is made, by the device's clock and by the notebook's.
 * @typedef {{ now: number, stamp: Stamp }} Moment
 */

/**
 * A stamp that is later than every one before it, and than `seen`.
 * @param {Sql} tx
 * @param {number} now
 * @param {Stamp} [seen]
 * @returns {Promise<Stamp>}
 */
export async function takeStamp(tx, now, seen = 0) {
  // The random microseconds keep two devices from giving the same stamp.
  const time = stampAt(now) + Math.floor(Math.random() * 1000);
  const first = Math.max(time, Math.min(seen, HIGHEST_STAMP) + 1);
  const [{ last }] = await tx(
    `INSERT INTO clock VALUES (1, ?, ?) ON CONFLICT DO UPDATE SET
       last = max(last + 1, excluded.last, excluded.last - excluded.lead + lead),
       lead = max(lead, excluded.lead, last + 1 - (excluded.last - excluded.lead))
     RETURNING last`,
    [first, first - time],
  );
  return last;
}

/** @type {(tx: Sql, now: number, seen?: Stamp) => Promise<Moment>} */
export const takeMoment = async (tx, now, seen) => ({ now, stamp: await takeStamp(tx, now, seen) });

/**
 * It stays the same for as long as nothing changes that a backup holds, settings aside.
 * @type {(sql: Sql) => Promise<Stamp>}
 */
export const readLastStamp = async (sql) => (await sql('SELECT last FROM clock'))[0]?.last ?? 0;
