import { useRead } from '../../components/data/useRead';
import { nameKey } from '../../notebook/text/text';

/** @import { Name } from '../../notebook/names/names' */

// Suggestions for a young notebook. None is stored until an item uses it.
const COMMON_SUBJECTS = ['Maths', 'English', 'Physics', 'Chemistry', 'Biology', 'History'];
const COMMON_REASONS = [
  'Careless slip',
  'Misread the question',
  'Forgot the method',
  'Not understood',
];

/**
 * The names in use, topped up with common ones while there are few.
 * @param {Name[]} used
 * @param {string[]} common
 */
function toppedUp(used = [], common = []) {
  const names = used.map(({ name }) => name);
  if (names.length >= common.length) {
    return names;
  }
  const keys = names.map(nameKey);
  const spare = common.filter((name) => !keys.includes(nameKey(name)));
  return [...names, ...spare].slice(0, common.length);
}

/** @param {string} subject Learning content is offered for this subject alone. */
export function useOfferedNames(subject) {
  const names = useRead(['names'], (notebook) => notebook.readNames());
  const key = nameKey(subject);
  return (
    names && {
      subjects: toppedUp(names.subjects, COMMON_SUBJECTS),
      learningContents: toppedUp(names.learningContents.filter((each) => each.subjectKey === key)),
      reasons: toppedUp(names.reasons, COMMON_REASONS),
      tags: toppedUp(names.tags),
    }
  );
}
