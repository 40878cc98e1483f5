import { answerTo, historyOf, questionOf, textContent } from './contents';
import { createBlockMaker, NAME_LINE } from './createBlockMaker';
import { dayOf } from '../../days';
import { readItems } from '../../items/readItems';
import { NotebookError } from '../../NotebookError';
import { progressOf } from '../../progress';
import { readReviewsOf } from '../../review/reviews';
import { batchesOf, groupedBy, LIST, list } from '../../storage/statements';
import { BODY, indentFor } from '../a4';
import { cleanTitle, subjectsOf } from '../design';

/** @import { Content } from './contents' */
/** @import { Block, ListKind, Order, Printout, Section, Words } from '../printout' */
/** @import { Typesetter } from '../text/createTypesetter' */
/** @import { Item } from '../../items/readItems' */
/** @import { Parts } from '../../openNotebook' */
/** @import { Sql } from '../../ports' */
/** @import { Watcher } from '../../progress' */
/** @import { Review } from '../../schedule/history' */

/**
 * A section before its items are read.
 * @typedef {Omit<Section, 'entries'> & {
 *   ids: string[],
 *   ruledLines: number,
 *   contentsOf: (item: Item, words: Words, reviews: Review[]) => Content[],
 * }} Outline
 */

/** @typedef {{ id: string, subject: string }[]} Chosen */
/** @typedef {ReturnType<typeof createBlockMaker>['heading']} Heading */

const ITEMS_PER_READ = 25;
const RULED_LINES = { none: 0, some: 4, plenty: 10 };

/** @type {Record<ListKind, Outline['contentsOf']>} */
const LISTS = {
  questions: questionOf,
  answers: (item, words) => [...textContent(item.questionText), ...answerTo(item, words)],
  history: (item, words, reviews) => [...questionOf(item), ...historyOf(reviews, words)],
};

/**
 * Those of the items that exist: as a paper has them or, for a list, by subject and oldest first.
 * @param {Sql} sql
 * @param {Order} order
 * @returns {Promise<Chosen>}
 */
async function readChosen(sql, { kind, itemIds }) {
  const rows = await sql(
    `SELECT i.id, s.name AS subject FROM items i JOIN subjects s ON s.id = i.subjectId
     WHERE i.id IN ${LIST} ORDER BY s.nameKey, i.seq`,
    [list(itemIds)],
  );
  return kind === 'paper' ? inOrderOf(itemIds, rows) : rows;
}

/**
 * @template {{ id: string }} T
 * @param {string[]} ids
 * @param {T[]} rows
 */
function inOrderOf(ids, rows) {
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowOf.get(id) ?? []);
}

/** @type {(kind: ListKind, chosen: Chosen, heading: Heading) => Outline[]} */
function outlineList(kind, chosen, heading) {
  const subjects = subjectsOf(chosen);
  const itemsOf = groupedBy(chosen, 'subject');
  return subjects.map((subject) => ({
    opening: subjects.length > 1 ? [heading(subject, 'heading')] : [],
    startsPage: false,
    ids: itemsOf(subject).map(({ id }) => id),
    ruledLines: 0,
    contentsOf: LISTS[kind],
  }));
}

/** @type {(paper: import('../design').Design, words: Words, heading: Heading) => Outline[]} */
function outlinePaper({ title, itemIds: ids, withAnswers, workingSpace }, words, heading) {
  const questions = {
    opening: [heading(title, 'title'), NAME_LINE],
    startsPage: false,
    ids,
    ruledLines: RULED_LINES[workingSpace],
    contentsOf: questionOf,
  };
  const key = {
    opening: [heading(words.answerKey, 'heading')],
    startsPage: true,
    ids,
    ruledLines: 0,
    contentsOf: answerTo,
  };
  return withAnswers ? [questions, key] : [questions];
}

/**
 * Reads the items of an order, and measures what is to be printed of them.
 * @param {Pick<Parts, 'db' | 'device'> & { typesetter: Typesetter }} parts
 * @param {Order} order
 * @param {Words} words
 * @param {Watcher} watcher
 * @returns {Promise<Printout>}
 */
export async function compose({ db, device, typesetter }, order, words, watcher) {
  const chosen = await db.read((sql) => readChosen(sql, order));
  if (chosen.length === 0) {
    throw new NotebookError('nothing-to-print');
  }
  const itemIds = chosen.map(({ id }) => id);
  const numbers = itemIds.map((id, n) =>
    order.kind === 'paper' ? order.numbers[order.itemIds.indexOf(id)] : n + 1,
  );
  const indent = indentFor(numbers[numbers.length - 1]);
  const maker = createBlockMaker(typesetter, words, BODY.w - indent);
  const title =
    (order.kind === 'paper' && cleanTitle(order.title)) ||
    words.title(order.kind, subjectsOf(chosen));
  const outlines =
    order.kind === 'paper'
      ? outlinePaper({ ...order, title, itemIds }, words, maker.heading)
      : outlineList(order.kind, chosen, maker.heading);

  const numberOf = new Map(itemIds.map((id, n) => [id, numbers[n]]));
  const advance = progressOf(watcher, outlines.flatMap(({ ids }) => ids).length);

  /** @type {(outline: Outline) => Promise<Section>} */
  async function fill({ ids, ruledLines, contentsOf, opening, startsPage }) {
    const entries = [];
    for (const batch of batchesOf(ids, ITEMS_PER_READ)) {
      const items = await db.read((sql) => readItems(sql, batch));
      const reviewsOf = await db.read((sql) =>
        readReviewsOf(sql, order.kind === 'history' ? batch : []),
      );
      for (const item of inOrderOf(batch, items)) {
        const number = /** @type {number} */ (numberOf.get(item.id));
        /** @type {Block[]} */
        const below = entries.length === 0 ? opening : [];
        const contents = contentsOf(item, words, reviewsOf(item.id));
        const blocks = maker.question(contents, { number, ruledLines, below });
        entries.push({ number, subject: item.subject, blocks });
        advance(1);
      }
    }
    return { opening, startsPage, entries };
  }

  const sections = [];
  for (const outline of outlines) {
    sections.push(await fill(outline));
  }
  return { title, day: dayOf(device.now()), words, itemIds, numbers, indent, sections };
}
