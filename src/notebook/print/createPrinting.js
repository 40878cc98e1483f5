import { faultInCount, faultInTitle } from './design';
import { deletePaper, keepPaper, numbersFor, readPaper } from './papers';
import { shareOutgoing } from '../exchange/outgoing';
import { LIMITS } from '../limits';
import { NotebookError } from '../NotebookError';
import { checkPaperAllowed } from '../subscription/plan';

/** @import { Design } from './design' */
/** @import { ListKind, Words } from './printout' */
/** @import { Fault } from '../NotebookError' */
/** @import { Deliver } from '../exchange/outgoing' */
/** @import { Watcher } from '../progress' */

/** @param {Fault | null} fault */
function refuse(fault) {
  if (fault) {
    throw new NotebookError(fault.code, fault.details);
  }
}

/** @param {Design} design */
const checkDesign = ({ title, itemIds }) =>
  refuse(faultInTitle(title) ?? faultInCount(itemIds.length));

/** @param {import('../openNotebook').Parts} parts */
export function createPrinting(parts) {
  const { db, device, reservedSpace } = parts;
  /** @type {ReturnType<typeof import('./createDocumentMaker').createDocumentMaker> | undefined} */
  let documentMaker;
  // The PDF library is large, and most runs never need it.
  const loadDocumentMaker = () =>
    (documentMaker ??= require('./createDocumentMaker').createDocumentMaker(parts));

  /** @type {(design: Design, earlierId: string | null) => Promise<import('./printout').Order>} */
  async function orderFor(design, earlierId) {
    const earlier = await db.read((sql) => readPaper(sql, earlierId));
    return { kind: 'paper', ...design, numbers: numbersFor(design.itemIds, earlier) };
  }

  return {
    /**
     * @param {{ kind: ListKind, itemIds: string[] }} order
     * @param {Words} words
     * @param {Deliver} share
     * @param {Watcher} [watcher]
     */
    async exportPdf(order, words, share, watcher = {}) {
      refuse(faultInCount(order.itemIds.length, LIMITS.pdfItems));
      const printed = await loadDocumentMaker().print(order, words, watcher);
      return { isShared: await shareOutgoing(printed, share), lostImages: printed.lostImages };
    },

    /**
     * The paper is stored once its file is made, since the app may be closed behind the share sheet.
     * @param {Design} design
     * @param {string | null} earlierId The past paper that it was made from.
     * @param {Words} words
     * @param {Deliver} share
     * @param {Watcher & { onKept?: (paperId: string) => void }} [watcher]
     */
    async exportPaper(design, earlierId, words, share, watcher = {}) {
      checkDesign(design);
      await db.read((sql) => checkPaperAllowed(sql, device.now(), design.itemIds.length));
      const printed = await loadDocumentMaker().print(
        await orderFor(design, earlierId),
        words,
        watcher,
      );
      const { title, itemIds, numbers } = printed.printout;

      await shareOutgoing(printed, async (file) => {
        const kept = { ...design, title, itemIds, numbers };
        const paperId = await db.write((tx) => keepPaper(tx, device.now(), kept, earlierId));
        watcher.onKept?.(paperId);
        return share(file);
      });
      return { lostImages: printed.lostImages };
    },

    /**
     * @param {Design} design
     * @param {string | null} earlierId
     * @param {Words} words
     * @param {Watcher} [watcher]
     */
    async previewPaper(design, earlierId, words, watcher = {}) {
      checkDesign(design);
      return loadDocumentMaker().preview(await orderFor(design, earlierId), words, watcher);
    },

    /** @param {string} id */
    deletePaper: (id) => reservedSpace.write((tx) => deletePaper(tx, device.now(), id)),
  };
}
