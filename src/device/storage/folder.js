import { DocumentDirectoryPath, moveFile } from '@dr.pogodin/react-native-fs';

/**
 * Holds the database and the images, so the phone's backup takes them together. iOS moves it
 * between updates: store no path that starts with it.
 */
export const notebookFolder = () => `${DocumentDirectoryPath}/notebook`;

/** Leaves room for a new notebook, and keeps every file of this one. Close its database first. */
export async function setNotebookAside() {
  await moveFile(notebookFolder(), `${notebookFolder()}-set-aside-${Date.now()}`);
}
