import { useRef } from 'react';

import { nameKey } from '../../notebook/text/cleaning';

/** @import { Fields } from '../../notebook/items/fields' */
/** @typedef {Pick<Fields, 'subject' | 'learningContent'>} Categories */

/**
 * Gives a function that changes the subject. Learning content that belongs to the old subject does
 * not come along; it returns if that subject does, as when a letter is deleted and typed again.
 *
 * @param {Categories} current
 * @param {(subject: string) => string[]} contentsOf
 * @returns {(subject: string) => Categories}
 */
export function useSubjectChange(current, contentsOf) {
  const leftBehind = useRef(/** @type {Categories | null} */ (null));

  /** @param {string} subject */
  const owns = (subject) =>
    contentsOf(subject).some((name) => nameKey(name) === nameKey(current.learningContent));

  return (subject) => {
    const left = leftBehind.current;
    const isReturning = left && nameKey(left.subject) === nameKey(subject);
    let { learningContent } = current;
    if (owns(current.subject) && !owns(subject)) {
      leftBehind.current = current;
      learningContent = '';
    }
    return {
      subject,
      learningContent: learningContent || (isReturning ? left.learningContent : ''),
    };
  };
}
