import { useCallback, useEffect, useRef, useState } from 'react';

import { NotebookProvider } from './components/data/NotebookProvider';
import { useForeground } from './components/hooks/useForeground';
import { speak } from './components/language/i18n';
import { AppFrame } from './components/layout/AppFrame';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { SheetHost } from './components/sheets/SheetHost';
import { codec } from './device/codec';
import { files } from './device/files';
import { setNotebookAside } from './device/folder';
import { recoverPhoto } from './device/picker';
import { openSql } from './device/sqlite';
import { Navigation } from './navigation/Navigation';
import { LIMITS } from './notebook/limits';
import { logUnexpected, NotebookError } from './notebook/NotebookError';
import { openNotebook } from './notebook/openNotebook';
import { DamageSheet } from './screens/Opening/DamageSheet';
import { OpeningScreen } from './screens/Opening/OpeningScreen';

/** @import { Notebook } from './notebook/openNotebook' */
/** @import { Opening } from './screens/Opening/OpeningScreen' */

/** Opens the notebook on this device, and again when asked. */
function useOpening() {
  const connection = useRef(/** @type {Awaited<ReturnType<typeof openSql>> | null} */ (null));
  const [opening, setOpening] = useState(
    /** @type {Opening | { status: 'open', notebook: Notebook }} */ ({ status: 'opening' }),
  );

  const open = useCallback(async ({ afresh = false } = {}) => {
    try {
      await connection.current?.close();
      connection.current = null;
      if (afresh) {
        await setNotebookAside();
      }
      const sql = (connection.current = await openSql(() => setOpening({ status: 'waiting' })));
      const notebook = await openNotebook({ sql, files, codec, now: () => Date.now() });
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

const followDevice = () => speak(null);

export function App() {
  const { opening, open, giveUp } = useOpening();
  useForeground(followDevice);

  return (
    <AppFrame>
      {opening.status === 'open' ? (
        <NotebookProvider notebook={opening.notebook}>
          <ErrorBoundary>
            <SheetHost>
              <Navigation />
              <DamageSheet onGiveUp={giveUp} />
            </SheetHost>
          </ErrorBoundary>
        </NotebookProvider>
      ) : (
        <SheetHost>
          <OpeningScreen opening={opening} onOpen={open} />
        </SheetHost>
      )}
    </AppFrame>
  );
}
