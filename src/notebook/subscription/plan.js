/** What the free notebook holds, and who is let off those limits. */

import { NotebookError } from '../NotebookError';
import { readSettings } from '../settings/settings';

/** @import { Sql } from '../ports' */

/**
 * @typedef {object} Entitlement
 * @property {boolean} entitlementActive What the store last said,
 * @property {number} entitlementCheckedAt and when.
 * @property {number} entitlementSeenAt The latest time that the clock has shown since.
 * @property {boolean} isCustomer A purchase has been begun or found, so the store may have news.
 */

export const FREE = { items: 100, paperQuestions: 10 };

const NEAR = 10;
const GRACE_MS = 7 * 24 * 60 * 60_000;
// A phone corrects its own clock by less than this.
const DRIFT_MS = 10 * 60_000;

/** @param {number} itemCount */
export const isNearLimit = (itemCount) => itemCount >= FREE.items - NEAR;

/**
 * A subscription is `unconfirmed` once the store has been silent for too long. A clock that was set
 * back cannot say how long that was, so it has the same effect.
 * @param {Entitlement} entitlement
 * @param {number} now
 * @returns {'free' | 'subscribed' | 'unconfirmed'}
 */
function statusOf({ entitlementActive, entitlementCheckedAt, entitlementSeenAt }, now) {
  if (!entitlementActive) {
    return 'free';
  }
  const isFresh =
    now >= entitlementSeenAt - DRIFT_MS &&
    Math.max(now, entitlementSeenAt) <= entitlementCheckedAt + GRACE_MS;
  return isFresh ? 'subscribed' : 'unconfirmed';
}

/**
 * All that `planAt` needs but the time. Screens get both through `usePlan`.
 * @param {Sql} sql
 * @returns {Promise<{ entitlement: Entitlement, itemCount: number }>}
 */
export async function readPlan(sql) {
  const [entitlement, [{ itemCount }]] = await Promise.all([
    readSettings(sql),
    sql('SELECT count(*) AS itemCount FROM items'),
  ]);
  return { entitlement, itemCount };
}

/**
 * A limit is null where there is none.
 * @param {Awaited<ReturnType<typeof readPlan>>} stored
 * @param {number} now
 */
export function planAt({ entitlement, itemCount }, now) {
  const status = statusOf(entitlement, now);
  const isLimited = status !== 'subscribed';
  return {
    status,
    itemCount,
    itemsLeft: isLimited ? Math.max(FREE.items - itemCount, 0) : null,
    paperLimit: isLimited ? FREE.paperQuestions : null,
  };
}

/** @type {(sql: Sql, now: number, count: number) => Promise<void>} */
export async function checkNewItemsAllowed(sql, now, count) {
  const { itemsLeft } = planAt(await readPlan(sql), now);
  if (itemsLeft !== null && count > itemsLeft) {
    throw new NotebookError('item-limit', { limit: FREE.items });
  }
}

/** @type {(sql: Sql, now: number, questionCount: number) => Promise<void>} */
export async function checkPaperAllowed(sql, now, questionCount) {
  const { paperLimit: limit } = planAt(await readPlan(sql), now);
  if (limit !== null && questionCount > limit) {
    throw new NotebookError('paper-limit', { limit });
  }
}
