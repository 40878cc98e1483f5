/** The draft as a row of JSON. */

import * as v from 'valibot';

import { LIMITS } from '../limits';
import { CUT_ENTRIES, pageEntries, pointsSchema } from '../pages/sideSchema';
import { idSchema } from '../schemas';

/** @import { Draft } from './drafts' */
/** @import { Sql } from '../ports' */

const names = v.array(v.string());
const flag = v.exactOptional(v.boolean());

const fields = v.object({
  subject: v.string(),
  learningContent: v.string(),
  reasons: names,
  tags: names,
  questionText: v.string(),
  answerText: v.string(),
  note: v.string(),
});

const brushStroke = v.object({
  id: idSchema,
  mode: v.picklist(['erase', 'eraseAll', 'restore', 'wipe']),
  points: pointsSchema,
  width: v.number(),
  turns: v.exactOptional(v.number()),
});

const page = v.object({
  // A long image's scaled length is rounded up.
  ...pageEntries(LIMITS.longImageEdge + 1),
  id: idSchema,
  originalPath: v.string(),
  stripPaths: v.exactOptional(v.array(v.string())),
  erasedPath: v.nullable(v.string()),
  brushStrokes: v.array(brushStroke),
});

const question = v.object({
  itemId: idSchema,
  isEdit: v.boolean(),
  storedFields: v.exactOptional(fields),
  storedImages: v.exactOptional(v.object({ question: v.string(), answer: v.string() })),
  values: v.object({ ...fields.entries, newReason: v.string(), newTag: v.string() }),
  cuts: v.array(v.object({ ...CUT_ENTRIES, pageId: idSchema })),
});

const earlierCut = v.object({
  originalPath: v.string(),
  corners: page.entries.corners,
  crop: v.nullable(CUT_ENTRIES.crop),
  turns: CUT_ENTRIES.turns,
  masks: CUT_ENTRIES.masks,
});

const draftSchema = v.pipe(
  v.object({
    pages: v.array(page),
    questions: v.pipe(v.array(question), v.nonEmpty()),
    earlierCuts: v.array(earlierCut),
    openItemId: idSchema,
    firstSideId: v.optional(v.nullable(idSchema), null),
    openSideId: v.optional(v.nullable(idSchema), null),
    openedAs: v.optional(v.picklist(['first', 'added', 'reopened']), 'reopened'),
    awaitedKind: v.exactOptional(CUT_ENTRIES.kind),
    isSalvaged: flag,
    isUntouched: flag,
    hidesAnswer: flag,
    isForAnswer: flag,
  }),
  v.check(({ pages, questions }) =>
    questions.every(({ cuts }) =>
      cuts.every(({ pageId }) => pages.some(({ id }) => id === pageId)),
    ),
  ),
);

/**
 * @param {Sql} sql
 * @returns {Promise<{ draft: Draft | null, isUnreadable: boolean }>}
 */
export async function readDraft(sql) {
  const [row] = await sql(`SELECT iif(json_valid(json, 1), json, 'null') AS json FROM draft`);
  const result = row && v.safeParse(draftSchema, JSON.parse(row.json));
  return { draft: result?.success ? result.output : null, isUnreadable: result?.success === false };
}

/**
 * @param {Sql} sql
 * @param {Draft | null} draft
 */
export function writeDraft(sql, draft) {
  return draft
    ? sql('INSERT OR REPLACE INTO draft VALUES (1, ?)', [JSON.stringify(draft)])
    : sql('DELETE FROM draft');
}
