import { createBilling } from './createBilling';
import { createSandboxStore } from './sandboxStore.web';

const KEY = 'sandbox-store';

/** A browser has no store. The sandbox's account lies outside the notebook, as a real one does. */
export const openBilling = () =>
  createBilling('sandbox', () =>
    createSandboxStore({
      platform: 'android',
      read: () => JSON.parse(localStorage.getItem(KEY) ?? '{}'),
      write: (account) => localStorage.setItem(KEY, JSON.stringify(account)),
    }),
  );
