/** Prints, as JSON, what pdf.js finds in the PDF on its input. pdf.js cannot load inside Jest. */

import { buffer } from 'node:stream/consumers';

import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Where each image is drawn, in points from the top left, and its size in pixels. */
async function imagesOn(page, height) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const matrices = [[1, 0, 0, 1, 0, 0]];
  return fnArray.flatMap((operator, index) => {
    const args = argsArray[index];
    if (operator === OPS.save) {
      matrices.push(matrices.at(-1));
    } else if (operator === OPS.restore) {
      matrices.pop();
    } else if (operator === OPS.transform) {
      matrices.push(Util.transform(matrices.pop(), args));
    } else if (operator === OPS.paintImageXObject) {
      const [w, , , h, x, y] = matrices.at(-1);
      return { x, y: height - y - h, w, h, pixels: { width: args[1], height: args[2] } };
    }
    return [];
  });
}

async function describePage(page) {
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent();
  const texts = items
    .filter(({ str }) => str.trim())
    .map(({ str: text, transform: [, , , , x, y], width: w }) => ({ text, x, y: height - y, w }));
  return { width, height, texts, images: await imagesOn(page, height) };
}

const data = new Uint8Array(await buffer(process.stdin));
const document = await getDocument({ data, stopAtErrors: true, verbosity: 0 }).promise;
const pages = [];
for (let number = 1; number <= document.numPages; number++) {
  pages.push(await describePage(await document.getPage(number)));
}
console.log(JSON.stringify({ info: (await document.getMetadata()).info, pages }));
