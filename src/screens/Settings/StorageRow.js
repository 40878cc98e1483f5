import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/controls/ListRow';
import { useNotebook } from '../../components/data/useNotebook';
import { useUpkeep } from '../../components/data/useUpkeep';
import { describeSize } from '../../components/language/amounts';

/** @type {import('../../notebook/storage/database').Topic[]} */
const DEPENDS_ON = ['items', 'deleted'];

export function StorageRow() {
  const { t } = useTranslation();
  const { measureStorage } = useNotebook();
  const [bytes, setBytes] = useState(/** @type {number | null} */ (null));
  useUpkeep(
    useCallback(() => measureStorage().then(setBytes), [measureStorage]),
    DEPENDS_ON,
  );

  return (
    <ListRow
      icon="database-outline"
      label={t('settings.storage')}
      value={bytes === null ? '…' : describeSize(t, bytes)}
    />
  );
}
