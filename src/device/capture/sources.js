/**
 * What came of asking the camera, the photo library or the clipboard.
 *
 * - `too-large`: too many pixels to decode whole, and the platform could not shrink it.
 * - `not-delivered`: the library gave no image. It is only in the cloud, or it is damaged.
 * - `not-stored`: the working copy was not written. The disk is full, or encoding failed.
 * - `slow`: the clipboard was still converting its image when the wait ran out.
 *
 * @typedef {(
 *   | { type: 'image', image: import('../../notebook/ports').IncomingImage }
 *   | { type: 'text', text: string }
 *   | { type: 'cancelled' }
 *   | { type: 'empty' | 'unavailable' | 'unreadable' }
 *   | { type: 'too-large' | 'not-delivered' | 'not-stored' | 'slow' }
 *   | { type: 'denied', permission: 'camera' | 'photos' | 'clipboard', openSettings?: () => void }
 * )} Outcome
 */

export {};
