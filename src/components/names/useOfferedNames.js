import { useTranslation } from 'react-i18next';

import { nameKey } from '../../notebook/text/cleaning';
import { useRead } from '../data/useRead';

/** @import { Name } from '../../notebook/names/names' */

/**
 * The names in use, topped up with common ones while there are few. None of those is stored until an
 * item uses it. Using a name moves no other: a common one keeps its place, and a new one takes the
 * last place that is spare or, with none, goes at the end.
 * @param {Name[]} used
 * @param {string[]} common
 */
function withCommonNames(used = [], common = []) {
  const commonKeys = common.map(nameKey);
  /** @type {(string | undefined)[]} */
  const places = common.map(() => undefined);
  const own = [];
  for (const { name } of [...used].sort((a, b) => a.seq - b.seq)) {
    const place = common.length > 0 ? commonKeys.indexOf(nameKey(name)) : -1;
    if (place >= 0) {
      places[place] = name;
    } else {
      own.push(name);
    }
  }
  for (let place = common.length - 1; place >= 0; place--) {
    places[place] ??= own.shift();
  }
  return [...common.map((name, place) => places[place] ?? name), ...own];
}

/** The names that a form offers. Learning content is offered for one subject at a time. */
export function useOfferedNames() {
  const { t } = useTranslation();
  const names = useRead('readNames');
  return {
    subjects: names
      ? withCommonNames(names.subjects, t('form.commonSubjects', { returnObjects: true }))
      : [],
    reasons: names
      ? withCommonNames(names.reasons, t('form.commonReasons', { returnObjects: true }))
      : [],
    tags: withCommonNames(names?.tags),
    /** @param {string} subject */
    contentsOf(subject) {
      const key = nameKey(subject);
      return withCommonNames(
        names?.learningContents.filter(({ subjectKey }) => subjectKey === key),
      );
    },
  };
}
