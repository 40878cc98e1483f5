/** Every value that a manifest may hold. docs/zip-format.md says what each means. */

import * as v from 'valibot';

import { isDay } from '../days';
import { STAMPED_FIELDS } from '../items/records';
import { LIMITS } from '../limits';
import { NAME_KINDS } from '../names/kinds';
import { KINDS_IN_ORDER } from '../names/nameRecords';
import { CUT_ENTRIES, pageEntries } from '../pages/sideSchema';
import { FORMATS, WORKING_SPACES } from '../print/design';
import { colourSchema, idSchema, integerBetween } from '../schemas';
import { LAST_TIME } from '../stamps';
import { cleanName } from '../text/cleaning';
import { isLongerThan } from '../text/isLongerThan';

export const APP = 'mistake-notebook';
export const FORMAT_VERSION = 1;

// An upgrade can split an item's tags into more than the form accepts.
const MOST_NAMES = 1000;

/** @param {number} limit */
const text = (limit) =>
  v.pipe(
    v.string(),
    v.check((each) => !isLongerThan(each, limit)),
  );
/** @param {number} limit */
const name = (limit) =>
  v.pipe(
    text(limit),
    v.check((each) => cleanName(each) !== ''),
  );

const id = idSchema;
const time = integerBetween(0, LAST_TIME);
const day = v.pipe(v.string(), v.check(isDay));
const count = integerBetween(0, 1e6);

const stars = v.picklist([1, 2, 3, 4, 5]);
const stamp = v.pipe(v.number(), v.safeInteger());
const stampList = v.pipe(v.array(stamp), v.nonEmpty());

const stamps = v.object({
  base: stampList,
  added: v.exactOptional(stamp),
  ...v.entriesFromList(STAMPED_FIELDS, v.exactOptional(stampList)),
});

/** The name of an entry, or null for a file that the exporting notebook did not have. */
const entry = v.nullable(v.string());

const files = v.pipe(
  v.object({
    edited: entry,
    original: entry,
    thumbnail: entry,
    /** Only with erased handwriting. */
    erased: v.exactOptional(entry),
    written: v.exactOptional(entry),
  }),
  v.check((each) => 'erased' in each === 'written' in each),
);

const side = v.object({ ...pageEntries(LIMITS.imageEdge), ...CUT_ENTRIES, files });

const schedule = v.object({
  state: v.picklist(['active', 'completed']),
  stars: v.nullable(stars),
  intervalDays: count,
  streakHigh: count,
  streakFive: count,
  dueDay: day,
});

const event = v.variant('kind', [
  v.object({ id, stamp, kind: v.literal('reset'), day }),
  v.object({ id, stamp, kind: v.literal('completion') }),
  v.object({ id, stamp, kind: v.literal('undo'), undoneId: id }),
  v.object({ id, stamp, kind: v.literal('known'), schedule }),
]);

const history = v.object({
  ...schedule.entries,
  createdAt: time,
  updatedAt: time,
  addedDay: v.optional(day),
  reviews: v.array(
    v.object({ id, stamp: v.optional(stamp), reviewedAt: time, day, stars, intervalAfter: count }),
  ),
  events: v.optional(v.array(event)),
});

const item = v.pipe(
  v.object({
    id,
    subject: name(LIMITS.subject),
    learningContent: text(LIMITS.learningContent),
    reasons: v.pipe(v.array(name(LIMITS.reason)), v.maxLength(MOST_NAMES)),
    tags: v.pipe(v.array(name(LIMITS.tag)), v.maxLength(MOST_NAMES)),
    questionText: text(LIMITS.text),
    answerText: text(LIMITS.text),
    note: text(LIMITS.text),
    sides: v.array(side),
    stamps: v.optional(stamps),
    history: v.optional(history),
  }),
  v.forward(
    v.check(
      (each) => each.questionText !== '' || each.sides.some(({ kind }) => kind === 'question'),
    ),
    ['questionText'],
  ),
);

/** @param {number} limit */
const named = (limit) => ({
  id,
  name: name(limit),
  isKept: v.boolean(),
  createdAt: time,
  stamp: v.optional(stamp),
});

const rename = v.pipe(
  v.object({
    id,
    stamp,
    kind: v.picklist(KINDS_IN_ORDER),
    subject: text(LIMITS.subject),
    oldName: name(LIMITS.learningContent),
    newName: text(LIMITS.learningContent),
  }),
  v.forward(
    v.check(({ kind, newName }) => !isLongerThan(newName, LIMITS[NAME_KINDS[kind].singular])),
    ['newName'],
  ),
);

const paper = v.pipe(
  v.object({
    id,
    title: text(LIMITS.paperTitle),
    itemIds: v.pipe(v.array(id), v.maxLength(LIMITS.paperItems)),
    numbers: v.optional(v.array(integerBetween(1, LIMITS.paperItems))),
    reviewIds: v.optional(v.array(v.nullable(id)), []),
    markStamps: v.optional(v.array(stamp), []),
    stamp: v.optional(stamp, 0),
    withAnswers: v.boolean(),
    workingSpace: v.picklist(WORKING_SPACES),
    format: v.picklist(FORMATS),
    createdAt: time,
  }),
  v.forward(
    v.check(
      ({ itemIds, numbers }) =>
        !numbers ||
        (numbers.length === itemIds.length &&
          numbers.every((number, n) => number > (numbers[n - 1] ?? 0))),
    ),
    ['numbers'],
  ),
);

const notebook = v.object({
  subjects: v.array(v.object({ ...named(LIMITS.subject), colour: colourSchema })),
  learningContents: v.array(
    v.object({ ...named(LIMITS.learningContent), subject: name(LIMITS.subject) }),
  ),
  reasons: v.array(v.object(named(LIMITS.reason))),
  tags: v.array(v.object(named(LIMITS.tag))),
  papers: v.optional(v.array(paper), []),
  renames: v.optional(v.array(rename), []),
  deletions: v.optional(v.array(v.object({ id, stamp })), []),
  /** Where the notebook's clock stood. */
  stamp: v.optional(stamp),
  settings: v.partial(
    v.object({
      reminderOn: v.boolean(),
      reminderTime: v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),

      backupHintDismissedAt: v.nullable(time),
    }),
  ),
});

export const manifestSchema = v.object({
  app: v.literal(APP),
  formatVersion: v.literal(FORMAT_VERSION),
  exportedAt: time,
  /** Only in a backup. */
  notebook: v.optional(notebook),
  /** Only in an automatic backup. `items` counts those of the whole notebook. */
  part: v.optional(v.object({ number: integerBetween(1, 1e6), items: count })),
  items: v.array(item),
});

/** @typedef {v.InferOutput<typeof manifestSchema>} Manifest */
/** @typedef {Manifest['items'][number]} PackedItem */
/** @typedef {PackedItem['sides'][number]} PackedSide */
/** @typedef {NonNullable<Manifest['notebook']>} PackedNotebook */
