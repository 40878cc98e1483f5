/** The screens that a draft passes through, and the way back. */

import { StackActions } from '@react-navigation/native';

/** @import { StackActionType } from '@react-navigation/native' */
/** @import { Draft } from '../../notebook/drafts/drafts' */

/**
 * Whether the Editor of the photo that the item began with lies behind the form.
 * @param {Draft} draft
 */
export const hasFirstSide = ({ sides, firstSideId }) => sides.some(({ id }) => id === firstSideId);

/**
 * The action that leaves a draft's screens for the one that it began on. An edit begins on the
 * screen under its form, which may be a session.
 * @param {Draft} draft
 * @returns {(state: import('@react-navigation/native').NavigationState) => StackActionType}
 */
export const leaveDraft =
  ({ isEdit, fromItemId }) =>
  ({ routes }) => {
    if (isEdit) {
      const { name, params } = routes[routes.findIndex((route) => route.name === 'Metadata') - 1];
      return StackActions.popTo(name, params);
    }
    return fromItemId
      ? StackActions.popTo('Item', { itemId: fromItemId })
      : StackActions.popTo('Tabs');
  };

/**
 * The action that opens the page of a draft from `saveAndNext` or `startOnPageOf`: back to the
 * Editor from the form, or on to it from Item detail.
 * @param {Draft} draft
 */
export const openPage = ({ firstSideId: sideId, fromItemId }) =>
  StackActions[fromItemId ? 'push' : 'popTo']('Editor', { sideId, openedAs: 'first' });

/**
 * Rebuilds the screens that were open on a draft, so that Back does what it did then.
 * @param {{ dispatch: (action: import('@react-navigation/native').NavigationAction) => void }} navigation
 * @param {Draft} draft
 */
export function resumeDraft(navigation, draft) {
  const { sides, firstSideId, openSideId, openedAs } = draft;
  const itemId = draft.isEdit ? draft.itemId : draft.fromItemId;
  const isInEditor = sides.some(({ id }) => id === openSideId);
  const isAtFirstSide = isInEditor && openedAs === 'first';
  const steps = [
    StackActions.popTo('Tabs'),
    itemId && StackActions.push('Item', { itemId }),
    hasFirstSide(draft) && StackActions.push('Editor', { sideId: firstSideId, openedAs: 'first' }),
    !isAtFirstSide && StackActions.push('Metadata'),
    !isAtFirstSide && isInEditor && StackActions.push('Editor', { sideId: openSideId, openedAs }),
  ];
  steps.forEach((action) => action && navigation.dispatch(action));
}
