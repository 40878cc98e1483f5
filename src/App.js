import { useEffect, useSyncExternalStore } from 'react';

import { OpenerContext } from './components/backup/SetAsideNotebooks';
import { OfferZipContext, useWaitingZips } from './components/backup/useImport';
import { NotebookProvider } from './components/data/NotebookProvider';
import { speak } from './components/language/i18n';
import { AppFrame } from './components/layout/AppFrame';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { JustDeletedProvider } from './components/layout/JustDeleted';
import { SheetHost } from './components/sheets/SheetHost';
import { host } from './device/openDevice';
import { Navigation } from './navigation/Navigation';
import { createOpener } from './notebook/createOpener';
import { ImportSheets } from './screens/Import/ImportSheets';
import { DamageSheet } from './screens/Opening/DamageSheet';
import { OpeningScreen } from './screens/Opening/OpeningScreen';
/** @param {import('./notebook/openNotebook').Notebook} notebook */
const speakItsLanguage = async (notebook) => speak((await notebook.readSettings()).language);

/** A process needs one. Tests make another for each start that they simulate. */
export const createAppOpener = () => createOpener(host, speakItsLanguage);

const OPENER = createAppOpener();

/** @param {{ opener?: import('./notebook/createOpener').Opener }} props */
export function App({ opener = OPENER }) {
  const { subscribe, getOpening, start, open, giveUp } = opener;
  const opening = useSyncExternalStore(subscribe, getOpening);
  useEffect(start, [start]);
  const { current: zip, offer, finish } = useWaitingZips();

  return (
    <AppFrame>
      <OpenerContext value={opener}>
        <OfferZipContext value={offer}>
          {opening.status === 'open' ? (
            <NotebookProvider notebook={opening.notebook}>
              <ErrorBoundary>
                <SheetHost>
                  <JustDeletedProvider>
                    <Navigation />
                  </JustDeletedProvider>
                  {zip && <ImportSheets key={zip.key} receive={zip.receive} onClose={finish} />}
                  <DamageSheet onGiveUp={giveUp} />
                </SheetHost>
              </ErrorBoundary>
            </NotebookProvider>
          ) : (
            <SheetHost>
              <OpeningScreen opening={opening} onOpen={open} />
            </SheetHost>
          )}
        </OfferZipContext>
      </OpenerContext>
    </AppFrame>
  );
}
