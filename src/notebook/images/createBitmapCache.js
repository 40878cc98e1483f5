/** @import { Bitmap } from '../ports' */

/**
 * Gives the bitmap that is on loan under this slot and version, or makes it.
 * @typedef {(slot: unknown, version: unknown, make: () => Promise<Bitmap>) => Promise<Bitmap>} GetBitmap
 */

/** @typedef {{ key: string, bitmap: Promise<Bitmap>, holders: number }} Loan */
/** @typedef {ReturnType<typeof createBitmapCache>} BitmapCache */

/** Shares bitmaps among those who need them at one time, and frees each after the last of them. */
export function createBitmapCache() {
  /** @type {Map<string, Loan>} */
  const loans = new Map();
  /** @type {Map<string, Loan>} By slot. */
  const kept = new Map();
  let keepers = 0;

  /** @param {Loan} loan */
  function giveBack(loan) {
    if (--loan.holders === 0) {
      loans.delete(loan.key);
      loan.bitmap.then(
        (bitmap) => bitmap.dispose(),
        () => {},
      );
    }
  }

  /** @type {(slot: string, loan: Loan) => void} */
  function keepInSlot(slot, loan) {
    const earlier = kept.get(slot);
    loan.holders++;
    kept.set(slot, loan);
    if (earlier) {
      giveBack(earlier);
    }
  }

  return {
    /**
     * @template T
     * @param {(getBitmap: GetBitmap) => Promise<T>} work What it borrows is good until it ends.
     */
    async withBitmaps(work) {
      /** @type {Loan[]} */
      const taken = [];
      try {
        return await work(async (slot, version, make) => {
          const key = JSON.stringify([slot, version]);
          const loan = loans.get(key) ?? { key, bitmap: make(), holders: 0 };
          loans.set(key, loan);
          loan.holders++;
          taken.push(loan);
          const bitmap = await loan.bitmap;
          if (keepers > 0) {
            keepInSlot(JSON.stringify(slot), loan);
          }
          return bitmap;
        });
      } finally {
        taken.forEach(giveBack);
      }
    },

    /** Keeps the latest bitmap of each slot for the next borrower, until the result is called. */
    keep() {
      keepers++;
      return () => {
        if (--keepers === 0) {
          kept.forEach(giveBack);
          kept.clear();
        }
      };
    },
  };
}
