import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

const AT_FIRST = 5;
const STEP = 50;

/**
 * The start of a list that sits in a scrolling screen, where every row that shows is mounted.
 * @template T
 * @param {{ all: T[], children: (each: T, place: number) => import('react').ReactNode }} props
 */
export function ShowMore({ all, children: render }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(AT_FIRST);
  // The button would take as much room as a last row.
  const shown = all.length > limit + 1 ? all.slice(0, limit) : all;
  const more = Math.min(all.length - shown.length, STEP);
  return (
    <>
      {shown.map(render)}
      {more > 0 && (
        <Button
          look="quiet"
          label={t('content.showMore', { more })}
          icon="chevron-down"
          onPress={() => setLimit(limit + STEP)}
        />
      )}
    </>
  );
}
