/** The store, as `src/device` hands it over. A call that the store cannot answer rejects. */

/**
 * @typedef {object} Purchase
 * @property {string} productId
 * @property {'paid' | 'pending' | 'over'} state
 * @property {() => Promise<void>} finish Tells the store that it was delivered. Safe to repeat.
 */

/**
 * The store's own price, for each `count` of `unit`.
 * @typedef {{ price: string, count: number, unit: 'day' | 'week' | 'month' | 'year', token?: string | null }} Offer
 */

/**
 * `answered`: any purchase has gone to the listener, or is among those owned. `refused` has the store's own words.
 * @typedef {{ type: 'answered' | 'pending' | 'owned' | 'cancelled' | 'unreachable' } | { type: 'refused', message: string }} Reply
 */

/**
 * @typedef {object} Billing
 * @property {'apple' | 'google' | 'sandbox'} store
 * @property {(listener: (purchase: Purchase) => Promise<void>) => void} onPurchase Loads nothing.
 * @property {(productId: string) => Promise<Offer | null>} readOffer Null if it is not for sale.
 * @property {() => Promise<Purchase[]>} readPurchases
 * @property {(productId: string, offer: Offer) => Promise<Reply>} buy
 * @property {() => Promise<Reply>} restore May ask the learner to sign in.
 * @property {(productId: string, androidPackage: string) => Promise<void>} manage
 */

export {};
