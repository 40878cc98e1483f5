/**
 * Props that take a covered view away from screen readers and, with `inert`, from the Tab key.
 * @param {boolean} isCovered
 */
export const outOfReach = (isCovered) => ({ 'aria-hidden': isCovered, inert: isCovered });
