import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackup } from '../../components/backup/useBackup';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { useNotebook } from '../../components/data/useNotebook';
import { Status } from '../../components/layout/Status';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { Sheet } from '../../components/sheets/Sheet';

/**
 * Appears when an open notebook turns out to be damaged.
 * @param {{ onGiveUp: () => void }} props
 */
export function DamageSheet({ onGiveUp }) {
  const { t } = useTranslation();
  const { onDamage } = useNotebook();
  const backup = useBackup();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => onDamage(() => setIsShown(true)), [onDamage]);

  if (backup.task.isBusy) {
    return <ProgressSheet title={t('backup.running')} task={backup.task} />;
  }
  return (
    isShown && (
      <Sheet
        title={t('trouble.damaged')}
        detail={t('trouble.damagedDetail')}
        closeLabel={t('trouble.carryOn')}
        onClose={() => setIsShown(false)}
      >
        <Notice message={backup.trouble} />
        {backup.isSaved ? (
          <Status message={t('backup.saved')} />
        ) : (
          <Button look="main" label={t('trouble.backUp')} onPress={backup.start} />
        )}
        <Button label={t('trouble.seeWaysOut')} onPress={onGiveUp} />
      </Sheet>
    )
  );
}
