import { exists } from '@dr.pogodin/react-native-fs';

/**
 * On Android, Skia's read never settles for an address with a bare space.
 * @param {string} path Absolute.
 */
export const uriOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/**
 * The address of a file, or null when it is missing. Skia's read never settles then either.
 * @param {string} path Absolute.
 */
export const uriOfFile = async (path) => ((await exists(path)) ? uriOf(path) : null);
