import { contentOf } from './content';
import { stylesOf } from './styles';
import { bytesOf, element, officeRoot, VERSION } from './xml';
import { writeZip } from '../../exchange/zip';
import { progressOf } from '../../progress';
import { MIME_TYPES } from '../design';
import { inPipeline } from '../inPipeline';
import { onOneLine } from '../text/paragraphs';

/** @import { Picture, Printout } from '../printout' */

/** @type {(printout: Printout, now: number) => import('./xml').Markup} */
const metaOf = ({ title, words }, now) =>
  officeRoot('office:document-meta', [
    element('office:meta', {}, [
      element('dc:title', {}, [onOneLine(title)]),
      element('dc:language', {}, [words.language]),
      element('meta:creation-date', {}, [new Date(now).toISOString()]),
    ]),
  ]);

/** @param {string[][]} entries A path and a media type each. */
const manifestOf = (entries) =>
  element(
    'manifest:manifest',
    {
      'xmlns:manifest': 'urn:oasis:names:tc:opendocument:xmlns:manifest:1.0',
      'manifest:version': VERSION,
    },
    entries.map(([path, type]) =>
      element('manifest:file-entry', { 'manifest:full-path': path, 'manifest:media-type': type }),
    ),
  );

/** @type {import('../createDocumentMaker').Writer} */
export async function writeOdt(printout, file, { painter, now, watcher }) {
  const pictures = printout.sections
    .flatMap(({ entries }) => entries.flatMap(({ blocks }) => blocks))
    .flatMap((block) => (block.type === 'picture' ? block.picture : []));
  /** @param {Picture} picture */
  const pathOf = (picture) => `Pictures/${pictures.indexOf(picture) + 1}.jpg`;
  const parts = Object.entries({
    content: contentOf(printout, pathOf),
    styles: stylesOf(printout),
    meta: metaOf(printout, now),
  }).map(([name, root]) => ({ path: `${name}.xml`, root }));
  const manifest = manifestOf([
    ['/', MIME_TYPES.odt],
    ...parts.map(({ path }) => [path, 'text/xml']),
    ...pictures.map((picture) => [pathOf(picture), 'image/jpeg']),
  ]);

  // Office suites refuse an uncompressed entry whose size comes after it.
  const zip = writeZip(file, now, { dataDescriptor: false });
  await zip.add('mimetype', [new TextEncoder().encode(MIME_TYPES.odt)]);
  for (const { path, root } of [...parts, { path: 'META-INF/manifest.xml', root: manifest }]) {
    await zip.add(path, [bytesOf(root)]);
  }
  const advance = progressOf(watcher, pictures.length);
  await inPipeline(pictures, painter.pictureJpeg, async (jpeg, picture) => {
    await zip.add(pathOf(picture), [jpeg]);
    advance(1);
  });
  await zip.close();
}
