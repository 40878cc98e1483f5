/**
 * The style of a tab that is not the chosen one. Phones detach it themselves.
 * @type {import('react-native').ViewStyle}
 */
export const UNSEEN = {};
