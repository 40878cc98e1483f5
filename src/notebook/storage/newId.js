import uuid from 'react-native-uuid';

/** @returns {string} */
export const newId = () => uuid.v4();

/**
 * The id to try when one is taken: always the same, and as unlike any other as a new one.
 * @param {string} id
 * @returns {string}
 */
export const nextIdAfter = (id) => `${uuid.v5(id, uuid.URL)}`;
