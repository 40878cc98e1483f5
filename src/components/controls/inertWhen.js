/**
 * Props that take a view away from touch, from screen readers and, with `inert`, from the keyboard.
 * @param {boolean} isInert
 */
export const inertWhen = (isInert) => ({
  'aria-hidden': isInert,
  inert: isInert,
  ...(isInert && { onStartShouldSetResponderCapture: () => true }),
  // Otherwise phones flatten the view when it is uncovered, and move all its children.
  collapsable: false,
});
