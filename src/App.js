import { useEffect, useState } from 'react';

import { NotebookProvider } from './components/data/NotebookProvider';
import { AppFrame } from './components/layout/AppFrame';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { SheetHost } from './components/sheets/SheetHost';
import { codec } from './device/codec';
import { files } from './device/files';
import { openSql } from './device/sqlite';
import { Navigation } from './navigation/Navigation';
import { openNotebook } from './notebook/openNotebook';
import { OpeningScreen } from './screens/OpeningScreen';

/** @import { Notebook } from './notebook/openNotebook' */
/** @import { Opening } from './screens/OpeningScreen' */

export function App() {
  const [notebook, setNotebook] = useState(/** @type {Notebook | null} */ (null));
  const [opening, setOpening] = useState(/** @type {Opening} */ ({ status: 'opening' }));

  useEffect(() => {
    openSql(() => setOpening({ status: 'waiting' }))
      .then((sql) => openNotebook({ sql, files, codec, now: () => Date.now() }))
      .then(setNotebook, (error) => setOpening({ status: 'failed', error }));
  }, []);

  return (
    <AppFrame>
      {notebook ? (
        <NotebookProvider notebook={notebook}>
          <ErrorBoundary>
            <SheetHost>
              <Navigation />
            </SheetHost>
          </ErrorBoundary>
        </NotebookProvider>
      ) : (
        <OpeningScreen opening={opening} />
      )}
    </AppFrame>
  );
}
