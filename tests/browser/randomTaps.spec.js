/** Another run: `SEED=7 TAPS=600 npx playwright test randomTaps`. */

import { readFileSync } from 'node:fs';

import { pickPrivateFolder } from './chosenFolder';
import { expect, test } from './fixtures';
import { readFiles } from './storage';
import { canDecode, OVER_ANSWER, worksheet } from '../support/pictures';

const SEED = Number(process.env.SEED ?? 2027);
const TAPS = Number(process.env.TAPS ?? 200);
const CONTROLS_USED = 40;

const CONTROLS = `:is(button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch],
  input, textarea, [data-testid=canvas]):not([inert] *, [aria-disabled=true], [disabled], [type=file])`;
// These lead to other sites, or to a dialog of the browser's own.
const LEAVES_THE_APP = /^(Terms of use|Privacy policy|Reminder time|使用条款|隐私政策|提醒时间)/;
const TEXTS = ['Maths', '函数 <b>&"', 'a, b', '  ', 'x'.repeat(90), '%_\\'];
const TROUBLE = /Something (unexpected )?went wrong|Image unavailable|出错了|意外错误|图片无法显示/;

function createRandom() {
  let state = SEED;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return { next, pick: (all) => all[Math.floor(next() * all.length)] };
}

/** A control, a less used one the likelier, so that the run gets around. */
async function chooseControl(page, uses, { next }) {
  const controls = await page.$$(CONTROLS);
  const names = await page.evaluate(
    (all) => all.map((control) => control.ariaLabel ?? control.textContent),
    controls,
  );
  const weights = names.map((name) =>
    LEAVES_THE_APP.test(name) ? 0 : 1 / (1 + (uses[name] ?? 0)),
  );
  let left = next() * weights.reduce((sum, weight) => sum + weight, 0);
  const index = weights.findIndex((weight) => (left -= weight) < 0);
  return { control: controls[index], name: names[index] };
}

async function operate(learner, control, { next, pick }) {
  const kind = await control.evaluate((element) => element.dataset.testid ?? element.localName);
  const options = { timeout: 1000 };
  if (kind === 'canvas') {
    await learner.drag([next(), next()], [next(), next()], await control.boundingBox());
  } else if (kind === 'input' || kind === 'textarea') {
    await control.fill(pick(TEXTS), options);
  } else {
    await control.click(options);
  }
}

async function faultsInNotebook(page) {
  const files = await readFiles(page);
  const sqlite3 = await (await import('@sqlite.org/sqlite-wasm')).default();
  sqlite3.capi.sqlite3_js_posix_create_file('/notebook.db', new Uint8Array(files['notebook.db']));
  const db = new sqlite3.oo1.DB('/notebook.db');
  const paths = db
    .selectArrays(
      `SELECT originalPath, editedPath, thumbnailPath, erasedPath, writtenPath
       FROM sides JOIN pages ON seq = pageSeq`,
    )
    .concat(db.selectValues('SELECT path FROM deletedFiles'))
    .flat()
    .filter(Boolean);
  const known = [...paths, ...db.selectValues('SELECT path FROM looseFiles'), 'notebook.db'];
  return [
    ...db.selectValues('PRAGMA integrity_check').filter((result) => result !== 'ok'),
    ...db.selectObjects('PRAGMA foreign_key_check'),
    ...paths.filter((path) => !canDecode(files[path])).map((path) => `lost ${path}`),
    ...Object.keys(files)
      .filter((path) => !known.includes(path))
      .map((path) => `stray ${path}`),
  ];
}

const isTabBlank = (page) =>
  page.evaluate(() => {
    const isShown = (selector) =>
      [...document.querySelectorAll(selector)].some(
        (element) => !element.closest('[inert], [aria-hidden=true]') && element.checkVisibility(),
      );
    return isShown('[role=tablist]') && !isShown('[role=heading]');
  });

test('a run of random taps meets no error, and leaves the notebook intact', async ({
  learner,
  page,
}) => {
  test.setTimeout(TAPS * 2000);
  const random = createRandom();
  await pickPrivateFolder(page.context());
  await page.reload();
  await learner.photograph(worksheet(), { masks: [OVER_ANSWER] });
  await learner.save({ Subject: 'Maths', Tags: 'exam' });
  await learner.type('Second', { Subject: 'Physics', 'Answer text': 'Two' });
  await learner.type('Third');

  const [errors, trail, uses] = [[], [], {}];
  const offered = [worksheet({ width: 300, height: 200 })];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('download', async (download) => offered.push(readFileSync(await download.path())));
  page.on('filechooser', async (chooser) => {
    const wantsPhoto = /image/.test(await chooser.element().getAttribute('accept'));
    const buffer = wantsPhoto ? offered[0] : offered.at(-1);
    await chooser.setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer });
  });

  // Timing steers a run too, so one that has lingered on a few screens goes on for longer.
  const hasGotAround = () => Object.keys(uses).length > CONTROLS_USED;
  for (let tap = 0; tap < (hasGotAround() ? TAPS : 3 * TAPS); tap++) {
    const { control, name } = await chooseControl(page, uses, random);
    // A control may be gone or covered by the time that the finger lands.
    if (
      control &&
      (await operate(learner, control, random).then(
        () => true,
        () => false,
      ))
    ) {
      uses[name] = (uses[name] ?? 0) + 1;
      trail.push(name);
    }
    await page.waitForTimeout(120);
    const shown = await learner.text(TROUBLE).allTextContents();
    expect([...errors, ...shown], trail.slice(-15).join(' → ')).toEqual([]);
    await expect.poll(() => isTabBlank(page), trail.slice(-15).join(' → ')).toBe(false);
  }

  expect(Object.keys(uses).length).toBeGreaterThan(CONTROLS_USED);
  expect(await faultsInNotebook(page)).toEqual([]);
  await page.goto(new URL('/', page.url()).href);
  await expect(page.getByRole('tablist')).toBeAttached();
});
