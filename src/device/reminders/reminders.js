import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

/** @import { Event } from 'react-native-notify-kit' */
/** @typedef {{ id: string, at: number, title: string, body: string }} Reminder */

const CHANNEL = 'reminders';

// The library throws for a time that has passed, also one that passes while the list is written.
const MARGIN_MS = 1000;

/** @type {Set<() => void>} */
const listeners = new Set();

/** @param {Event} event */
const isPress = (event) => event.type === EventType.PRESS;

// Android starts this bundle without its interface to report a delivery, so the handler has to be
// set on import. That touches no native module.
notifee.onBackgroundEvent(async (event) => {
  if (isPress(event)) {
    listeners.forEach((listener) => listener());
  }
});

/**
 * What this run has scheduled, by id. It starts empty, so each run writes everything once: a force
 * stop cancels Android's alarms, and the library goes on listing them.
 * @type {Map<string, string>}
 */
const written = new Map();

/**
 * Holds the zone's offset, since iOS keeps the clock time that `at` had when it was scheduled.
 * @param {Reminder} reminder
 * @param {string} channelName
 */
const fingerprint = ({ at, title, body }, channelName) =>
  JSON.stringify([at, new Date(at).getTimezoneOffset(), title, body, channelName]);

/**
 * Replaces any pending reminder with the same id.
 * @param {Reminder} reminder
 * @param {string} channelName
 */
async function schedule(reminder, channelName) {
  const { id, at, title, body } = reminder;
  if (at <= Date.now() + MARGIN_MS) {
    return notifee.cancelTriggerNotification(id);
  }
  const mark = fingerprint(reminder, channelName);
  written.delete(id);
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: { channelId: CHANNEL, smallIcon: 'ic_notification' },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // May come a little late, but needs no permission for exact alarms.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
  written.set(id, mark);
}

/** @param {{ list: Reminder[], channelName: string }} wanted */
async function bringInLine({ list, channelName }) {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const upcoming = list.filter(({ at }) => at > Date.now());

  // First, since iOS keeps only 64.
  const staleIds = pendingIds.filter((id) => !upcoming.some((reminder) => reminder.id === id));
  if (staleIds.length > 0) {
    await notifee.cancelTriggerNotifications(staleIds);
  }

  const changed = upcoming.filter(
    (reminder) =>
      !pendingIds.includes(reminder.id) ||
      written.get(reminder.id) !== fingerprint(reminder, channelName),
  );
  if (changed.length > 0) {
    await notifee.createChannel({ id: CHANNEL, name: channelName, sound: 'default' });
  }
  for (const reminder of changed) {
    await schedule(reminder, channelName);
  }
}

let wanted = { list: /** @type {Reminder[]} */ ([]), channelName: '' };
let lastTurn = Promise.resolve();

export const reminders = {
  /** Whether reminders come only while the app is open. */
  needsAppOpen: false,

  /** Never prompts. */
  async isAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL))
    );
  },

  /** @returns {Promise<boolean>} */
  async ask() {
    await notifee.requestPermission({ badge: false, carPlay: false });
    return reminders.isAllowed();
  },

  /** @type {(() => void) | undefined} */
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  /**
   * Makes the pending reminders exactly these, less any whose time has passed.
   * @param {Reminder[]} list Up to 60.
   * @param {string} channelName What Android's settings call them.
   */
  replace(list, channelName) {
    wanted = { list, channelName };
    // Calls take turns, and each turn serves the newest list.
    const turn = lastTurn.then(() => bringInLine(wanted));
    lastTurn = turn.catch(() => {});
    return turn;
  },

  /** Removes the reminders that have been delivered. */
  dismiss: () => notifee.cancelDisplayedNotifications(),

  /**
   * @param {() => void} listener Called when a reminder is tapped.
   * @returns {() => void} Stops listening.
   */
  onOpened(listener) {
    listeners.add(listener);
    const stopInForeground = notifee.onForegroundEvent((event) => isPress(event) && listener());
    return () => {
      listeners.delete(listener);
      stopInForeground();
    };
  },
};
