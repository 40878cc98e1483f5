import uuid from 'react-native-uuid';

/** @returns {string} */
export const newId = () => uuid.v4();
