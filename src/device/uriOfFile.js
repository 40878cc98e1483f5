import { exists } from '@dr.pogodin/react-native-fs';

/**
 * The address of a file, or null when it is missing. On Android, Skia's read never settles for a
 * missing file or for an address with a bare space.
 * @param {string} path Absolute.
 */
export async function uriOfFile(path) {
  const escaped = path.split('/').map(encodeURIComponent).join('/');
  return (await exists(path)) ? `file://${escaped}` : null;
}
