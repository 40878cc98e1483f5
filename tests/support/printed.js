/** Reads PDFs and ODTs back with libraries that had no part in writing them. */

import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';
import { unzipSync } from 'fflate';

export const MILLIMETRE = 72 / 25.4;

/** Every JPEG in a file, whether or not a page shows it. */
function jpegsIn(bytes) {
  const [start, end] = [Buffer.from('ffd8ff', 'hex'), Buffer.from('ffd9', 'hex')];
  const jpegs = [];
  for (let at = bytes.indexOf(start); at >= 0; at = bytes.indexOf(start, at + 1)) {
    if (bytes.toString('latin1', at - 7, at) === 'stream\n') {
      jpegs.push(bytes.subarray(at, bytes.indexOf(end, at) + 2));
    }
  }
  return jpegs;
}

/** A page's texts, joined where they share a baseline, from the top down. */
function linesOf({ texts }) {
  const baselines = [...new Set(texts.map(({ y }) => y.toFixed(1)))].sort((a, b) => a - b);
  return baselines.map((baseline) =>
    texts
      .filter(({ y }) => y.toFixed(1) === baseline)
      .map(({ text }) => text.trim())
      .join(' '),
  );
}

export function readPdf(bytes) {
  const script = path.join(__dirname, 'describePdf.mjs');
  const json = execFileSync(process.execPath, [script], { input: bytes, maxBuffer: 1e8 });
  const { info, pages } = JSON.parse(json);
  pages.forEach((page) => (page.lines = linesOf(page)));
  return {
    info,
    pages,
    jpegs: jpegsIn(Buffer.from(bytes)),
    /** Without each page's header and number. */
    lines: pages.flatMap(({ lines }) => lines.slice(1, -1)),
  };
}

/** As ODF reads it: bare white space folds into one space. */
function textOf(node) {
  if (node.nodeType === node.TEXT_NODE) {
    return node.data.replace(/[ \t\r\n]+/g, ' ');
  }
  const spelled = {
    'text:s': () => ' '.repeat(node.getAttribute('text:c')),
    'text:tab': () => '\t',
    'draw:frame': () => '[picture]',
  };
  return spelled[node.tagName]?.() ?? [...node.childNodes].map(textOf).join('');
}

export function readOdt(bytes) {
  const entries = Object.entries(unzipSync(new Uint8Array(bytes)));
  const files = Object.fromEntries(entries.map(([name, data]) => [name, Buffer.from(data)]));
  const parser = new DOMParser({
    onError(_level, message) {
      throw new Error(message);
    },
  });
  /** The elements of a name in one of the package's files. */
  const find = (file, name) => [
    ...parser.parseFromString(`${files[file]}`, 'text/xml').getElementsByTagName(name),
  ];
  const body = [...find('content.xml', 'office:text')[0].childNodes];

  return {
    files,
    find,
    jpegs: Object.keys(files).flatMap((name) => (name.startsWith('Pictures/') ? files[name] : [])),
    /** The paragraphs outside the lists. */
    headings: body.filter(({ tagName }) => tagName !== 'text:list').map(textOf),
    /** For each numbered list, the paragraphs of each of its items. */
    lists: find('content.xml', 'text:list').map((list) =>
      [...list.childNodes].map((item) => [...item.childNodes].map(textOf)),
    ),
  };
}
