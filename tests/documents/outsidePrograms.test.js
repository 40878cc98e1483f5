/** Run by `npm run test:documents`, since these need qpdf and LibreOffice. */

import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { add, reopen } from '../support/notebook';
import { OVER_ANSWER, worksheet } from '../support/pictures';
import { MILLIMETRE, readPdf } from '../support/printed';
import { exportPaper, exportPdf } from '../support/printing';

const QUESTIONS = ['Photo', 'Is a < b && "c"?', 'Two  spaces', 'Long photo', 'Let λ ≥ 2'];
const ORDER = [2, 0, 4, 1, 3];

const folder = mkdtempSync(path.join(tmpdir(), 'documents-'));
afterAll(() => rmSync(folder, { recursive: true }));

let notebook;
let ids;

beforeEach(async () => {
  notebook = await reopen();
  const images = {
    0: [{ bytes: worksheet(), masks: [OVER_ANSWER] }],
    3: [{ bytes: worksheet({ width: 800, height: 2000 }) }],
  };
  const added = [];
  for (const [n, questionText] of QUESTIONS.entries()) {
    added.push(await add(notebook, { questionText, answerText: `Key ${n}`, images: images[n] }));
  }
  ids = ORDER.map((n) => added[n]);
});

function onDisk(name, bytes) {
  writeFileSync(path.join(folder, name), bytes);
  return path.join(folder, name);
}

function convert(odt, extension, filter) {
  const profile = `-env:UserInstallation=${pathToFileURL(folder)}/profile`;
  const output = ['--convert-to', `${extension}:${filter}`, '--outdir', folder];
  execFileSync('soffice', [profile, '--headless', ...output, onDisk('paper.odt', odt)], {
    stdio: 'pipe',
  });
  return readFileSync(path.join(folder, `paper.${extension}`));
}

test.each(['questions', 'answers', 'history', 'paper'])('qpdf passes a PDF of %s', async (kind) => {
  const { bytes } = await (kind === 'paper'
    ? exportPaper(notebook, ids, { withAnswers: true, workingSpace: 'some' })
    : exportPdf(notebook, kind, ids));
  // It exits with an error at any warning too.
  const report = execFileSync('qpdf', ['--check', onDisk('checked.pdf', bytes)]);
  expect(`${report}`).toContain('No syntax or stream encoding errors found');
});

test('LibreOffice numbers five questions in the chosen order, and then their answers', async () => {
  const { bytes } = await exportPaper(notebook, ids, { format: 'odt', withAnswers: true });
  const text = `${convert(bytes, 'txt', 'Text (encoded):UTF8')}`;
  const [questions, key] = text.split('Answer key').map((part) => part.match(/\d\. .*/g));
  expect(questions).toEqual(ORDER.map((n, index) => `${index + 1}. ${QUESTIONS[n]}`));
  expect(key.map((line) => parseInt(line, 10))).toEqual([1, 2, 3, 4, 5]);
  expect(text.match(/Key \d/g)).toEqual(ORDER.map((n) => `Key ${n}`));
});

test('LibreOffice lays the ODT on the same pages as the PDF', async () => {
  const choices = { withAnswers: true, workingSpace: 'some' };
  const own = readPdf((await exportPaper(notebook, ids, choices)).bytes);
  const { bytes } = await exportPaper(notebook, ids, { ...choices, format: 'odt' });
  const converted = readPdf(convert(bytes, 'pdf', 'writer_pdf_Export'));

  const millimetres = (...points) => points.map((length) => Math.round(length / MILLIMETRE));
  const outline = ({ pages }) =>
    pages.map(({ width, height, texts, images }) => ({
      size: millimetres(width, height),
      numbers: texts.flatMap(({ text }) => text.match(/^\d\./) ?? []),
      pictures: images.filter(({ h }) => h > 20).map(({ x, w, h }) => millimetres(x, w, h)),
    }));
  expect(outline(converted)).toEqual(outline(own));
});
