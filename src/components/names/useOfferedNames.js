import { useTranslation } from 'react-i18next';

import { nameKey } from '../../notebook/text/cleaning';
import { useRead } from '../data/useRead';

/** @import { Name } from '../../notebook/names/names' */

/**
 * The names in use, topped up with common ones while there are few. None of those is stored until an
 * item uses it.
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

/** The names that a form offers. Learning content is offered for one subject at a time. */
export function useOfferedNames() {
  const { t } = useTranslation();
  const names = useRead('readNames');
  return {
    subjects: names
      ? toppedUp(names.subjects, t('form.commonSubjects', { returnObjects: true }))
      : [],
    reasons: names ? toppedUp(names.reasons, t('form.commonReasons', { returnObjects: true })) : [],
    tags: toppedUp(names?.tags),
    /** @param {string} subject */
    contentsOf(subject) {
      const key = nameKey(subject);
      return toppedUp(names?.learningContents.filter(({ subjectKey }) => subjectKey === key));
    },
  };
}
