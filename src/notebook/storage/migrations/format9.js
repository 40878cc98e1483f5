/** Finds the items that were last rated or added on a day that has yet to come. */
export const FORMAT_9 = [
  `CREATE INDEX itemsByDayScheduled ON items (julianday(dueDay) - intervalDays)
   WHERE state = 'active'`,
];
