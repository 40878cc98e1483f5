import { zipSync } from 'fflate';

import { expect, test } from './fixtures';

/** Another learner's archive of typed questions. */
function archiveOf(count) {
  const blank = { learningContent: '', reasons: [], tags: [], answerText: '', note: '', sides: [] };
  const items = Array.from({ length: count }, (_, n) => ({
    ...blank,
    id: `item-${n}`,
    subject: 'Maths',
    questionText: `Question ${n}`,
  }));
  const manifest = { app: 'mistake-notebook', formatVersion: 1, exportedAt: 0, items };
  return Buffer.from(zipSync({ 'manifest.json': Buffer.from(JSON.stringify(manifest)) }));
}

test('check 11: at 100 items Save shows the paywall, and succeeds after a sandbox purchase', async ({
  learner,
  page,
}) => {
  await learner.pickFile('Import ZIP', archiveOf(100), 'hundred.zip');
  await learner.tap('Import');
  await learner.tap('Done');
  await learner.openTab('Add');
  await expect(learner.text(/is full/)).toBeVisible();
  await learner.tap('Type');
  await learner.fill({ 'Question text': 'One more', Subject: 'Maths' });
  await learner.tap('Save');

  await expect(learner.text('Sandbox: nothing is charged')).toBeVisible();
  await learner.tap('Subscribe');
  await expect(learner.heading('Maths, 101 due · 0 done')).toBeVisible();

  await page.reload();
  await learner.tap('Settings');
  await expect(learner.text('Premium is active')).toBeVisible();
  await learner.tap('Manage subscription');
  await expect(learner.text('101 of 100 items')).toBeVisible();
});
