/** The screens that a draft passes through, and the way back. They lie on top of any others. */

import { StackActions } from '@react-navigation/native';
import { dequal } from 'dequal/lite';

/** @import { NavigationAction, NavigationState, StackActionType } from '@react-navigation/native' */
/** @import { OpenDraft as Draft } from '../../notebook/drafts/drafts' */

const DRAFT_SCREENS = ['Add', 'Editor', 'Metadata', 'Paywall'];

/**
 * Whether the Editor of the photo that the item began with lies behind the form.
 * @param {Draft} draft
 */
export const hasFirstSide = ({ sides, firstSideId }) => sides.some(({ id }) => id === firstSideId);

/** @param {{ name: string }[]} routes */
const hasSession = (routes) => routes.some(({ name }) => name === 'Review');

/**
 * The action that leaves a draft's screens for the one under them.
 * @param {NavigationState} state
 * @returns {StackActionType}
 */
export function leaveDraft({ routes }) {
  const { name, params } =
    routes.findLast((route) => !DRAFT_SCREENS.includes(route.name)) ?? routes[0];
  // The tabs would take their old parameters for a new request.
  return StackActions.popTo(name, name === 'Tabs' ? undefined : params);
}

/**
 * The action that follows the Save of a new item: to Today, where it is due, unless a session waits.
 * @param {NavigationState} state
 */
export const leaveForToday = (state) =>
  hasSession(state.routes) ? leaveDraft(state) : StackActions.popTo('Tabs', { screen: 'Today' });

/**
 * The Editor's parameters for the photo that a draft began with.
 * @param {Pick<Draft, 'firstSideId'>} draft
 */
export const firstEditorOf = ({ firstSideId }) =>
  /** @type {const} */ ({ sideId: firstSideId ?? '', openedAs: 'first' });

/**
 * Rebuilds the screens that were open on a draft. An edit gets its item under them, except in a
 * session, which is then where Save and Back lead.
 * @param {{ dispatch: (action: NavigationAction) => void, getState: () => NavigationState | undefined }} navigation
 * @param {Draft} draft
 */
export function resumeDraft(navigation, draft) {
  const { itemId, sides, openSideId, openedAs } = draft;
  const routes = navigation.getState()?.routes ?? [];
  const isOnItem = dequal(routes.at(-1)?.params, { itemId });
  const isInEditor = sides.some(({ id }) => id === openSideId);
  const isAtFirstSide = isInEditor && openedAs === 'first';
  const steps = [
    draft.isEdit && !isOnItem && !hasSession(routes) && StackActions.push('Item', { itemId }),
    hasFirstSide(draft) && StackActions.push('Editor', firstEditorOf(draft)),
    !isAtFirstSide && StackActions.push('Metadata'),
    !isAtFirstSide && isInEditor && StackActions.push('Editor', { sideId: openSideId, openedAs }),
  ];
  steps.forEach((action) => action && navigation.dispatch(action));
}
