/**
 * The error that every adapter gives when the disk has no room.
 * @param {unknown} [cause]
 */
export const storageFull = (cause) =>
  Object.assign(new Error('Storage is full', { cause }), { code: 'storage-full' });
