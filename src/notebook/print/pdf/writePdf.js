import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

import { createPdfStream } from './createPdfStream';
import { progressOf } from '../../progress';
import { batchesOf } from '../../storage/statements';
import { baselineOf, A4 } from '../a4';
import { inPipeline } from '../inPipeline';
import { paginate } from '../layout/paginate';
import { onOneLine } from '../text/paragraphs';

/** @import { PDFImage, PDFRef } from '@cantoo/pdf-lib' */
/** @import { Mark } from '../layout/marks' */

// Waiting for a write is what lets the screen show progress and take a Cancel.
const PAGES_PER_WRITE = 10;

/** @param {string} hex */
function colourOf(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);
  return rgb(red, green, blue);
}

/**
 * What stands for the image that a mark needs, if it needs one. Drawn text that repeats, such as
 * the header, is stored once.
 * @param {Mark} mark
 */
function imageKeyOf(mark) {
  if (mark.type === 'text' && mark.run.isDrawn) {
    return JSON.stringify({ ...mark.run, x: 0 });
  }
  return mark.type === 'picture' ? mark.picture : null;
}

/** @type {import('../createDocumentMaker').Writer} */
export async function writePdf(printout, file, { painter, typesetter, now, watcher }) {
  const pages = paginate(printout, typesetter);
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(onOneLine(printout.title));
  document.setLanguage(printout.words.language);
  document.setCreationDate(new Date(now));
  const regular = document.embedStandardFont(StandardFonts.Helvetica);
  const bold = document.embedStandardFont(StandardFonts.HelveticaBold);
  const stream = createPdfStream(document.context, file);

  const pictured = new Map(pages.flat().map((mark) => [imageKeyOf(mark), mark]));
  pictured.delete(null);
  const advance = progressOf(watcher, pictured.size + Math.ceil(pages.length / PAGES_PER_WRITE));
  /** @type {Map<unknown, PDFImage>} */
  const images = new Map();

  await inPipeline(
    [...pictured],
    ([, mark]) =>
      mark.type === 'text'
        ? painter.textJpeg(mark.run)
        : painter.pictureJpeg(/** @type {Extract<Mark, { type: 'picture' }>} */ (mark).picture),
    async (jpeg, [key]) => {
      const image = await document.embedJpg(jpeg);
      await image.embed();
      await stream.write(image.ref);
      images.set(key, image);
      advance(1);
    },
  );

  /** @param {Mark[]} marks */
  async function writePage(marks) {
    const page = document.addPage([A4.width, A4.height]);
    for (const mark of marks) {
      // A PDF's page runs upward.
      const box = { x: mark.x, y: A4.height - mark.y - mark.h, width: mark.w, height: mark.h };
      const image = images.get(imageKeyOf(mark));
      if (image) {
        page.drawImage(image, box);
      } else if (mark.type === 'rule') {
        page.drawRectangle({ ...box, color: colourOf(mark.colour) });
      } else if (mark.type === 'text') {
        const { text, size, isBold, colour } = mark.run;
        const y = A4.height - mark.y - baselineOf(mark.run);
        const font = isBold ? bold : regular;
        page.drawText(text, { x: mark.x, y, size, font, color: colourOf(colour) });
      }
    }
    for (const ref of page.node.normalizedEntries().Contents?.asArray() ?? []) {
      await stream.write(/** @type {PDFRef} */ (ref));
    }
  }

  for (const batch of batchesOf(pages, PAGES_PER_WRITE)) {
    for (const marks of batch) {
      await writePage(marks);
    }
    await stream.flush();
    advance(1);
  }
  await document.flush();
  await stream.close();
}
