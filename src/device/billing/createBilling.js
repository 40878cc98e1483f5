/** Turns react-native-iap's events and error codes into plain results. */

/** @import * as Iap from 'react-native-iap' */
/** @import { Billing, Offer, Purchase, Reply } from '../../notebook/subscription/billing' */

/**
 * @typedef {Pick<typeof Iap,
 *   'initConnection' | 'fetchProducts' | 'requestPurchase' | 'getAvailablePurchases' | 'finishTransaction' |
 *   'restorePurchases' | 'deepLinkToSubscriptions' | 'purchaseUpdatedListener' | 'purchaseErrorListener'
 * >} Library
 */

/** @type {Record<string, Exclude<Reply['type'], 'refused'> | undefined>} */
const REPLIES = {
  'user-cancelled': 'cancelled',
  'already-owned': 'owned',
  'deferred-payment': 'pending',
  pending: 'pending',
  'network-error': 'unreachable',
  'service-disconnected': 'unreachable',
  'not-prepared': 'unreachable',
  'init-connection': 'unreachable',
  'connection-closed': 'unreachable',
  'service-error': 'unreachable',
  'service-timeout': 'unreachable',
  'billing-unavailable': 'unreachable',
};

// An event, such as that of a cancel, can arrive a moment after its call has resolved.
const EVENT_WAIT_MS = 1000;

/** @type {Record<string, Offer['unit']>} */
const UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/**
 * @param {{ code?: string, message: string }} error
 * @returns {Reply}
 */
function replyTo({ code = '', message }) {
  const type = REPLIES[code];
  return type ? { type } : { type: 'refused', message };
}

/**
 * The regular price. On Android it is that of the base plan, the offer with one phase.
 * @param {Iap.ProductSubscription} product
 * @returns {Offer | null}
 */
function offerOf(product) {
  if (product.platform === 'ios') {
    const unit = product.subscriptionPeriodUnitIOS;
    const count = Number(product.subscriptionPeriodNumberIOS);
    return unit && unit !== 'empty' ? { price: product.displayPrice, count, unit } : null;
  }
  for (const { pricingPhasesAndroid, offerTokenAndroid: token } of product.subscriptionOffers) {
    const phases = pricingPhasesAndroid?.pricingPhaseList ?? [];
    const [, count, unit] = phases[0]?.billingPeriod.match(/^P(\d+)([DWMY])$/) ?? [];
    if (phases.length === 1 && unit) {
      return { price: phases[0].formattedPrice, count: Number(count), unit: UNITS[unit], token };
    }
  }
  return null;
}

/**
 * @param {Billing['store']} store
 * @param {() => Library} load Called when the store is first needed.
 * @returns {Billing}
 */
export function createBilling(store, load) {
  /** @type {(purchase: Purchase) => Promise<void>} */
  let listener = async () => {};
  /** @type {(reply: Reply) => void} Ends the purchase under way. */
  let answer = () => {};
  /** @type {Library | undefined} */
  let library;

  /** @type {(purchase: Iap.Purchase, isOver?: boolean) => Purchase} */
  const plain = (purchase, isOver) => ({
    productId: purchase.productId,
    state: isOver ? 'over' : purchase.purchaseState === 'purchased' ? 'paid' : 'pending',
    async finish() {
      if (!('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)) {
        await library?.finishTransaction({ purchase, isConsumable: false });
      }
    },
  });

  /** @param {Iap.Purchase} event iOS also replays old transactions that were never finished. */
  async function onUpdate(event) {
    const { expirationDateIOS, revocationDateIOS } = /** @type {Iap.PurchaseIOS} */ (event);
    const isOver = Boolean(revocationDateIOS) || (expirationDateIOS ?? Infinity) < Date.now();
    await listener(plain(event, isOver));
    answer({ type: event.purchaseState === 'pending' ? 'pending' : 'answered' });
  }

  /** Connecting again is harmless, and mends a connection that the system has dropped. */
  async function connect() {
    if (!library) {
      library = load();
      library.purchaseUpdatedListener(onUpdate);
      library.purchaseErrorListener((error) => answer(replyTo(error)));
    }
    await library.initConnection();
    return library;
  }

  return {
    store,

    onPurchase(next) {
      listener = next;
    },

    async readOffer(productId) {
      const products = await (await connect()).fetchProducts({ skus: [productId], type: 'subs' });
      const product = products?.find(({ id }) => id === productId);
      return product?.type === 'subs' ? offerOf(product) : null;
    },

    readPurchases: async () =>
      (await (await connect()).getAvailablePurchases()).map((each) => plain(each)),

    // The outcome comes as an event, as a rejection, or as both. iOS gives neither for a
    // transaction that it has delivered before, but there the call lasts until the sheet has closed.
    buy: (sku, { token }) =>
      new Promise((resolve) => {
        answer = resolve;
        const subscriptionOffers = token ? [{ sku, offerToken: token }] : [];
        const request = { apple: { sku }, google: { skus: [sku], subscriptionOffers } };
        connect()
          .then((iap) => iap.requestPurchase({ type: 'subs', request }))
          .then(
            () =>
              store === 'apple' && setTimeout(() => resolve({ type: 'answered' }), EVENT_WAIT_MS),
          )
          .catch((error) => resolve(replyTo(error)));
      }),

    restore: () =>
      connect()
        .then((iap) => iap.restorePurchases())
        .then(() => ({ type: /** @type {const} */ ('answered') }), replyTo),

    async manage(skuAndroid, packageNameAndroid) {
      await (await connect()).deepLinkToSubscriptions({ skuAndroid, packageNameAndroid });
    },
  };
}
