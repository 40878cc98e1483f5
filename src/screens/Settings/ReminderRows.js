import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/controls/ListRow';
import { Notice } from '../../components/controls/Notice';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { useNotebook } from '../../components/data/useNotebook';
import { useUpkeep } from '../../components/data/useUpkeep';
import { useTask } from '../../components/hooks/useTask';
import { reminders } from '../../device/reminders/reminders';
import { openTimeDialog, TimeInput } from '../../device/reminders/timePicker';

/** @param {{ settings: import('../../notebook/settings/settings').Settings }} props */
export function ReminderRows({ settings: { reminderOn, reminderTime } }) {
  const { t } = useTranslation();
  const { changeSettings, readSettings } = useNotebook();
  const task = useTask();
  const [isAllowed, setIsAllowed] = useState(true);
  const [wasAsked, setWasAsked] = useState(false);
  useUpkeep(
    useCallback(() => reminders.isAllowed().then(setIsAllowed), []),
    readSettings.dependsOn,
  );

  /** @param {boolean} wantsOn */
  async function turn(wantsOn) {
    const mayTurnOn = wantsOn && (await reminders.ask());
    if (wantsOn) {
      setIsAllowed(mayTurnOn);
      setWasAsked(true);
    }
    await changeSettings({ reminderOn: mayTurnOn });
  }

  const isOn = reminderOn && isAllowed;
  const isBlocked = !isAllowed && (reminderOn || wasAsked);
  const time = {
    label: t('reminder.time'),
    value: reminderTime,
    /** @param {string} chosen Not through the task, which would drop the next key's. */
    onChange: (chosen) =>
      changeSettings({ reminderTime: chosen }).catch((error) =>
        task.run(() => Promise.reject(error)),
      ),
  };

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        label={t('reminder.title')}
        detail={t(reminders.needsAppOpen ? 'reminder.whileOpen' : 'reminder.hint')}
        isOn={isOn}
        onChange={(wantsOn) => task.run(() => turn(wantsOn))}
      />
      <Notice isInset message={task.error ?? (isBlocked ? t('reminder.blocked') : null)} />
      {isBlocked && reminders.openSettings && (
        <ListRow
          icon="open-in-new"
          label={t('common.openSettings')}
          onPress={reminders.openSettings}
        />
      )}
      {isOn && TimeInput && (
        <ListRow icon="clock-outline" label={time.label}>
          <TimeInput {...time} />
        </ListRow>
      )}
      {isOn && openTimeDialog && (
        <ListRow
          icon="clock-outline"
          label={time.label}
          value={reminderTime}
          onPress={() => openTimeDialog?.(time)}
        />
      )}
    </>
  );
}
