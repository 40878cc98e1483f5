import uuid from 'react-native-uuid';

/** @returns {string} */
export const newId = () => uuid.v4();

/**
 * An id that is the same for the same text on every device, and as unlike any other as a new one.
 * @param {string} text
 * @returns {string}
 */
export const idFrom = (text) => `${uuid.v5(text, uuid.URL)}`;
