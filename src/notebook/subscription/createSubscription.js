import { isNearLimit, readPlan } from './plan';
import { PRODUCT } from './product';
import { logUnexpected } from '../NotebookError';
import { writeSettings } from '../settings/settings';

/** @import { Offer, Purchase, Reply } from './billing' */
/** @import { Entitlement } from './plan' */
/** @import { Parts } from '../openNotebook' */

/**
 * What came of asking the store.
 * @typedef {{ type: 'subscribed' | 'pending' | 'none' | 'ownedElsewhere' | 'cancelled' | 'unreachable' }
 *   | Extract<Reply, { type: 'refused' }>} StoreOutcome
 */

/**
 * Keeps the stored entitlement in step with the store. The limits read only what is stored, so
 * nothing else ever waits for the store.
 * @param {Pick<Parts, 'db' | 'device' | 'reservedSpace'>} parts
 */
export function createSubscription({ db, device: { billing, now }, reservedSpace }) {
  /** Counts purchases as they arrive, which outdate any answer that is still on its way. */
  let arrivals = 0;

  /** @param {Partial<Entitlement>} changes */
  const store = (changes) => reservedSpace.write((tx) => writeSettings(tx, changes));

  /**
   * The store hears of the delivery only once it is on the disk. If that fails or the app is killed
   * in between, the next check meets the purchase again.
   * @param {Purchase[]} purchases All that the account has.
   * @returns {Promise<StoreOutcome>}
   */
  async function deliver(purchases) {
    const paid = purchases.filter(({ state }) => state === 'paid');
    const isPending = purchases.some(({ state }) => state === 'pending');
    await store({
      entitlementActive: paid.length > 0,
      entitlementCheckedAt: now(),
      entitlementSeenAt: now(),
      ...(purchases.length > 0 && { isCustomer: true }),
    });
    await Promise.allSettled(paid.map(({ finish }) => finish()));
    return { type: paid.length > 0 ? 'subscribed' : isPending ? 'pending' : 'none' };
  }

  billing.onPurchase(async (purchase) => {
    if (purchase.productId === PRODUCT.id && purchase.state === 'paid') {
      arrivals++;
      await deliver([purchase]).catch(logUnexpected);
    } else if (purchase.state === 'over') {
      await Promise.allSettled([purchase.finish(), check()]);
    }
  });

  /** @returns {Promise<StoreOutcome>} */
  async function check() {
    const before = arrivals;
    const purchases = await billing.readPurchases().catch(() => null);
    if (arrivals !== before) {
      return { type: 'subscribed' };
    }
    return purchases
      ? deliver(purchases.filter(({ productId }) => productId === PRODUCT.id))
      : { type: 'unreachable' };
  }

  return {
    storeName: billing.store,
    checkSubscription: check,

    /** For each start and return to the app. Those who need no subscription never meet the store. */
    async keepSubscriptionFresh() {
      const { entitlement, itemCount } = await db.read(readPlan);
      if (entitlement.entitlementActive && now() > entitlement.entitlementSeenAt) {
        await store({ entitlementSeenAt: now() });
      }
      if (entitlement.isCustomer || isNearLimit(itemCount)) {
        await check();
      }
    },

    /** Null if the store does not sell it, and rejects if the store cannot be reached. */
    readOffer: () => billing.readOffer(PRODUCT.id),

    /**
     * @param {Offer} offer
     * @returns {Promise<StoreOutcome>}
     */
    async subscribe(offer) {
      await store({ isCustomer: true });
      const before = arrivals;
      const reply = await billing.buy(PRODUCT.id, offer);
      if (reply.type === 'owned') {
        const outcome = await check();
        return outcome.type === 'none' ? { type: 'ownedElsewhere' } : outcome;
      }
      if (reply.type === 'answered') {
        const { entitlement } = await db.read(readPlan);
        return arrivals > before && entitlement.entitlementActive
          ? { type: 'subscribed' }
          : check();
      }
      return reply.type === 'refused' ? reply : { type: reply.type };
    },

    /** @returns {Promise<StoreOutcome>} */
    async restoreSubscription() {
      const reply = await billing.restore();
      return reply.type === 'refused'
        ? reply
        : reply.type === 'cancelled'
          ? { type: 'cancelled' }
          : check();
    },

    async manageSubscription() {
      await billing.manage(PRODUCT.id, PRODUCT.androidPackage);
      await check();
    },
  };
}
