/**
 * What the notebook is handed. `src/device` supplies these for the phone and for the browser.
 *
 * An adapter that runs out of space rejects with an error whose `code` is `'storage-full'`.
 *
 * @import { Placement, Rect, Size } from './images/geometry'
 */

/**
 * Runs one statement and gives its rows.
 * @typedef {(statement: string, params?: (string | number | null)[]) => Promise<any[]>} Sql
 */

/**
 * An image that can be shown or decoded until it is released.
 * @typedef {{ uri: string, release: () => void }} ImageHandle
 */

/**
 * An image as the camera, the photo library or the clipboard hands it over.
 * @typedef {ImageHandle & { byteLength: number }} IncomingImage
 */

/**
 * An encoded JPEG, in whatever form the platform's codec and files pass between them.
 * @typedef {any} Jpeg
 */

/**
 * Paths are relative to the notebook's folder.
 * @typedef {object} Files
 * @property {(path: string, jpeg: Jpeg) => Promise<void>} write
 * @property {(path: string) => Promise<ImageHandle>} open Rejects when the file is missing.
 * @property {(path: string) => Promise<void>} remove A missing file is not an error.
 */

/**
 * One JPEG to make: a background, the image at its placement, then solid covers. In pixels.
 * @typedef {object} Drawing
 * @property {Size} size
 * @property {string} background
 * @property {Placement} placement
 * @property {boolean} isMuchSmaller Under half size, where plain bilinear scaling breaks up thin
 *   lines. Above that it looks the same as mipmaps and is twice as fast.
 * @property {Rect[]} covers
 * @property {string} coverColour
 * @property {number} quality From 0 to 1.
 */

/**
 * Decoded, upright pixels.
 * @typedef {Size & { draw: (drawing: Drawing) => Promise<Jpeg>, dispose: () => void }} Bitmap
 */

/**
 * @typedef {object} Codec
 * @property {(uri: string) => Promise<{ format?: string, pixels: number }>} measure Reads the
 *   header alone. `pixels` is 0 when it cannot tell.
 * @property {(uri: string) => Promise<Bitmap | null>} decode Null when the data is no image.
 */

/**
 * @typedef {object} Device
 * @property {Sql} sql
 * @property {Files} files
 * @property {Codec} codec
 * @property {() => number} now Milliseconds since the epoch.
 */

export {};
