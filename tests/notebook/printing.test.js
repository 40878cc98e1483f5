import { outgoingFiles } from '../support/archives';
import { documents } from '../support/native/documents';
import { add, reopen, setNow, storedSides, strokeThrough, tables } from '../support/notebook';
import { phone } from '../support/phone';
import { AROUND_BOTH, OVER_ANSWER, picture, pixelsOf, plain, worksheet } from '../support/pictures';
import { MILLIMETRE, readOdt, readPdf } from '../support/printed';
import { exportPaper, exportPdf } from '../support/printing';

let notebook;
beforeEach(async () => {
  notebook = await reopen();
});

const count = (jpegs, colour) => jpegs.reduce((sum, jpeg) => sum + pixelsOf(jpeg).count(colour), 0);
const addPhoto = (image, fields) =>
  add(notebook, { images: [{ bytes: worksheet(), ...image }], ...fields });

const FILES = {
  pdf: async (ids, choices) => readPdf((await exportPaper(notebook, ids, choices)).bytes),
  odt: async (ids, choices) =>
    readOdt((await exportPaper(notebook, ids, { ...choices, format: 'odt' })).bytes),
};

describe('what is hidden until Reveal', () => {
  const SECRETS = /SECRET/;
  const OUTSIDE_CROP = { x: 0, y: 0.85, w: 1, h: 0.15 };
  let id;

  beforeEach(async () => {
    const bytes = picture({
      ...{ width: 1500, height: 2000, background: 'white' },
      patches: [
        ['green', { x: 0.2, y: 0.25, w: 0.6, h: 0.1 }],
        ['red', OVER_ANSWER],
        ['black', OUTSIDE_CROP],
      ],
    });
    const line = (y, changes) =>
      strokeThrough(
        [0.2, 0.8].map((x) => [x, y]),
        { width: 20, ...changes },
      );
    const strokes = [line(0.4), line(0.66, { colour: '#FF0000', isHidden: true })];
    id = await add(notebook, {
      questionText: 'Solve it',
      answerText: 'SECRET answer',
      note: 'SECRET note Ω',
      reasons: ['SECRET reason'],
      images: [
        { bytes, crop: AROUND_BOTH, turns: 1, masks: [OVER_ANSWER], strokes },
        { bytes: plain('yellow'), kind: 'answer' },
      ],
    });
  });

  function expectOnlyTheQuestion(jpegs, text) {
    expect(jpegs).toHaveLength(1);
    expect(['red', 'yellow', 'black'].map((colour) => count(jpegs, colour))).toEqual([0, 0, 0]);
    expect(count(jpegs, 'green')).toBeGreaterThan(5000);
    expect(count(jpegs, 'blue')).toBeGreaterThan(500);
    expect(text).toContain('Solve it');
    expect(text).not.toMatch(SECRETS);
  }

  test.each(['questions', 'history'])('is not in a PDF of %s', async (kind) => {
    const { jpegs, ...rest } = readPdf((await exportPdf(notebook, kind, [id])).bytes);
    expectOnlyTheQuestion(jpegs, JSON.stringify(rest));
  });

  test('is not in a paper without its key', async () => {
    const { jpegs, ...rest } = await FILES.pdf([id]);
    expectOnlyTheQuestion(jpegs, JSON.stringify(rest));
    const odt = await FILES.odt([id]);
    expectOnlyTheQuestion(odt.jpegs, Object.values(odt.files).join());
  });

  test('is not there when the picture has to be made from the original', async () => {
    phone.write(storedSides()[0].editedPath, null);
    const { jpegs, lines } = await FILES.pdf([id]);
    expectOnlyTheQuestion(jpegs, lines.join());
  });

  test.each(['pdf', 'odt'])(
    'is in the key of a paper in %s, but for the rest of the photo',
    async (format) => {
      const { jpegs, lines, lists } = await FILES[format]([id], { withAnswers: true });
      const [question, ...key] = jpegs;
      expect(count([question], 'red')).toBe(0);
      expect(count(key, 'red')).toBeGreaterThan(5000);
      expect(count(key, 'yellow')).toBeGreaterThan(5000);
      expect(count(key.slice(0, 1), 'black')).toBe(0);
      expect(`${lines ?? lists}`).toMatch(/Answer,SECRET answer,.*Note,SECRET note/);
    },
  );
});

test.each(['pdf', 'odt'])(
  'erased handwriting is only in the key of a paper in %s',
  async (format) => {
    const wipe = { id: 'wipe', mode: 'wipe', points: [0.3, 0.55, 0.7, 0.55], width: 150 };
    const ids = [await addPhoto({ brushStrokes: [wipe], erasedAreas: [OVER_ANSWER] })];
    const redInEach = async () =>
      (await FILES[format](ids, { withAnswers: true })).jpegs.map(
        (jpeg) => count([jpeg], 'red') > 0,
      );
    expect(await redInEach()).toEqual([false, true]);

    const [{ editedPath, erasedPath }] = storedSides();
    [editedPath, erasedPath].forEach((path) => phone.write(path, null));
    expect(await redInEach()).toEqual([false, true]);
  },
);

test('a mask prints as a white box with a hairline', async () => {
  const mask = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };
  const bytes = picture({ width: 400, height: 400, background: 'yellow' });
  const pixels = pixelsOf((await FILES.pdf([await addPhoto({ bytes, masks: [mask] })])).jpegs[0]);
  expect([0.2, 0.27, 0.5, 0.73, 0.8].map((x) => pixels.at(x, 0.5))).toEqual([
    'yellow',
    'white',
    'white',
    'white',
    'yellow',
  ]);
  const isDark = (_, x) => pixels.rgbAt(x, 200)[1] < 150;
  expect(Array.from({ length: 400 }).filter(isDark)).toHaveLength(2);
});

describe('Export PDF', () => {
  test('is on A4, under a header, and numbers its questions by subject and its pages', async () => {
    const ids = [
      await add(notebook, { questionText: 'Force', subject: 'Physics' }),
      await add(notebook, { questionText: `Sum${'\nmore'.repeat(35)}` }),
      await add(notebook, { questionText: 'Product' }),
    ];
    const { name, bytes } = await exportPdf(notebook, 'questions', ids);
    const { pages, lines } = readPdf(bytes);

    expect(name).toBe('Questions 2027-01-05.pdf');
    expect(lines.filter((line) => line !== 'more')).toEqual([
      ...['Maths', '1. Sum', '2. Product'],
      ...['Physics', '3. Force'],
    ]);
    expect(pages.map((page) => [page.lines[0], page.lines.at(-1)])).toEqual([
      ['Maths 5 Jan 2027', '1 / 2'],
      ['Physics 5 Jan 2027', '2 / 2'],
    ]);
    const { width, height, texts } = pages[0];
    const edges = [width, height, texts[0].x, width - texts[1].x - texts[1].w];
    expect(edges.map((points) => Math.round(points / MILLIMETRE))).toEqual([210, 297, 15, 15]);
  });

  test('with history lists each review', async () => {
    const ids = [
      await add(notebook, { questionText: 'Old' }),
      await add(notebook, { questionText: 'New' }),
    ];
    await notebook.rate(ids[0], 1);
    setNow('2027-01-06T10:00');
    for (const stars of [5, 5, 5]) {
      await notebook.rate(ids[0], stars);
    }
    const { name, bytes } = await exportPdf(notebook, 'history', ids);
    expect(name).toBe('Maths questions with history 2027-01-06.pdf');
    expect(readPdf(bytes).lines).toEqual([
      ...['1. Old', 'History', '5 Jan 2027 · 1 star · +1 day'],
      ...['+14 days', '+28 days', 'Completed'].map((result) => `6 Jan 2027 · 5 stars · ${result}`),
      ...['2. New', 'History', 'Not reviewed yet.'],
    ]);
  });
});

describe('an exam paper', () => {
  let ids;
  beforeEach(async () => {
    ids = [
      await add(notebook, { questionText: 'First', answerText: 'One' }),
      await add(notebook, { questionText: 'Second' }),
    ].reverse();
  });

  test('has its key on a new page, under the same numbers', async () => {
    const { pages } = await FILES.pdf(ids, { title: 'Mock', withAnswers: true });
    expect(pages.map(({ lines }) => lines.slice(1, -1))).toEqual([
      ['Mock', 'Name: Date:', '1. Second', '2. First'],
      ['Answer key', '1. No answer was recorded.', '2. Answer', 'One'],
    ]);
  });

  test('leaves as much working space as is asked for', async () => {
    const gaps = [];
    for (const workingSpace of ['none', 'some', 'plenty']) {
      const { texts } = (await FILES.pdf(ids, { workingSpace })).pages[0];
      const [first, second] = texts.filter(({ text }) => /^\d\./.test(text));
      gaps.push(Math.round((second.y - first.y) / MILLIMETRE));
    }
    expect(gaps).toEqual([12, 46, 97]);
  });

  test('in ODT is a package with styles, automatic numbers and pictures in the flow', async () => {
    ids.push(await addPhoto());
    const choices = { format: 'odt', withAnswers: true, workingSpace: 'some' };
    const { name, bytes } = await exportPaper(notebook, ids, choices);
    const { files, find, headings, lists } = readOdt(bytes);
    const values = (file, tag, attribute) =>
      find(file, tag).map((node) => node.getAttribute(attribute));

    expect(name).toBe('Maths practice paper with answers 2027-01-05.odt');
    expect(bytes.toString('latin1', 30, 77)).toBe(
      'mimetypeapplication/vnd.oasis.opendocument.text',
    );
    expect(values('META-INF/manifest.xml', 'manifest:file-entry', 'manifest:full-path')).toEqual(
      ['/', ...Object.keys(files)].filter((path) => !/^mimetype|^META-INF/.test(path)),
    );
    expect(headings).toEqual(['Maths practice paper', 'Name: \t\tDate: \t', 'Answer key']);
    expect(lists[0]).toEqual(
      ['Second', 'First', '[picture]'].map((first) => [first, '\t', '\t', '\t', '\t']),
    );
    expect(lists[1][1]).toEqual(['Answer', 'One']);
    expect(values('content.xml', 'draw:frame', 'text:anchor-type')).toEqual(['as-char', 'as-char']);
    expect(values('styles.xml', 'text:list-level-style-number', 'style:num-format')).toEqual(['1']);
    expect(
      ['page-width', 'page-height', 'margin-left', 'margin-top'].map((measure) => {
        const [points] = values('styles.xml', 'style:page-layout-properties', `fo:${measure}`);
        return Math.round(parseFloat(points) / MILLIMETRE);
      }),
    ).toEqual([210, 297, 15, 15]);

    const defined = ['styles.xml', 'content.xml'].flatMap((file) =>
      values(file, 'style:style', 'style:name'),
    );
    expect(defined).toEqual(
      expect.arrayContaining(values('content.xml', 'text:p', 'text:style-name')),
    );
  });
});

describe('typed text stays text', () => {
  const TYPED = '<b>a</b> &amp; "b" \'c\' (d\\) ]]>\r\n  e    f\tg\x07\x1b\uffff\n\nété €5';
  const TITLE = '../<i>R&D</i>:  "50%"\n#1?';
  let ids;
  beforeEach(async () => {
    ids = [await add(notebook, { questionText: TYPED, subject: '<&>' })];
  });

  test('in a PDF', async () => {
    const { name, bytes } = await exportPaper(notebook, ids, { title: TITLE });
    const { info, pages, lines, jpegs } = readPdf(bytes);
    expect(name).toBe('i R&D i 50% #1 2027-01-05.pdf');
    expect(info.Title).toBe('../<i>R&D</i>:  "50%" #1?');
    expect(pages[0].lines[0]).toBe('<&> 5 Jan 2027');
    expect(lines.slice(2)).toEqual(['1. <b>a</b> &amp; "b" \'c\' (d\\) ]]>', 'e f g', 'été €5']);
    expect(jpegs).toEqual([]);

    const at = (start) => pages[0].texts.find(({ text }) => text.startsWith(start));
    const space = 0.278 * 11;
    expect(at('e').x - at('été').x).toBeCloseTo(2 * space);
    expect(at('été').y - at('e').y).toBeCloseTo(2 * (at('e').y - at('1.').y));
  });

  test('in an ODT', async () => {
    const { headings, lists, find } = await FILES.odt(ids, { title: TITLE });
    expect(headings[0]).toBe('../<i>R&D</i>:  "50%" #1?');
    expect(find('meta.xml', 'dc:title')[0].textContent).toBe(headings[0]);
    expect(find('styles.xml', 'style:header')[0].textContent).toContain('<&>');
    expect(lists).toEqual([[['<b>a</b> &amp; "b" \'c\' (d\\) ]]>', '  e    f\tg', '', 'été €5']]]);
  });

  test('in an ODT, in any script, with each emoji in a font of its own', async () => {
    const typed = ['面积 👩‍👩‍👧+1️⃣ ©', 'حل المعادلة', 'समीकरण ∫'];
    const { lists, find } = await FILES.odt([
      await add(notebook, { questionText: typed.join('\n') }),
    ]);
    expect(lists).toEqual([[typed]]);
    expect(find('content.xml', 'text:span').map((span) => span.textContent)).toEqual(['👩‍👩‍👧', '1️⃣']);
  });

  test('in the name of a file, however long or bare the title', async () => {
    const nameFor = async (title) => (await exportPaper(notebook, ids, { title })).name;
    expect(await nameFor('???')).toBe('2027-01-05.pdf');
    const name = await nameFor('👩‍👩‍👧‍👦'.repeat(80));
    expect(name).toMatch(/^(👩‍👩‍👧‍👦)+ 2027-01-05.pdf$/u);
    expect(Buffer.byteLength(name)).toBeLessThan(255);
  });
});

test('the name of a paper says that it has the answers, even after the longest title', async () => {
  const ids = [await add(notebook, { questionText: 'Why?' })];
  const nameFor = async (title) =>
    (await exportPaper(notebook, ids, { title, withAnswers: true })).name;
  expect(await nameFor('Mock')).toBe('Mock with answers 2027-01-05.pdf');
  const name = await nameFor('题'.repeat(80));
  expect(name).toMatch(/^题+ with answers 2027-01-05.pdf$/u);
  expect(Buffer.byteLength(name)).toBeLessThan(255);
});

test('words that Helvetica lacks are drawn at 300 dpi, between those that can be selected', async () => {
  const id = await add(notebook, { questionText: 'Show that √λ ≥ Ж for all x' });
  const { pages, lines, jpegs } = readPdf((await exportPdf(notebook, 'questions', [id])).bytes);
  const { texts, images } = pages[0];
  const [before, after] = ['that', 'for'].map((word) =>
    texts.find(({ text }) => text.includes(word)),
  );

  expect(lines).toEqual(['1. Show that for all x']);
  expect(images).toHaveLength(1);
  const [{ x, w, pixels }] = images;
  expect([x >= before.x + before.w, x + w <= after.x]).toEqual([true, true]);
  expect((pixels.width / w) * 72).toBeGreaterThanOrEqual(300);

  const ink = pixelsOf(jpegs[0]).where('black');
  const across = ink.map((point) => point.x * pixels.width);
  expect(Math.min(...across)).toBeGreaterThan(1);
  expect(pixels.width - Math.max(...across)).toBeGreaterThan(1);
  expect(Math.max(...across) - Math.min(...across)).toBeGreaterThan(0.9 * pixels.width);
});

test('a page goes to the width, and a small crop keeps the size it had, at 200 dpi or better', async () => {
  const bytes = worksheet({ width: 1800, height: 2400 });
  const masks = [{ x: 0.2, y: 0.2, w: 0.1, h: 0.02 }];
  const ids = [
    await addPhoto({ bytes, masks, crop: { x: 0, y: 0, w: 1, h: 0.25 } }),
    await addPhoto({ bytes, crop: { x: 0.2, y: 0.2, w: 0.2, h: 0.1 } }),
    await addPhoto({ bytes: worksheet({ width: 2400, height: 300 }) }),
    await addPhoto({ bytes: plain('green') }),
  ];
  const { pages, jpegs } = await FILES.pdf(ids);
  const printed = pages[0].images.map(({ w, pixels }) => [w / MILLIMETRE, (72 * pixels.width) / w]);
  expect(printed.map((measures) => measures.map(Math.round))).toEqual([
    [171, 200],
    [42, 218],
    [171, 200],
    [30, 100],
  ]);
  expect(jpegs[1]).toEqual(Buffer.from(phone.read(storedSides()[1].editedPath)));
});

test('an edited image that is damaged is printed from its original', async () => {
  const id = await addPhoto();
  phone.write(storedSides()[0].editedPath, Buffer.from('ffd8000000000000ffd9', 'hex'));
  expect(count((await FILES.pdf([id])).jpegs, 'green')).toBeGreaterThan(5000);
});

test('a mask that lies across the cut of a split image hides both its halves', async () => {
  const answer = { x: 0.2, y: 0.3, w: 0.6, h: 0.3 };
  const bytes = worksheet({ width: 900, height: 2200, answer });
  const { pages, jpegs } = await FILES.pdf([await addPhoto({ bytes, masks: [answer] })]);
  expect(pages.map(({ images }) => images.length)).toEqual([1, 1]);
  expect(count(jpegs, 'red')).toBe(0);
});

describe.each(['pdf', 'odt'])('trouble with a paper in %s', (format) => {
  let ids;
  beforeEach(async () => {
    ids = [await addPhoto(), await addPhoto()];
  });
  const exportIt = (watcher) => exportPaper(notebook, ids, { format, withAnswers: true }, watcher);

  async function expectNothingLeft() {
    await phone.settle();
    expect([outgoingFiles(), documents.shared, tables().papers]).toEqual([[], [], []]);
  }

  test('a lost image is counted once, and the rest is printed', async () => {
    const [{ originalPath, editedPath }] = storedSides();
    [originalPath, editedPath].forEach((path) => phone.write(path, null));
    const { lostImages, bytes } = await exportIt();
    const { jpegs } = (format === 'pdf' ? readPdf : readOdt)(bytes);
    expect(lostImages).toBe(1);
    expect(jpegs.map((jpeg) => count([jpeg], 'green') > 0)).toEqual([false, true, false, true]);
  });

  test('a full disk at any write leaves nothing', async () => {
    for (let writes = 0; ; writes++) {
      const mishap = phone.planMishap('fail', writes);
      const error = await exportIt().then(
        () => null,
        (failure) => failure,
      );
      if (!mishap.hasStruck) {
        expect(writes).toBeGreaterThan(1);
        break;
      }
      expect(error).toMatchObject({ code: 'storage-full' });
      await expectNothingLeft();
    }
  });

  test.each([0, 0.5, 0.99])('cancelling at %d leaves nothing', async (stop) => {
    const controller = new AbortController();
    const onProgress = (done) => done >= stop && controller.abort();
    await expect(exportIt({ signal: controller.signal, onProgress })).rejects.toMatchObject({
      code: 'cancelled',
    });
    await expectNothingLeft();
  });

  test('a cancelled share is no error, and removes the file', async () => {
    documents.shareAnswer = 'cancel';
    await exportIt();
    expect([outgoingFiles().length, tables().papers.length]).toEqual([0, 1]);
  });
});

test('what is past a limit is refused before anything is read', async () => {
  const ids = (length) => Array.from({ length }, (_, n) => `${n}`);
  const calls = phone.calls;
  const refusals = [
    [exportPdf(notebook, 'questions', ids(2001)), 'too-many-to-print'],
    [exportPaper(notebook, ids(201)), 'too-many-to-print'],
    [exportPaper(notebook, []), 'nothing-to-print'],
    [exportPaper(notebook, ids(1), { title: 'x'.repeat(81) }), 'title-too-long'],
  ];
  await Promise.all(refusals.map(([work, code]) => expect(work).rejects.toMatchObject({ code })));
  expect(phone.calls).toBe(calls);
});
