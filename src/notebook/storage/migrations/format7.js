/**
 * Indexes for Stats and for sorting.
 * @type {string[]}
 */
export const FORMAT_7 = [];
