/**
 * Exam papers.
 * @type {string[]}
 */
export const FORMAT_6 = [];
