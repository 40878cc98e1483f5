/** @typedef {keyof typeof NAME_KINDS} NameKind Also the name of its table. */

/**
 * Where items point at each kind of name: `column` of the table `usedIn`, whose `item` column is
 * the item's `seq`. In the order in which they can be deleted.
 */
export const NAME_KINDS = /** @type {const} */ ({
  tags: { singular: 'tag', usedIn: 'itemTags', column: 'tagId', item: 'itemSeq' },
  reasons: { singular: 'reason', usedIn: 'itemReasons', column: 'reasonId', item: 'itemSeq' },
  learningContents: {
    singular: 'learningContent',
    usedIn: 'items',
    column: 'learningContentId',
    item: 'seq',
  },
  subjects: { singular: 'subject', usedIn: 'items', column: 'subjectId', item: 'seq' },
});

/** The kinds of which an item has a list. */
export const LISTED_KINDS = /** @type {const} */ (['reasons', 'tags']);

/** Mid-tones that show on a light and on a dark page. */
export const SUBJECT_COLOURS = {
  blue: '#3D7BE0',
  orange: '#E07B2E',
  green: '#2E9E6B',
  purple: '#B45BCF',
  pink: '#D9536F',
  teal: '#1F9DB0',
  olive: '#A88E12',
};
