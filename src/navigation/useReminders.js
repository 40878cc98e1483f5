import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotebook } from '../components/data/useNotebook';
import { useToday } from '../components/data/useToday';
import { useUpkeep } from '../components/data/useUpkeep';
import { reminders } from '../device/reminders/reminders';

// A change of zone raises no event.
const ZONE_CHECK_MS = 60_000;

/**
 * Keeps the pending reminders true to the notebook, and calls back when one is tapped.
 * @param {() => void} onOpened
 */
export function useReminders(onOpened) {
  const { t } = useTranslation();
  const { readReminderPlan } = useNotebook();
  const today = useToday();

  const reschedule = useCallback(async () => {
    const plan = await readReminderPlan(today);
    const list = plan.map(({ day, at, count }) => ({
      id: day,
      at,
      title: t('appName'),
      body: t('reminder.body', { count }),
    }));
    const isAllowed = list.length > 0 && (await reminders.isAllowed());
    await reminders.replace(isAllowed ? list : [], t('reminder.title'));
    if (plan[0]?.day !== today) {
      await reminders.dismiss();
    }
  }, [readReminderPlan, today, t]);
  const run = useUpkeep(reschedule, readReminderPlan.dependsOn);

  useEffect(() => {
    let offset = new Date().getTimezoneOffset();
    const timer = setInterval(() => {
      if (offset !== (offset = new Date().getTimezoneOffset())) {
        run();
      }
    }, ZONE_CHECK_MS);
    return () => clearInterval(timer);
  }, [run]);

  useEffect(() => reminders.onOpened(onOpened), [onOpened]);
}
