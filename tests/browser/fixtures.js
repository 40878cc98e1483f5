import { test as base, expect } from '@playwright/test';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import { learnerOn } from './learner';
import { pixelsOf } from '../support/pictures';

export { expect };

export const test = base.extend({
  /** The built app, on a free port. */
  site: [
    async ({ browserName: _browser }, provide) => {
      const { serve } = await import('../../scripts/site.mjs');
      global.CanvasKit = await initCanvasKit();
      const site = await serve(0);
      await provide(site.url);
      await site.close();
    },
    { scope: 'worker' },
  ],

  /** A learner on a new notebook, on 5 January 2027. An uncaught error or outside request fails. */
  async learner({ page, context, site }, provide) {
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().message));
    context.on('request', (request) => {
      if (!request.url().replace('blob:', '').startsWith(site) && /^http/.test(request.url())) {
        faults.push(request.url());
      }
    });

    await context.clock.install({ time: '2027-01-05T10:00Z' });
    await page.goto(site);
    const learner = learnerOn(page);
    await expect(learner.heading('Nothing to review today')).toBeVisible();
    await provide(learner);
    expect(faults).toEqual([]);
  },
});

export const screenPixels = async (page) => pixelsOf(await page.screenshot());

/** Moves the clock while the app is in the background. */
export async function returnToAppAt(page, time) {
  await page.clock.setSystemTime(time);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
