import { useState } from 'react';

import { DayStrip } from './DayStrip';
import { usePages } from '../../components/data/usePages';
import { useRead } from '../../components/data/useRead';
import { useToday } from '../../components/data/useToday';
import { ItemList } from '../../components/items/ItemList';
import { formatDay } from '../../components/language/wording';
import { Message } from '../../components/layout/Message';

export function DaysAhead() {
  const today = useToday();
  const [picked, setPicked] = useState(today);
  const days = useRead(['upcoming', today], (notebook) => notebook.readUpcomingCounts(today));
  // The picked day leaves the strip when the date moves on.
  const day = picked > today && days?.some((each) => each.day === picked) ? picked : today;
  const pages = usePages(['due on', day, today], (notebook, page) =>
    notebook.readDueOn(day, today, page),
  );

  return (
    days && (
      <>
        <DayStrip days={days} selected={day} onSelect={setPicked} />
        <ItemList
          {...pages}
          topic={day}
          empty={
            <Message
              icon="calendar-blank-outline"
              title={`Nothing due ${day === today ? 'today' : formatDay(day, '[on] dddd D MMMM')}`}
              detail="The number under each day shows how many items come back then."
            />
          }
        />
      </>
    )
  );
}
