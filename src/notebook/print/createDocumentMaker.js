import { createPrintPainter } from './createPrintPainter';
import { MIME_TYPES } from './design';
import { dayOf } from '../days';
import { writeOutgoing } from '../exchange/outgoing';
import { progressOf, stretchOf } from '../progress';
import { compose } from './layout/compose';
import { paginate } from './layout/paginate';
import { createTypesetter } from './text/createTypesetter';
import { fileNameOf } from './text/fileNameOf';

/** @import { PrintPainter } from './createPrintPainter' */
/** @import { Format } from './design' */
/** @import { Order, Printout, Words } from './printout' */
/** @import { Typesetter } from './text/createTypesetter' */
/** @import { Parts } from '../openNotebook' */
/** @import { ImageHandle, OutgoingFile } from '../ports' */
/** @import { Watcher } from '../progress' */

/**
 * @callback Writer
 * @param {Printout} printout
 * @param {OutgoingFile} file
 * @param {{ painter: PrintPainter, typesetter: Typesetter, now: number, watcher: Watcher }} tools
 * @returns {Promise<void>}
 */

/** @type {Record<Format, () => Writer>} Only an ODT needs the ZIP library. */
const loadWriter = {
  pdf: () => require('./pdf/writePdf').writePdf,
  odt: () => require('./odt/writeOdt').writeOdt,
};

const COMPOSING = 0.1;

/**
 * Turns an order into a file, or into pictures of its pages.
 * @param {Pick<Parts, 'db' | 'device' | 'painter'>} parts
 */
export function createDocumentMaker({ db, device, painter: images }) {
  const typesetter = createTypesetter(device.lettering);
  const parts = { db, device, typesetter, painter: images };

  return {
    /**
     * @param {Order} order
     * @param {Words} words
     * @param {Watcher} watcher
     */
    async print(order, words, watcher) {
      const now = device.now();
      const format = order.kind === 'paper' ? order.format : 'pdf';
      const printout = await compose(parts, order, words, stretchOf(watcher, 0, COMPOSING));
      // A paper and its twin with the key must not be taken for each other.
      const key = order.kind === 'paper' && order.withAnswers ? `${words.withAnswers} ` : '';
      const name = fileNameOf(printout.title, `${key}${dayOf(now)}.${format}`);
      const kind = { name, mimeType: MIME_TYPES[format] };

      return writeOutgoing(device.exchange, kind, async (file) => {
        const painter = createPrintPainter(parts, words);
        const writing = stretchOf(watcher, COMPOSING, 1);
        await loadWriter[format]()(printout, file, { painter, typesetter, now, watcher: writing });
        progressOf(writing, 1)(1);
        return { printout, lostImages: painter.countLost() };
      });
    },

    /**
     * @param {Order} order
     * @param {Words} words
     * @param {Watcher} watcher
     * @returns {Promise<(() => Promise<ImageHandle>)[]>} For each page, a function that draws it.
     */
    async preview(order, words, watcher) {
      const painter = createPrintPainter(parts, words);
      const pages = paginate(await compose(parts, order, words, watcher), typesetter);
      return pages.map((page) => async () => ({ uri: await painter.pageUri(page), release() {} }));
    },
  };
}
