import { useTranslation } from 'react-i18next';

import { BarRow } from './BarRow';
import { describeSubject } from '../../components/items/SubjectLabel';
import { STARS } from '../../notebook/schedule/schedule';

/**
 * A subject's or a learning content's average, with how many ratings it rests on.
 * @param {{ area: import('../../notebook/stats/readStats').Area, onPress: () => void }} props
 */
export function AreaRow({ area, onPress }) {
  const { t } = useTranslation();
  const label = describeSubject(area);
  const average = area.average.toFixed(1);
  const ratings = t('stats.ratings', { count: area.ratings });
  return (
    <BarRow
      label={label}
      value={t('stats.average', { average })}
      detail={ratings}
      colour={area.colour}
      share={area.average / STARS.length}
      tone="star"
      onPress={onPress}
    />
  );
}
