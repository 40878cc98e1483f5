import { useTranslation } from 'react-i18next';

import { Text } from '../../components/controls/Text';
import { SubjectLabel } from '../../components/items/SubjectLabel';
import { GroupHeading } from '../../components/layout/GroupHeading';

/** @param {{ subject: import('../../notebook/lists/due').SubjectCount }} props */
export function SubjectHeading({ subject: { name, colour, due, done } }) {
  const { t } = useTranslation();
  const counts = t('today.counts', { due, done });
  return (
    <GroupHeading label={`${name}, ${counts}`}>
      <SubjectLabel item={{ subject: name, colour }} variant="label" tone="text" />
      <Text variant="caption" tone="muted">
        {counts}
      </Text>
    </GroupHeading>
  );
}
