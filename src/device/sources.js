/**
 * What came of asking the camera, the photo library or the clipboard.
 *
 * @typedef {(
 *   | { type: 'image', image: import('../notebook/ports').IncomingImage }
 *   | { type: 'text', text: string }
 *   | { type: 'cancelled' }
 *   | { type: 'empty' | 'unavailable' | 'unreadable' }
 *   | { type: 'denied', permission: 'camera' | 'photos' | 'clipboard', openSettings?: () => void }
 * )} Outcome
 */

export {};
