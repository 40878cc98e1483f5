/** @import { Reminder } from './reminders' */

// A timer stands still while the machine sleeps and overflows beyond 24.8 days, so look often.
const LONGEST_WAIT_MS = 60_000;

/** @type {Reminder[]} Earliest first. */
let pending = [];
/** @type {ReturnType<typeof setTimeout> | undefined} */
let timer;
/** @type {Notification | undefined} */
let shown;
/** @type {Set<() => void>} */
const listeners = new Set();

const isGranted = () => globalThis.Notification?.permission === 'granted';

/** Chrome on Android asks for the permission, but lets only a service worker use it. */
function canNotify() {
  try {
    // Without the permission this shows nothing.
    return isGranted() || Boolean(new Notification(''));
  } catch {
    return false;
  }
}

/** @param {Reminder} reminder */
function show({ id, title, body }) {
  shown?.close();
  shown = new Notification(title, { body, tag: id });
  shown.onclick = () => {
    window.focus();
    shown?.close();
    listeners.forEach((listener) => listener());
  };
}

/** @param {number} time */
const dayOf = (time) => new Date(time).toDateString();

function showDue() {
  const now = Date.now();
  const due = pending.filter(({ at }) => at <= now).at(-1);
  keepUpcoming(pending, now);
  // One that was slept through speaks of its own day.
  if (due && dayOf(due.at) === dayOf(now) && isGranted()) {
    show(due);
  }
}

/**
 * @param {Reminder[]} list
 * @param {number} now
 */
function keepUpcoming(list, now) {
  pending = list.filter(({ at }) => at > now).sort((a, b) => a.at - b.at);
  clearTimeout(timer);
  if (pending.length > 0) {
    timer = setTimeout(showDue, Math.min(pending[0].at - now, LONGEST_WAIT_MS));
  }
}

/** @type {typeof import('./reminders').reminders} */
export const reminders = {
  needsAppOpen: true,
  isAllowed: async () => isGranted(),
  ask: async () => canNotify() && (await Notification.requestPermission()) === 'granted',
  openSettings: undefined,
  replace: async (list) => keepUpcoming(list, Date.now()),
  dismiss: async () => shown?.close(),

  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
