import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PRODUCT } from '../../src/notebook/subscription/product';
import {
  field,
  findsButton,
  launch,
  openTab,
  photograph,
  rate,
  returnToAppAt,
  settle,
  tap,
  type,
  wait,
} from '../support/app';
import { backUp, importZip, manifestOf } from '../support/archives';
import { shop } from '../support/native/iap';
import { add, edit, reopen, setNow, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { worksheet } from '../support/pictures';
import { multiplyItems, subscribe } from '../support/store';

const PAID = { id: 't', productId: PRODUCT.id, purchaseToken: 't', purchaseState: 'purchased' };
const itemCount = () => tables().items.length;
const isAtPaywall = () => findsButton('Not now') !== null;
const alert = () => screen.getByRole('alert');

async function start() {
  await launch();
  await wait(2000);
}

async function withItems(count, prepare) {
  const notebook = await reopen();
  await add(notebook, { questionText: 'First' });
  await prepare?.(notebook);
  multiplyItems(count);
  await start();
}

async function reachPaywall() {
  await withItems(100);
  await type('One more');
  expect([isAtPaywall(), itemCount()]).toEqual([true, 100]);
}

async function returnAt(time) {
  await returnToAppAt(time);
  await wait(2000);
}

/** Whether a new item saves. One that does not is discarded. */
async function canSave() {
  const before = itemCount();
  await type('Another');
  if (isAtPaywall()) {
    await tap('Not now');
    await tap('Back');
    await tap('Discard');
  }
  return itemCount() > before;
}

test('11. at 100 items Save shows the paywall, and goes through after a purchase', async () => {
  await reachPaywall();
  expect(screen.getByText('$1.99 a month')).toBeOnTheScreen();
  expect(
    screen.getByText(Platform.OS === 'ios' ? /Apple Account/ : /Google Play/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Sandbox/)).toBeNull();

  await tap('Subscribe');
  await settle();
  expect([itemCount(), findsButton('Start review') !== null]).toEqual([101, true]);
  expect(shop.account.purchase.isFinished).toBe(true);
});

test('Save and next meets the same limit, and goes on to the next question', async () => {
  await withItems(99);
  await photograph(worksheet());
  await tap('Save and next');
  await tap('Next');
  await tap('Save and next');
  expect([isAtPaywall(), itemCount()]).toEqual([true, 100]);
  await tap('Subscribe');
  await settle();
  expect([itemCount(), findsButton('Rotate') !== null]).toEqual([101, true]);
});

test.each([
  [89, null],
  [99, /room for 1 more item\./],
  [100, /needs Premium/],
])('with %i items the Add sheet says %s', async (count, note) => {
  await withItems(count);
  await openTab('Add');
  expect(screen.queryAllByText(note ?? /free notebook/)).toHaveLength(note ? 1 : 0);
});

test('a cancelled purchase leaves the paywall as it was, and Not now keeps the draft', async () => {
  await reachPaywall();
  shop.account.next = { code: 'user-cancelled', message: 'User cancelled' };
  await tap('Subscribe');
  expect([isAtPaywall(), screen.queryByRole('alert')]).toEqual([true, null]);

  await tap('Not now');
  expect([isAtPaywall(), itemCount()]).toEqual([false, 100]);
  expect(field('Question text').props.value).toBe('One more');
  expect(alert()).toHaveTextContent(/holds 100 items/);
});

test('a refusal shows the store’s own words, and the save stays blocked', async () => {
  await reachPaywall();
  shop.account.next = { code: 'purchase-error', message: 'Your card was declined.' };
  await tap('Subscribe');
  expect(alert()).toHaveTextContent(/Your card was declined\./);
  expect(itemCount()).toBe(100);
});

test('a pending purchase grants nothing until it is approved', async () => {
  await reachPaywall();
  shop.account.next = 'pending';
  await tap('Subscribe');
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();
  expect([itemCount(), shop.calls.includes('finishTransaction')]).toEqual([100, false]);

  act(() => shop.announce(PAID));
  await settle();
  await settle();
  expect([itemCount(), shop.account.purchase.isFinished]).toEqual([101, true]);
});

test.each(['Subscribe', 'Restore'])(
  '%s finds a subscription that is already owned',
  async (name) => {
    await reachPaywall();
    shop.account.purchase = PAID;
    await tap(name);
    // iOS sends no event for it.
    await wait(1000);
    await settle();
    expect(itemCount()).toBe(101);
  },
);

test.each(['init-connection', 'service-error', 'service-timeout', 'billing-unavailable'])(
  'the store’s %s reads as out of reach, not as a refusal',
  async (code) => {
    await reachPaywall();
    shop.account.next = { code, message: 'In English' };
    await tap('Subscribe');
    expect(screen.getByRole('alert')).toHaveTextContent(/The store cannot be reached/);
  },
);

test('Restore says so when there is nothing to restore, or no store', async () => {
  await start();
  await tap('Settings');
  await tap('Restore');
  expect(alert()).toHaveTextContent(/no subscription/);
  shop.account.isUnreachable = true;
  await tap('Restore');
  expect(alert()).toHaveTextContent(/cannot be reached/);

  await tap('Subscribe');
  expect(findsButton('Subscribe')).toBeNull();
  shop.account.isUnreachable = false;
  await tap('Try again');
  await tap('Subscribe');
  expect(findsButton('Manage subscription')).not.toBeNull();
});

test('a purchase that a kill cut off from its acknowledgement is delivered at the next start', async () => {
  await withItems(2);
  await tap('Settings');
  await tap('Subscribe');
  shop.before.requestPurchase = () => {
    shop.account.purchase = PAID;
    phone.kill();
  };
  await tap('Subscribe');
  await start();
  expect(shop.account.purchase.isFinished).toBe(true);
  await tap('Settings');
  expect(findsButton('Manage subscription')).not.toBeNull();
});

test('when it has expired or been refunded the limit returns, and everything stays usable', async () => {
  await withItems(120, subscribe);
  expect(await canSave()).toBe(true);
  shop.account.purchase = undefined;
  await returnAt('2027-01-06T10:00');
  expect(await canSave()).toBe(false);

  await tap('Start review');
  await rate(4);
  const notebook = await reopen();
  await edit(notebook, 'copy-7', { note: 'Changed' });
  const zip = await backUp(notebook);
  await notebook.clearAll();
  expect(await importZip(notebook, zip)).toMatchObject({ added: 121 });
});

test('an old transaction that the store replays grants nothing', async () => {
  await reachPaywall();
  shop.before.getAvailablePurchases = () => delete shop.account.purchase;
  act(() => shop.announce({ ...PAID, expirationDateIOS: Date.parse('2026-12-01') }));
  await settle();
  expect([isAtPaywall(), itemCount()]).toEqual([true, 100]);
});

describe('while the store cannot be reached', () => {
  beforeEach(async () => {
    await withItems(100, subscribe);
    shop.account.isUnreachable = true;
  });

  test('it holds on day 6, lapses on day 8, and returns with the store', async () => {
    await returnAt('2027-01-11T10:00');
    expect(await canSave()).toBe(true);
    await returnAt('2027-01-13T10:00');
    expect(await canSave()).toBe(false);
    shop.account.isUnreachable = false;
    await returnAt('2027-01-13T11:00');
    expect(await canSave()).toBe(true);
  });

  test.each([
    ['2027-01-11', '2027-01-06'],
    ['2027-01-13', '2027-01-11'],
    ['2027-01-05', '2026-12-01'],
  ])('a clock set back from %s to %s gains nothing', async (from, to) => {
    await returnAt(`${from}T12:00`);
    setNow(`${to}T12:00`);
    await start();
    expect(await canSave()).toBe(false);
  });
});

test('a store that never answers holds up neither start, review nor Save', async () => {
  await withItems(100, subscribe);
  shop.before.initConnection = () => new Promise(() => {});
  await start();
  expect(await canSave()).toBe(true);
  await tap('Start review');
  await rate(3);
  expect(tables().reviews).toHaveLength(1);
});

test('a small free notebook never calls the store', async () => {
  await withItems(50);
  await type('Another');
  await tap('Settings');
  await returnAt('2027-01-06T10:00');
  expect(shop.calls).toEqual([]);
});

test('no backup holds the subscription, and Clear all leaves it', async () => {
  const notebook = await reopen();
  await subscribe(notebook);
  expect(manifestOf(await backUp(notebook)).notebook.settings).toEqual({});
  await notebook.clearAll();
  expect(await notebook.readSettings()).toMatchObject({
    entitlementActive: true,
    isCustomer: true,
  });
});

test('at the limit a draft can wait on Today while room is made', async () => {
  await reachPaywall();
  await tap('Not now');
  await tap('Back');
  await tap('Keep it on Today for later');
  await openTab('All');
  await tap('Select');
  await tap('Select all');
  await tap('Delete');
  await tap('Delete');
  await openTab('Today');
  await tap('Resume');
  await tap('Save');
  expect(tables().items.map(({ questionText }) => questionText)).toContain('One more');
});

test('Save and next says so at once when it has filled the notebook', async () => {
  await withItems(99);
  await photograph(worksheet());
  await tap('Save and next');
  expect(alert()).toHaveTextContent(/100 items/);
});
