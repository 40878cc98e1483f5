import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { useTask } from '../../components/hooks/useTask';
import { describeError } from '../../components/language/describeError';
import { Message } from '../../components/layout/Message';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { faultOf } from '../../notebook/NotebookError';

/** @typedef {{ status: 'opening' | 'waiting' } | { status: 'failed', error: unknown }} Opening */
/** @typedef {(options?: { afresh?: boolean }) => Promise<void>} Open */

/** @param {{ error: unknown, onOpen: Open }} props */
function WaysOut({ error, onOpen }) {
  const { t } = useTranslation();
  const task = useTask();
  const [isAsking, setIsAsking] = useState(false);
  // A new notebook would meet the same full disk.
  const canStartAfresh = faultOf(error)?.code !== 'storage-full';

  return (
    <Message
      icon="book-alert-outline"
      title={t('trouble.cannotOpen')}
      detail={t('trouble.cannotOpenDetail', { cause: describeError(t, error) })}
      action={{ label: t('trouble.tryAgain'), onPress: () => task.run(onOpen) }}
    >
      {canStartAfresh && (
        <Button look="quiet" label={t('trouble.startAfresh')} onPress={() => setIsAsking(true)} />
      )}
      {isAsking && (
        <ConfirmSheet
          title={t('trouble.setAside')}
          detail={t('trouble.setAsideDetail')}
          confirmLabel={t('trouble.setAsideConfirm')}
          onConfirm={() => onOpen({ afresh: true }).then(() => setIsAsking(false))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Message>
  );
}

/**
 * Stands in for the app until the notebook is open, and says why if it is not.
 * @param {{ opening: Opening, onOpen: Open }} props
 */
export function OpeningScreen({ opening, onOpen }) {
  const { t } = useTranslation();
  switch (opening.status) {
    case 'opening':
      return null;
    case 'waiting':
      return (
        <Message icon="tab" title={t('trouble.otherTab')} detail={t('trouble.otherTabDetail')} />
      );
    case 'failed':
      return <WaysOut error={opening.error} onOpen={onOpen} />;
  }
}
