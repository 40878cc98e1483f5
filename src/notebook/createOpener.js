import { LIMITS } from './limits';
import { logUnexpected, NotebookError } from './NotebookError';
import { openNotebook } from './openNotebook';
import { createSignal } from './storage/createSignal';

/** @import { Notebook } from './openNotebook' */
/** @import { Host } from './ports' */

/** @typedef {{ status: 'opening' | 'waiting' } | { status: 'failed', error: unknown }} NotOpen */
/** @typedef {NotOpen | { status: 'open', notebook: Notebook }} Opening */
/** @typedef {ReturnType<typeof createOpener>} Opener */

/**
 * Opens the notebook, and holds it for as long as the process runs. Android can mount the interface
 * again in the same process, and a second notebook would remove the first one's unfinished files.
 * @param {Host} host
 * @param {(notebook: Notebook) => Promise<void>} prepare Runs before the notebook is handed out.
 */
export function createOpener(host, prepare) {
  const changed = createSignal();
  /** @type {Opening} */
  let opening = { status: 'opening' };
  /** @type {Awaited<ReturnType<Host['openDevice']>> | null} */
  let device = null;
  let hasStarted = false;

  /** @param {Opening} next */
  function setOpening(next) {
    opening = next;
    changed.emit();
  }

  /**
   * @param {{ afresh?: boolean, setAsideId?: string }} [options] With either, the present notebook is
   *   set aside: for a new one, or for one that was set aside earlier.
   */
  async function open({ afresh = false, setAsideId } = {}) {
    if (setAsideId) {
      setOpening({ status: 'opening' });
    }
    try {
      await device?.close();
      device = null;
      if (afresh) {
        await host.setNotebookAside();
      } else if (setAsideId) {
        await host.bringBack(setAsideId);
      }
      device = await host.openDevice(() => setOpening({ status: 'waiting' }));
      const notebook = await openNotebook(device);
      await prepare(notebook);
      setOpening({ status: 'open', notebook });
      host
        .recoverPhoto(LIMITS.imageEdge)
        .then((photo) => photo && notebook.adoptPhoto(photo))
        .catch(logUnexpected);
    } catch (error) {
      logUnexpected(error);
      setOpening({ status: 'failed', error });
    }
  }

  return {
    subscribe: changed.subscribe,
    getOpening: () => opening,
    open,
    listSetAside: host.listSetAside,

    /** Only the first call does anything. */
    start() {
      if (!hasStarted) {
        hasStarted = true;
        open();
        host.sweepIncoming().catch(logUnexpected);
      }
    },

    /** Leaves a damaged notebook for the ways out. */
    giveUp: () => setOpening({ status: 'failed', error: new NotebookError('database-damaged') }),
  };
}
