import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayStrip } from './DayStrip';
import { useRead } from '../../components/data/useRead';
import { useRows } from '../../components/data/useRows';
import { useToday } from '../../components/data/useToday';
import { ItemList } from '../../components/items/ItemList';
import { formatDay, nameDay } from '../../components/language/dates';
import { GroupHeading } from '../../components/layout/GroupHeading';
import { Message } from '../../components/layout/Message';

export function DaysAhead() {
  const { t } = useTranslation();
  const today = useToday();
  const [picked, setPicked] = useState(today);
  const days = useRead('readUpcomingCounts', today);
  // The picked day leaves the strip when the date moves on.
  const day = picked > today && days?.some((each) => each.day === picked) ? picked : today;
  const pages = useRows('readDueOn', day, today);

  return (
    days && (
      <>
        <DayStrip days={days} selected={day} onSelect={setPicked} />
        <GroupHeading
          label={nameDay(t, day, today)}
          detail={t('upcoming.due', { due: days.find((each) => each.day === day)?.count ?? 0 })}
        />
        <ItemList
          {...pages}
          isUnderDay
          topic={day}
          empty={
            <Message
              icon="calendar-blank-outline"
              title={
                day === today
                  ? t('upcoming.nothingToday')
                  : t('upcoming.nothingOn', { day: formatDay(t, day, 'weekdayInFull') })
              }
              detail={t('upcoming.nothingDetail')}
            />
          }
        />
      </>
    )
  );
}
