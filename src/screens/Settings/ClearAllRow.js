import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Notice } from '../../components/controls/Notice';
import { Text } from '../../components/controls/Text';
import { useNotebook } from '../../components/data/useNotebook';
import { useRead } from '../../components/data/useRead';
import { useMessage } from '../../components/hooks/useMessage';
import { describeTotals } from '../../components/language/amounts';
import { Status } from '../../components/layout/Status';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';

/** @import { Backup } from '../../components/backup/useBackup' */

/** @param {{ backup: Backup, onCleared: () => void, onClose: () => void }} props */
function ClearAllSheet({ backup, onCleared, onClose }) {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const totals = useRead('readTotals');
  const [hasTried, setHasTried] = useState(false);

  function backUp() {
    setHasTried(true);
    backup.start();
  }

  return (
    totals &&
    !backup.task.isBusy && (
      <ConfirmSheet
        title={t('settings.clearTitle')}
        detail={t('settings.clearDetail')}
        confirmLabel={t('settings.clear')}
        onConfirm={() => notebook.clearAll().then(onCleared)}
        onClose={onClose}
      >
        <Text variant="heading">{describeTotals(t, totals)}</Text>
        {hasTried && <Notice message={backup.trouble} />}
        {hasTried && backup.isSaved ? (
          <Status message={t('backup.saved')} />
        ) : (
          <Button look="main" label={t('backup.first')} onPress={backUp} />
        )}
      </ConfirmSheet>
    )
  );
}

/** @param {{ backup: Backup }} props */
export function ClearAllRow({ backup }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const [outcome, showOutcome] = useMessage(undefined, { isBrief: true });
  const isEmpty = useRead('readFirstDay') === null;

  function finish() {
    setIsAsking(false);
    showOutcome(t('settings.cleared'));
  }
  return (
    <>
      <ListRow
        isDanger
        icon="trash-can-outline"
        label={t('settings.clear')}
        detail={(isEmpty && outcome) || undefined}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ClearAllSheet backup={backup} onCleared={finish} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
