import { altered, backUp, importZip, manifestOf, share } from '../support/archives';
import { add, edit, reopen, setNow, tables } from '../support/notebook';
import { OVER_ANSWER, worksheet } from '../support/pictures';
import { readOdt, readPdf } from '../support/printed';
import { exportPaper, exportPdf } from '../support/printing';

let notebook;
let a, b, c;

beforeEach(async () => {
  notebook = await reopen();
  a = await add(notebook, { questionText: 'A' });
  b = await add(notebook, { questionText: 'B' });
  c = await add(notebook, { questionText: 'C' });
});

test('an exported paper is stored, and outlasts a restart', async () => {
  const choices = { title: 'Mock', withAnswers: true, workingSpace: 'plenty', format: 'odt' };
  const { paperId } = await exportPaper(notebook, [c, a, b], choices);
  expect(await (await reopen()).readPapers()).toEqual([
    {
      ...choices,
      id: paperId,
      itemIds: [c, a, b],
      createdAt: Date.parse('2027-01-05T10:00Z'),
      numbers: [1, 2, 3],
      reviewIds: [null, null, null],
    },
  ]);
});

test('exporting again changes the paper, unless its questions differ', async () => {
  const { paperId: earlierId } = await exportPaper(notebook, [a, b]);
  await exportPaper(notebook, [a, b], { earlierId, title: 'Renamed' });
  setNow('2027-01-06T10:00');
  await exportPaper(notebook, [b, a], { earlierId, title: 'Turned' });
  expect(await notebook.readPapers()).toMatchObject([
    { title: 'Turned', itemIds: [b, a] },
    { title: 'Renamed', itemIds: [a, b], id: earlierId },
  ]);
});

test('a paper survives the editing and the deletion of its items', async () => {
  const { paperId } = await exportPaper(notebook, [c, a, b]);
  await edit(notebook, b, { questionText: 'B2' });
  await notebook.deleteItems([c]);
  await add(notebook, { questionText: 'In the place of C' });

  const { itemIds, numbers } = await notebook.readPaper(paperId);
  expect(numbers).toEqual([2, 3]);
  const { bytes } = await exportPaper(notebook, itemIds, { earlierId: paperId });
  expect(readPdf(bytes).lines.slice(2)).toEqual(['2. A', '3. B2']);
  expect((await notebook.readPaper(paperId)).numbers).toEqual([2, 3]);

  await notebook.deleteItems([a, b]);
  expect(await notebook.readPapers()).toMatchObject([{ id: paperId, itemIds: [] }]);
  await expect(exportPaper(notebook, itemIds)).rejects.toMatchObject({ code: 'nothing-to-print' });
});

test('a printed number stays, in the key, in an ODT and through a backup', async () => {
  const { paperId: earlierId } = await exportPaper(notebook, [a, b, c]);
  await notebook.deleteItems([b]);
  const backup = await backUp(notebook);
  await notebook.clearAll();
  await importZip(notebook, backup);

  const again = { earlierId, withAnswers: true };
  const { lines } = readPdf((await exportPaper(notebook, [a, c], again)).bytes);
  expect(lines.flatMap((line) => line.match(/^\d\./) ?? [])).toEqual(['1.', '3.', '1.', '3.']);
  const { find } = readOdt(
    (await exportPaper(notebook, [a, c], { ...again, format: 'odt' })).bytes,
  );
  expect(
    find('content.xml', 'text:list-item').map((item) => item.getAttribute('text:start-value')),
  ).toEqual([null, '3', null, '3']);
});

test('a key says when no answer is recorded, and labels what was on the page', async () => {
  const id = await add(notebook, { images: [{ bytes: worksheet(), masks: [OVER_ANSWER] }] });
  const { bytes } = await exportPaper(notebook, [id], { withAnswers: true, format: 'odt' });
  expect(readOdt(bytes).lists[1]).toEqual([
    ['No answer was recorded.', 'As written on the page', '[picture]'],
  ]);
});

test('deleting a paper leaves its items', async () => {
  await notebook.deletePaper((await exportPaper(notebook, [a, b])).paperId);
  const { papers, paperPlaces, items } = tables();
  expect([papers.length, paperPlaces.length, items.length]).toEqual([0, 0, 3]);
});

test('the free limit holds for a paper of 11, and not for Export PDF', async () => {
  const ids = [a, b, c];
  while (ids.length < 11) {
    ids.push(await add(notebook, { questionText: 'More' }));
  }
  await expect(exportPaper(notebook, ids)).rejects.toMatchObject({ code: 'paper-limit' });
  await exportPaper(notebook, ids.slice(1));
  expect(readPdf((await exportPdf(notebook, 'questions', ids)).bytes).lines).toHaveLength(11);
});

describe('in a backup', () => {
  let zip;
  beforeEach(async () => {
    await exportPaper(notebook, [c, a, b]);
    zip = await backUp(notebook);
    await notebook.clearAll();
  });

  test('a paper is not doubled', async () => {
    await importZip(notebook, zip);
    await importZip(notebook, zip);
    expect(await notebook.readPapers()).toMatchObject([{ itemIds: [c, a, b] }]);
  });

  test('papers may be left out, and so may their items', async () => {
    await importZip(
      notebook,
      altered(zip, (manifest) => delete manifest.notebook.papers),
    );
    expect(await notebook.readPapers()).toEqual([]);
    await notebook.clearAll();
    await importZip(
      notebook,
      altered(zip, (manifest) => manifest.items.pop()),
    );
    expect(await notebook.readPapers()).toMatchObject([{ itemIds: [a, b] }]);
  });

  test('an impossible paper refuses the archive', async () => {
    const bad = altered(zip, (manifest) => (manifest.notebook.papers[0].format = 'doc'));
    await expect(importZip(notebook, bad)).rejects.toMatchObject({
      code: 'archive-bad-value',
      details: { place: 'notebook.papers.0.format' },
    });
  });
});

test('a shared ZIP holds no paper', async () => {
  await exportPaper(notebook, [a, b], { title: 'Private' });
  expect(JSON.stringify(manifestOf(await share(notebook, [a, b])))).not.toContain('Private');
});
