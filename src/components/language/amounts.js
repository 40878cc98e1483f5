/** @import { TFunction } from 'i18next' */

/**
 * "12 items · 15 images · 40 reviews", without what there is none of.
 * @param {TFunction} t
 * @param {{ items: number, images: number, reviews: number }} totals
 */
export const describeTotals = (t, { items, images, reviews }) =>
  [
    t('counts.items', { count: items }),
    images > 0 && t('counts.images', { count: images }),
    reviews > 0 && t('counts.reviews', { count: reviews }),
  ]
    .filter(Boolean)
    .join(' · ');

/**
 * @param {TFunction} t
 * @param {number} bytes
 */
export const describeSize = (t, bytes) =>
  bytes < 1e9
    ? t('counts.megabytes', { size: Math.ceil(bytes / 1e5) / 10 })
    : t('counts.gigabytes', { size: Math.round(bytes / 1e7) / 100 });
