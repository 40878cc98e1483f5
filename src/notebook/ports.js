/**
 * What the notebook is handed. `src/device` supplies these for the phone and for the browser.
 *
 * An adapter rejects with an error whose `code` is `'storage-full'` when it runs out of space, and
 * `'database-damaged'` when SQLite finds its file unsound.
 *
 * @import { Size } from './geometry/geometry'
 * @import { Matrix } from './geometry/perspective'
 */

/** @typedef {string | number | Uint8Array | null} SqlValue */

/**
 * Runs one statement and gives its rows.
 * @typedef {(statement: string, params?: SqlValue[]) => Promise<any[]>} Sql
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
 * A file that can be read in parts until it is released.
 * @typedef {IncomingImage & { read: (offset: number, length: number) => Promise<Uint8Array> }} OpenFile
 */

/**
 * Paths are `folder/name`, relative to the notebook's own folder.
 * @typedef {object} Files
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} write
 * @property {(path: string) => Promise<OpenFile | null>} open Null when the file is missing.
 * @property {(path: string) => Promise<void>} remove A missing file is not an error.
 * @property {(folder: string) => Promise<boolean>} hasAny
 * @property {() => Promise<number>} measure The bytes that the notebook takes, database included.
 */

/**
 * A file for another app, written in order.
 * @typedef {object} OutgoingFile
 * @property {(bytes: Uint8Array) => Promise<void>} append
 * @property {() => Promise<string>} finish Gives its address.
 * @property {() => Promise<void>} discard
 */

/**
 * Files outside the notebook, on their way in or out.
 * @typedef {object} Exchange
 * @property {(uri: string) => Promise<OpenFile | null>} open
 * @property {(name: string) => Promise<OutgoingFile>} create
 * @property {() => Promise<void>} sweep Removes the outgoing files that have served.
 * @property {() => Promise<number>} freeSpace In bytes.
 */

/** @typedef {{ address: string, name: string }} ChosenFolder The address outlasts a restart. */

/**
 * A folder outside the app, as it was when it was opened. Its open files need no release.
 * @typedef {object} Folder
 * @property {string[]} fileNames
 * @property {(name: string) => Promise<OpenFile | null>} open
 * @property {(name: string) => Promise<OutgoingFile>} create Replaces a file of that name.
 * @property {(name: string) => Promise<void>} remove
 */

/**
 * @typedef {object} Folders
 * @property {boolean} canChoose False on iOS, and in browsers without a folder picker.
 * @property {(lastAddress?: string) => Promise<ChosenFolder | null>} choose Null if the learner cancels.
 * @property {(address: string) => Promise<Folder>} open Rejects with the code `'folder-unreachable'`.
 */

/**
 * Decoded, upright pixels. Only the codec knows what `native` is.
 * @typedef {Size & { native: any, dispose: () => void }} Bitmap
 */

/**
 * Rows of red, green, blue and alpha. For small images only: phones have no JIT.
 * @typedef {Size & { rgba: Uint8Array | Uint8ClampedArray }} Pixels
 */

/**
 * @typedef {object} ImageStep
 * @property {Bitmap} image
 * @property {Matrix} matrix From the image's pixels to the drawing's.
 * @property {boolean} isMuchSmaller Under half size, where plain bilinear scaling breaks up thin
 *   lines. Above that it looks the same as mipmaps and is twice as fast.
 */

/**
 * An SVG path, filled or, given a `width`, drawn with a round pen. With `ink` it uncovers that image.
 * @typedef {{ path: string, opacity?: number, width?: number } & ({ colour: string } | { ink: ImageStep })} PathStep
 */

/**
 * A picture to make: a background, then each step over the last. In pixels.
 * @typedef {object} Drawing
 * @property {Size} size
 * @property {string} background
 * @property {((ImageStep | PathStep) & { blend?: 'color-dodge' | 'color-burn' })[]} steps
 */

/**
 * A finished drawing. `encode` gives a JPEG and `toUri` one as a data URI, at a quality from 0 to 1.
 * @typedef {Bitmap & {
 *   encode: (quality: number) => Promise<Uint8Array>,
 *   toUri: (quality: number) => Promise<string>,
 *   toPng: () => Promise<Uint8Array>,
 *   read: () => Pixels,
 * }} Drawn
 */

/**
 * @typedef {object} Codec
 * @property {(uri: string) => Promise<Size & { format?: string, mayBeClear?: boolean }>} measure
 *   Reads the header alone. The size is 0 by 0 when it cannot tell.
 * @property {(uri: string) => Promise<Bitmap | null>} decode Null when the data is no image.
 * @property {(pixels: Pixels) => Drawn} fromPixels
 * @property {(png: Uint8Array) => Promise<Bitmap>} fromPng For what `toPng` gave.
 * @property {(drawing: Drawing) => Drawn} draw
 */

/** @typedef {'eraser'} ModelName A `.tflite` in `model/`. */

/** @typedef {Uint8Array | Int32Array | Float32Array} Tensor Its shape is the model's own. */

/**
 * A loaded model. Its runs must not overlap.
 * @typedef {object} Model
 * @property {(inputs: Tensor[]) => Promise<Tensor[]>} run Rejects an input of another type or
 *   length than the model's. The outputs are the caller's to keep.
 * @property {() => void} close Also during a run, which then may never answer.
 */

/**
 * @typedef {object} Models
 * @property {(name: ModelName) => Promise<Model>} load Each call gives a copy of its own, which runs
 *   on one thread.
 * @property {number} threads How many copies are worth running at once.
 */

/**
 * @typedef {object} Device
 * @property {Sql} sql
 * @property {Files} files
 * @property {Exchange} exchange
 * @property {Folders} folders
 * @property {Codec} codec
 * @property {import('./print/lettering').Lettering} lettering
 * @property {import('./subscription/billing').Billing} billing
 * @property {Models} models
 * @property {() => number} now Milliseconds since the epoch.
 */

/** @typedef {{ id: string, time: number | null }} SetAside A notebook, and when it was set aside. */

/**
 * What opens a device's notebook, and deals with what an earlier run left.
 * @typedef {object} Host
 * @property {(onWaiting: () => void) => Promise<Device & { close: () => Promise<void> }>} openDevice
 *   Calls back if another tab holds the notebook.
 * @property {() => Promise<void>} setNotebookAside Close it first. Every file of it is kept.
 * @property {() => Promise<SetAside[]>} listSetAside Newest first.
 * @property {(id: string) => Promise<void>} bringBack Sets the present notebook aside in its place.
 * @property {(edge: number) => Promise<IncomingImage | null>} recoverPhoto
 * @property {() => Promise<void>} sweepIncoming
 */

export {};
