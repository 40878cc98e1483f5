import { createContext, use, useCallback, useEffect, useState } from 'react';

import { onFileOpened, pickZip } from '../../device/exchange/documents';

/** @import { IncomingFile } from '../../device/exchange/documents' */
/** @import { Notebook } from '../../notebook/openNotebook' */

/** @typedef {NonNullable<Awaited<ReturnType<Notebook['findFolderBackups']>>>[number]} BackupInFolder */

/**
 * Brings a ZIP, or the ZIPs of an automatic backup, within the app's reach. Null if the learner picks none.
 * @typedef {() => Promise<IncomingFile | BackupInFolder | null>} ReceiveZip
 */

export const OfferZipContext = createContext(
  /** @type {(receive: ReceiveZip) => void} */ (() => {}),
);

/** Gives a function that opens the document picker and imports what is picked. */
export function useImport() {
  const offer = use(OfferZipContext);
  return () => offer(pickZip);
}

let lastKey = 0;

/** The ZIPs that wait to be imported, picked or opened with the app, and the one whose turn it is. */
export function useWaitingZips() {
  const [waiting, setWaiting] = useState(
    /** @type {{ key: number, receive: ReceiveZip }[]} */ ([]),
  );
  const offer = useCallback(
    (/** @type {ReceiveZip} */ receive) =>
      setWaiting((all) => [...all, { key: ++lastKey, receive }]),
    [],
  );
  const finish = useCallback(() => setWaiting((all) => all.slice(1)), []);

  useEffect(() => onFileOpened(offer), [offer]);

  return { current: waiting.at(0), offer, finish };
}
