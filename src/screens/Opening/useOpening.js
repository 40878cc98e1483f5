import { useCallback, useEffect, useRef, useState } from 'react';

import { speak } from '../../components/language/i18n';
import { openBilling } from '../../device/billing';
import { codec } from '../../device/codec';
import { loadEraser } from '../../device/eraserModel';
import { exchange } from '../../device/exchange';
import { files } from '../../device/files';
import { setNotebookAside } from '../../device/folder';
import { lettering } from '../../device/lettering';
import { recoverPhoto } from '../../device/picker';
import { openSql } from '../../device/sqlite';
import { LIMITS } from '../../notebook/limits';
import { logUnexpected, NotebookError } from '../../notebook/NotebookError';
import { openNotebook } from '../../notebook/openNotebook';

/** @typedef {{ status: 'opening' | 'waiting' } | { status: 'failed', error: unknown }} NotOpen */
/** @typedef {NotOpen | { status: 'open', notebook: import('../../notebook/openNotebook').Notebook }} Opening */
/** @typedef {(options?: { afresh?: boolean }) => Promise<void>} Open `afresh` sets the old one aside. */

/** Opens the notebook on this device, and again when asked. */
export function useOpening() {
  const connection = useRef(/** @type {Awaited<ReturnType<typeof openSql>> | null} */ (null));
  const [opening, setOpening] = useState(/** @type {Opening} */ ({ status: 'opening' }));

  /** @type {Open} */
  const open = useCallback(async ({ afresh = false } = {}) => {
    try {
      await connection.current?.close();
      connection.current = null;
      if (afresh) {
        await setNotebookAside();
      }
      const sql = (connection.current = await openSql(() => setOpening({ status: 'waiting' })));
      const notebook = await openNotebook({
        sql,
        files,
        exchange,
        codec,
        lettering,
        loadEraser,
        billing: openBilling(),
        now: () => Date.now(),
      });
      speak((await notebook.readSettings()).language);
      setOpening({ status: 'open', notebook });
      recoverPhoto(LIMITS.imageEdge)
        .then((photo) => photo && notebook.adoptPhoto(photo))
        .catch(logUnexpected);
    } catch (error) {
      logUnexpected(error);
      setOpening({ status: 'failed', error });
    }
  }, []);

  useEffect(() => {
    open();
  }, [open]);

  const giveUp = () =>
    setOpening({ status: 'failed', error: new NotebookError('database-damaged') });
  return { opening, open, giveUp };
}
