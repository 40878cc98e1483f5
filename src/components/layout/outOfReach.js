/**
 * Props that take a covered view away from screen readers and, with `inert`, from the Tab key.
 * @param {boolean} isCovered
 */
export const outOfReach = (isCovered) => ({
  'aria-hidden': isCovered,
  inert: isCovered,
  // Otherwise phones flatten the view when it is uncovered, and move all its children.
  collapsable: false,
});
