/** An item can change while its edit waits, as by Retag. The edit must not take that back. */

import { nameKey } from '../text/cleaning';

/** @import { Fields, FormValues } from '../items/fields' */

/** @type {(names: string[], name: string) => string | undefined} */
const findName = (names, name) => names.find((each) => nameKey(each) === nameKey(name));

/** @type {(edited: string[], before: string[], now: string[]) => string[]} */
function rebaseNames(edited, before, now) {
  const kept = edited.flatMap((name) =>
    before.includes(name) ? (findName(now, name) ?? []) : name,
  );
  return [...kept, ...now.filter((name) => !findName([...before, ...edited], name))];
}

/**
 * What the edit has changed, over the item as it is now.
 * @param {FormValues} edited
 * @param {Fields} before The item as the edit last knew it.
 * @param {Fields} now
 * @returns {FormValues}
 */
export function rebaseEdit(edited, before, now) {
  /** @param {Exclude<keyof Fields, 'reasons' | 'tags'>} field */
  const latest = (field) => (edited[field] === before[field] ? now[field] : edited[field]);
  return {
    ...edited,
    subject: latest('subject'),
    // Learning content belongs to its subject.
    learningContent:
      edited.subject === before.subject ? latest('learningContent') : edited.learningContent,
    reasons: rebaseNames(edited.reasons, before.reasons, now.reasons),
    tags: rebaseNames(edited.tags, before.tags, now.tags),
    questionText: latest('questionText'),
    answerText: latest('answerText'),
    note: latest('note'),
  };
}
