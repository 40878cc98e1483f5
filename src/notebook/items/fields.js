import { array, object, string } from 'yup';

import { LIMITS, tooLongMessage } from '../limits';
import { cleanName, cleanText, isLongerThan, nameKey } from '../text/text';

/**
 * What is written on an item.
 * @typedef {object} Fields
 * @property {string} subject
 * @property {string} learningContent
 * @property {string[]} reasons
 * @property {string[]} tags
 * @property {string} questionText
 * @property {string} answerText
 * @property {string} note
 */

/**
 * The form as typed. A reason or tag still in its input box is saved with the others.
 * @typedef {Fields & { newReason: string, newTag: string }} FormValues
 */

/** @type {FormValues} */
export const EMPTY_FORM = {
  subject: '',
  learningContent: '',
  reasons: [],
  newReason: '',
  tags: [],
  newTag: '',
  questionText: '',
  answerText: '',
  note: '',
};

/** @param {string[]} names */
function distinct(names) {
  const byKey = new Map();
  for (const name of names.map(cleanName).filter(Boolean)) {
    byKey.set(nameKey(name), byKey.get(nameKey(name)) ?? name);
  }
  return /** @type {string[]} */ ([...byKey.values()]);
}

/**
 * @param {FormValues} values
 * @returns {Fields}
 */
export function cleanFields(values) {
  return {
    subject: cleanName(values.subject),
    learningContent: cleanName(values.learningContent),
    // A reason is a phrase and may hold a comma. Tags are listed with commas.
    reasons: distinct([...values.reasons, values.newReason]),
    tags: distinct([...values.tags, ...values.newTag.split(/[,，、،\n]/)]),
    questionText: cleanText(values.questionText),
    answerText: cleanText(values.answerText),
    note: cleanText(values.note),
  };
}

/** @param {number} limit */
const textUpTo = (limit) =>
  string().test('length', tooLongMessage(limit), (text = '') => !isLongerThan(text, limit));

/**
 * @param {string} noun
 * @param {number} limit
 */
const namesUpTo = (noun, limit) =>
  array(string().defined())
    .max(LIMITS.namesPerItem, `An item can have up to ${LIMITS.namesPerItem} ${noun}s.`)
    .test(
      'length',
      `A ${noun} can have up to ${limit} characters.`,
      (names = []) => !names.some((name) => isLongerThan(name, limit)),
    );

/**
 * The rules for cleaned fields, shared by the form and by Save. Validate with the context
 * `{ hasQuestionImage }`.
 */
const fieldsSchema = object({
  questionText: textUpTo(LIMITS.text).when('$hasQuestionImage', {
    is: false,
    then: (text) => text.required('Type the question or add a photo of it.'),
  }),
  subject: textUpTo(LIMITS.subject).required('Choose a subject or type a new one.'),
  learningContent: textUpTo(LIMITS.learningContent),
  answerText: textUpTo(LIMITS.text),
  reasons: namesUpTo('reason', LIMITS.reason),
  tags: namesUpTo('tag', LIMITS.tag),
  note: textUpTo(LIMITS.text),
});

/**
 * Throws yup's `ValidationError`, with every fault, or gives the fields to store.
 * @param {FormValues} values
 * @param {{ kind: string }[]} sides
 */
export function validFields(values, sides) {
  const fields = cleanFields(values);
  const hasQuestionImage = sides.some((side) => side.kind === 'question');
  fieldsSchema.validateSync(fields, { abortEarly: false, context: { hasQuestionImage } });
  return fields;
}
