/** The native side of react-native-notify-kit, under its own JavaScript. */

import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';

import { phone } from '../phone';

const { setImmediate } = jest.requireActual('node:timers');

const isIos = Platform.OS === 'ios';
const EVENT = 'app.notifee.notification-event';
const [PRESS, DELIVERED] = [1, 3];
const STATUS = { undecided: -1, denied: 0, granted: 1 };
const IOS_LIMIT = 64;

const headlessTasks = new Map();
AppRegistry.registerHeadlessTask = (name, provider) => headlessTasks.set(name, provider);

const triggers = new Map();
const offsetAt = (time) => new Date(time).getTimezoneOffset() * 60_000;

/** After a change of zone, iOS keeps the clock time and Android the instant. */
const reminderOf = ({ notification: { id, title, body }, at, offset }) => ({
  id,
  at: isIos ? at - offset + offsetAt(at) : at,
  title,
  body,
});

function report(type, notification, isInBackground) {
  const event = { type, detail: { notification } };
  if (isInBackground && !isIos) {
    return headlessTasks.get(EVENT)()(event);
  }
  return DeviceEventEmitter.emit(isInBackground ? `${EVENT}-background` : EVENT, event);
}

export const notifications = {
  reset() {
    /** 'undecided', 'granted' or 'denied'. Set it to revoke. */
    this.permission = 'undecided';
    /** What the learner answers when asked. */
    this.answer = 'granted';
    this.prompts = 0;
    this.isChannelBlocked = false;
    this.channelName = null;
    this.settingsOpened = 0;
    /** Reminders in the notification centre. */
    this.delivered = [];
    /** Counts reminders scheduled or cancelled. */
    this.writes = 0;
    /** Makes scheduling reject. */
    this.isFailing = false;
    triggers.clear();
  },

  /** Each is `{ id, at, title, body }`, earliest first. */
  get pending() {
    return [...triggers.values()].map(reminderOf).sort((a, b) => a.at - b.at);
  },

  /** Fires the reminders that are due by `Date.now()`. */
  deliverDue() {
    for (const reminder of this.pending.filter(({ at }) => at <= Date.now())) {
      triggers.delete(reminder.id);
      // Android drops a notification that has no channel.
      const hasChannel = isIos || (this.channelName && !this.isChannelBlocked);
      if (this.permission === 'granted' && hasChannel) {
        this.delivered.push(reminder);
        report(DELIVERED, reminder, !isIos);
      }
    }
  },

  /** Taps the latest delivered reminder. */
  tap({ isInBackground = true } = {}) {
    if (this.delivered.length === 0) {
      throw new Error('No reminder has been delivered');
    }
    return report(PRESS, this.delivered.pop(), isInBackground);
  },
};

/**
 * Unlike `phone.call`, this answers a killed app too. The adapter's queue outlives a simulated
 * kill, and would wait for ever.
 */
const native =
  (work) =>
  async (...parameters) => {
    phone.calls++;
    await new Promise(setImmediate);
    return work(...parameters);
  };

const settings = () => ({ authorizationStatus: STATUS[notifications.permission] });

function cancel(ids) {
  notifications.writes += ids.length;
  ids.forEach((id) => triggers.delete(id));
}

export const NotifeeApiModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},

  getNotificationSettings: native(settings),
  isChannelBlocked: native(() => notifications.isChannelBlocked),
  createChannel: native(({ name }) => (notifications.channelName = name)),
  openNotificationSettings: native(() => notifications.settingsOpened++),

  requestPermission: native(() => {
    if (notifications.permission === 'undecided') {
      notifications.prompts++;
      notifications.permission = notifications.answer;
    }
    return settings();
  }),

  getTriggerNotificationIds: native(() => [...triggers.keys()]),

  createTriggerNotification: native((notification, { timestamp: at }) => {
    if (notifications.isFailing) {
      throw new Error('The notification could not be scheduled');
    }
    notifications.writes++;
    if (!isIos || triggers.size < IOS_LIMIT || triggers.has(notification.id)) {
      triggers.set(notification.id, { notification, at, offset: offsetAt(at) });
    }
  }),

  cancelTriggerNotification: native((id) => cancel([id])),
  cancelTriggerNotificationsWithIds: native(cancel),
  cancelAllNotificationsWithIds: native(cancel),
  cancelDisplayedNotifications: native(() => {
    notifications.delivered = [];
  }),
};
