import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

/**
 * Holds the database and the images, so the phone's backup takes them together. iOS moves it
 * between updates: store no path that starts with it.
 */
export const notebookFolder = () => `${DocumentDirectoryPath}/notebook`;
