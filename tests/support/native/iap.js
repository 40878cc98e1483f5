/** react-native-iap: the browser's sandbox store, with an account that outlasts the app. */

import { Platform } from 'react-native';

import { createSandboxStore } from '../../../src/device/billing/sandboxStore.web';
import { phone } from '../phone';

let running;

/** Each process of the app has its own connection and listeners. */
function connection() {
  if (running?.process !== phone.process) {
    const store = createSandboxStore({
      platform: Platform.OS,
      read: () => shop.account,
      write: (account) => (shop.account = account),
    });
    running = { process: phone.process, store };
  }
  return running.store;
}

export const shop = {
  reset: () => Object.assign(shop, { account: {}, calls: [], before: {} }),

  /** The store speaks unasked, as when a parent approves. */
  announce(purchase) {
    shop.account.purchase = purchase;
    connection().emit(purchase);
  },
};

/** `shop.before[name]` runs first, and may hold the call up or kill the app. */
const call =
  (name) =>
  async (...args) => {
    shop.calls.push(name);
    const store = connection();
    await shop.before[name]?.();
    return phone.call(() => store[name](...args));
  };

export const purchaseUpdatedListener = (listener) => connection().purchaseUpdatedListener(listener);
export const purchaseErrorListener = (listener) => connection().purchaseErrorListener(listener);
export const initConnection = call('initConnection');
export const fetchProducts = call('fetchProducts');
export const requestPurchase = call('requestPurchase');
export const getAvailablePurchases = call('getAvailablePurchases');
export const finishTransaction = call('finishTransaction');
export const restorePurchases = call('restorePurchases');
export const deepLinkToSubscriptions = call('deepLinkToSubscriptions');
