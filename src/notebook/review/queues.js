/** Which of the items that are due a review goes through, and in what order. */

import { addDays } from '../days';
import { readDueDaySql } from './dueDay';

/** @import { Day } from '../days' */
/** @import { Sql } from '../ports' */

const SHORT_SESSION = 10;
const DAYS_BEHIND = 3;

/**
 * What is due by a day, as Today lists it: by subject, and the longest overdue first.
 * @param {Sql} sql
 * @param {Day} today
 * @param {{ day?: Day, limit?: number }} [options] The day is today by default, and the limit is for each subject.
 * @returns {Promise<{ since: Day, ids: string[] }[]>}
 */
async function readQueues(sql, today, { day = today, limit = -1 } = {}) {
  const dueDay = await readDueDaySql(sql, today);
  const due = `FROM items WHERE subjectId = s.id AND state = 'active' AND ${dueDay} <= ?`;
  const subjects = await sql(
    `SELECT (SELECT min(${dueDay}) ${due}) AS since,
            (SELECT json_group_array(id) FROM (SELECT id ${due} ORDER BY ${dueDay}, seq LIMIT ?)) AS ids
     FROM subjects s ORDER BY s.nameKey`,
    [day, day, limit],
  );
  return subjects
    .filter(({ since }) => since)
    .map(({ since, ids }) => ({ since, ids: JSON.parse(ids) }));
}

/** @typedef {Awaited<ReturnType<typeof readQueues>>} Queues */

/**
 * Whether there is more than a short session's worth, and some of it has waited for days.
 * @param {Queues} queues
 * @param {Day} today
 */
const isBehind = (queues, today) =>
  queues.reduce((sum, { ids }) => sum + ids.length, 0) > SHORT_SESSION &&
  queues.some(({ since }) => since <= addDays(today, -DAYS_BEHIND));

/**
 * One item from each subject in turn, starting with the subject that has waited longest.
 * @param {Queues} queues
 */
function inTurns(queues) {
  /** @type {string[][]} */
  const rounds = [];
  for (const { ids } of [...queues].sort((a, b) => a.since.localeCompare(b.since))) {
    ids.forEach((id, round) => (rounds[round] ??= []).push(id));
  }
  return rounds.flat();
}

/**
 * All that is due, in Today's order. For a learner who is behind, and will stop before the end,
 * the subjects take turns instead.
 * @param {Sql} sql
 * @param {Day} today
 * @param {string} [firstId] Comes first, followed by the rest of its subject.
 * @returns {Promise<string[]>}
 */
export async function readDueIds(sql, today, firstId) {
  const queues = await readQueues(sql, today);
  const chosen = queues.find(({ ids }) => firstId && ids.includes(firstId));
  const others = queues.filter((queue) => queue !== chosen);
  return [
    ...(firstId && chosen ? [firstId, ...chosen.ids.filter((id) => id !== firstId)] : []),
    ...(isBehind(queues, today) ? inTurns(others) : others.flatMap(({ ids }) => ids)),
  ];
}

/**
 * A short session of each subject's most overdue items. Empty unless the learner is behind.
 * @param {Sql} sql
 * @param {Day} today
 * @returns {Promise<string[]>}
 */
export async function readCatchUpIds(sql, today) {
  if (!isBehind(await readQueues(sql, today, { limit: SHORT_SESSION + 1 }), today)) {
    return [];
  }
  const overdue = await readQueues(sql, today, { day: addDays(today, -1), limit: SHORT_SESSION });
  return inTurns(overdue).slice(0, SHORT_SESSION);
}
