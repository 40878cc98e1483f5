/** @import { Bitmap } from '../ports' */

/**
 * Gives the bitmap that is held under this slot and version, or makes it.
 * @typedef {(slot: unknown, version: unknown, make: () => Promise<Bitmap>) => Promise<Bitmap>} GetBitmap
 */

/** @typedef {{ key: string, bitmap: Promise<Bitmap>, users: number }} Entry */
/** @typedef {ReturnType<typeof createBitmapCache>} BitmapCache */

/** Shares bitmaps among those who need them at one time, and frees each after the last of them. */
export function createBitmapCache() {
  /** @type {Map<string, Entry>} */
  const entries = new Map();
  /** @type {Map<string, Entry>} By slot. */
  const kept = new Map();
  let keepCount = 0;

  /** @param {Entry} entry */
  function release(entry) {
    if (--entry.users === 0) {
      entries.delete(entry.key);
      entry.bitmap.then(
        (bitmap) => bitmap.dispose(),
        () => {},
      );
    }
  }

  /** @type {(slot: string, entry: Entry) => void} */
  function keepInSlot(slot, entry) {
    const earlier = kept.get(slot);
    entry.users++;
    kept.set(slot, entry);
    if (earlier) {
      release(earlier);
    }
  }

  return {
    /**
     * @template T
     * @param {(getBitmap: GetBitmap) => Promise<T>} work The bitmaps that it gets are good until it ends.
     */
    async withBitmaps(work) {
      /** @type {Entry[]} */
      const used = [];
      try {
        return await work(async (slot, version, make) => {
          const key = JSON.stringify([slot, version]);
          const entry = entries.get(key) ?? { key, bitmap: make(), users: 0 };
          entries.set(key, entry);
          entry.users++;
          used.push(entry);
          const bitmap = await entry.bitmap;
          if (keepCount > 0) {
            keepInSlot(JSON.stringify(slot), entry);
          }
          return bitmap;
        });
      } finally {
        used.forEach(release);
      }
    },

    /** Keeps the latest bitmap of each slot for later work, until the result is called. */
    keep() {
      keepCount++;
      return () => {
        if (--keepCount === 0) {
          kept.forEach(release);
          kept.clear();
        }
      };
    },
  };
}
