import { useTranslation } from 'react-i18next';

import { SubjectLabel } from '../../components/items/SubjectLabel';
import { GroupHeading } from '../../components/layout/GroupHeading';

/** @param {{ subject: import('../../notebook/lists/due').SubjectCount }} props */
export function SubjectHeading({ subject: { name, colour, due, done } }) {
  const { t } = useTranslation();
  return (
    <GroupHeading label={name} detail={t('today.counts', { due, done })}>
      <SubjectLabel item={{ subject: name, colour }} variant="label" tone="text" />
    </GroupHeading>
  );
}
