import { array, object, string, ValidationError } from 'yup';

import { LIMITS } from '../limits';
import { NotebookError } from '../NotebookError';
import { cleanName, cleanText, distinctNames, splitTags } from '../text/cleaning';
import { isLongerThan } from '../text/isLongerThan';

/** @import { Fault, FaultCode } from '../NotebookError' */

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

/**
 * @param {Fields} item
 * @returns {Fields}
 */
export function fieldsOf(item) {
  const { subject, learningContent, reasons, tags, questionText, answerText, note } = item;
  return { subject, learningContent, reasons, tags, questionText, answerText, note };
}

/**
 * @param {FormValues} values
 * @returns {Fields}
 */
export function cleanFields(values) {
  return {
    subject: cleanName(values.subject),
    learningContent: cleanName(values.learningContent),
    // A reason is a phrase and may hold a comma.
    reasons: distinctNames([...values.reasons, values.newReason]),
    tags: distinctNames([...values.tags, values.newTag].flatMap(splitTags)),
    questionText: cleanText(values.questionText),
    answerText: cleanText(values.answerText),
    note: cleanText(values.note),
  };
}

/**
 * A rule's message is a fault, which the interface puts into words.
 * @param {FaultCode} code
 * @param {number} [limit]
 */
const fault = (code, limit) => () => ({ code, details: { limit } });

/** @param {number} limit */
const textUpTo = (limit) =>
  string().test('length', fault('too-long', limit), (text = '') => !isLongerThan(text, limit));

/**
 * @param {number} limit
 * @param {FaultCode} tooLong
 * @param {FaultCode} tooMany
 */
const namesUpTo = (limit, tooLong, tooMany) =>
  array(string().defined())
    .max(LIMITS.namesPerItem, fault(tooMany, LIMITS.namesPerItem))
    .test(
      'length',
      fault(tooLong, limit),
      (names = []) => !names.some((name) => isLongerThan(name, limit)),
    );

/** The rules for cleaned fields. Validate with the context `{ hasQuestionImage }`. */
const fieldsSchema = object({
  questionText: textUpTo(LIMITS.text).when('$hasQuestionImage', {
    is: false,
    then: (text) => text.required(fault('question-required')),
  }),
  subject: textUpTo(LIMITS.subject).required(fault('subject-required')),
  learningContent: textUpTo(LIMITS.learningContent),
  answerText: textUpTo(LIMITS.text),
  reasons: namesUpTo(LIMITS.reason, 'reason-too-long', 'too-many-reasons'),
  tags: namesUpTo(LIMITS.tag, 'tag-too-long', 'too-many-tags'),
  note: textUpTo(LIMITS.text),
});

/**
 * What is wrong with each field of the form.
 * @param {FormValues} values
 * @param {{ kind: string }[]} sides
 * @returns {Partial<Record<keyof Fields, Fault>>}
 */
export function faultsIn(values, sides) {
  const context = { hasQuestionImage: sides.some((side) => side.kind === 'question') };
  try {
    fieldsSchema.validateSync(cleanFields(values), { abortEarly: false, context });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

/**
 * The fields to store. Throws the first fault.
 * @param {FormValues} values
 * @param {{ kind: string }[]} sides
 */
export function validFields(values, sides) {
  const [first] = Object.values(faultsIn(values, sides));
  if (first) {
    throw new NotebookError(first.code, first.details);
  }
  return cleanFields(values);
}
