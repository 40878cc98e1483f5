/** Runs every check, or those named: `npm test -- lint jest`. */

import { launchOptions } from './chromium.mjs';
import { run } from './run.mjs';
import { buildSite } from './site.mjs';

const CHECKS = {
  lint() {
    run('prettier', ['--check', '.']);
    run('eslint', ['.', '--ext', '.js,.mjs', '--max-warnings', '0']);
  },
  types: () => run('tsc', []),
  jest: () => run('jest', []),
  browser() {
    launchOptions();
    buildSite();
    run('playwright', ['test']);
  },
  phones: () => run('node', ['scripts/check-phones.mjs']),
};

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
  if (!(name in CHECKS)) {
    throw new Error(`No check is named "${name}". Choose from: ${Object.keys(CHECKS).join(', ')}.`);
  }
  console.log(`\n== ${name}`);
  CHECKS[name]();
}
console.log('\nAll checks passed.');
