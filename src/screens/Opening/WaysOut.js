import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SetAsideNotebooks } from '../../components/backup/SetAsideNotebooks';
import { OfferZipContext } from '../../components/backup/useImport';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/controls/Notice';
import { useTask } from '../../components/hooks/useTask';
import { describeError } from '../../components/language/describeError';
import { Message } from '../../components/layout/Message';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { pickZip } from '../../device/exchange/documents';
import { exchange } from '../../device/exchange/exchange';
import { inspectArchive, intactPartOf } from '../../notebook/backup/createArchives';
import { isStorageFull } from '../../notebook/NotebookError';

/** @import { IncomingFile } from '../../device/exchange/documents' */

/**
 * Says why the notebook will not open, and offers to set it aside for a backup or a new one.
 * @param {{ error: unknown, onOpen: import('../../notebook/createOpener').Opener['open'] }} props
 */
export function WaysOut({ error, onOpen }) {
  const { t } = useTranslation();
  const task = useTask();
  const offerZip = use(OfferZipContext);
  const [asking, setAsking] = useState(/** @type {{ zip?: IncomingFile } | null} */ (null));
  const [damagedZip, setDamagedZip] = useState(/** @type {IncomingFile | null} */ (null));

  /** Nothing is set aside for a ZIP that is no good. */
  async function chooseZip() {
    damagedZip?.release();
    setDamagedZip(null);
    const zip = await pickZip();
    if (zip) {
      await inspectArchive(exchange, zip.uri).catch((fault) => {
        if (intactPartOf(fault)) {
          setDamagedZip(zip);
        } else {
          zip.release();
        }
        throw fault;
      });
      setAsking({ zip });
    }
  }

  /** @param {IncomingFile} [zip] */
  async function setAside(zip) {
    await onOpen({ afresh: true });
    setAsking(null);
    if (zip) {
      offerZip(async () => zip);
    }
  }

  return (
    <Message
      icon="book-alert-outline"
      title={t('trouble.cannotOpen')}
      detail={t('trouble.cannotOpenDetail', { cause: describeError(t, error) })}
      action={{ label: t('trouble.tryAgain'), onPress: () => task.run(onOpen) }}
    >
      {/* Another notebook would meet the same full disk. */}
      {!isStorageFull(error) && (
        <>
          <Button
            look="quiet"
            label={t('import.title')}
            isBusy={task.isBusy}
            onPress={() => task.run(chooseZip)}
          />
          <Button look="quiet" label={t('trouble.startAfresh')} onPress={() => setAsking({})} />
          <SetAsideNotebooks control={(props) => <Button look="quiet" {...props} />} />
        </>
      )}
      <Notice message={task.error} />
      {damagedZip && (
        <Button
          label={t('import.intact')}
          onPress={() => {
            setAsking({ zip: damagedZip });
            setDamagedZip(null);
          }}
        />
      )}
      {asking && (
        <ConfirmSheet
          title={t('trouble.setAside')}
          detail={t('trouble.setAsideDetail')}
          confirmLabel={t('trouble.setAsideConfirm')}
          onConfirm={() => setAside(asking.zip)}
          onClose={() => {
            asking.zip?.release();
            setAsking(null);
          }}
        />
      )}
    </Message>
  );
}
