import { OfferZipContext, useWaitingZips } from './components/backup/useImport';
import { NotebookProvider } from './components/data/NotebookProvider';
import { AppFrame } from './components/layout/AppFrame';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { SheetHost } from './components/sheets/SheetHost';
import { Navigation } from './navigation/Navigation';
import { ImportSheets } from './screens/Import/ImportSheets';
import { DamageSheet } from './screens/Opening/DamageSheet';
import { OpeningScreen } from './screens/Opening/OpeningScreen';
import { useOpening } from './screens/Opening/useOpening';

export function App() {
  const { opening, open, giveUp } = useOpening();
  const { current: zip, offer, finish } = useWaitingZips();

  return (
    <AppFrame>
      <OfferZipContext value={offer}>
        {opening.status === 'open' ? (
          <NotebookProvider notebook={opening.notebook}>
            <ErrorBoundary>
              <SheetHost>
                <Navigation />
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
    </AppFrame>
  );
}
