/** The screens that a draft passes through, and the way back. */

import { StackActions } from '@react-navigation/native';

/** @import { Draft } from '../../notebook/drafts/drafts' */

/**
 * Whether the Editor of the photo that the item began with lies behind the form.
 * @param {Draft} draft
 */
export const hasFirstSide = ({ sides, firstSideId }) => sides.some(({ id }) => id === firstSideId);

/**
 * The action that leaves a draft's screens for the one that it began on.
 * @param {Draft} draft
 */
export const leaveDraft = ({ isEdit, itemId }) =>
  isEdit ? StackActions.popTo('Item', { itemId }) : StackActions.popTo('Tabs');

/**
 * Rebuilds the screens that were open on a draft, so that Back does what it did then.
 * @param {{ dispatch: (action: import('@react-navigation/native').NavigationAction) => void }} navigation
 * @param {Draft} draft
 */
export function resumeDraft(navigation, draft) {
  const { isEdit, itemId, sides, firstSideId, openSideId, openedAs } = draft;
  const isInEditor = sides.some(({ id }) => id === openSideId);
  const isAtFirstSide = isInEditor && openedAs === 'first';
  const steps = [
    StackActions.popTo('Tabs'),
    isEdit && StackActions.push('Item', { itemId }),
    hasFirstSide(draft) && StackActions.push('Editor', { sideId: firstSideId, openedAs: 'first' }),
    !isAtFirstSide && StackActions.push('Metadata'),
    !isAtFirstSide && isInEditor && StackActions.push('Editor', { sideId: openSideId, openedAs }),
  ];
  steps.forEach((action) => action && navigation.dispatch(action));
}
