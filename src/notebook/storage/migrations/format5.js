/**
 * Erased handwriting.
 * @type {string[]}
 */
export const FORMAT_5 = [];
