import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '../../src/components/language/en';
import { zh } from '../../src/components/language/zh';

const SRC = path.join(__dirname, '../../src');
const source = readdirSync(SRC, { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => readFileSync(path.join(SRC, file), 'utf8'))
  .join('\n');

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [[prefix + key, `${value}`]]
      : flatten(value, `${prefix}${key}.`),
  );

const PLURAL = /_(zero|one|two|few|many|other)$/;
const KEYS = [...new Set(flatten(en).map(([key]) => key.replace(PLURAL, '')))];
const slotsOf = (text) => (text.match(/{{\w+/g) ?? []).sort();

test.each([
  ['en', en],
  ['zh', zh],
])('%s has every key, with its own plural forms and the same slots', (language, texts) => {
  const english = new Map(flatten(en));
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const wanted = KEYS.flatMap((key) =>
    english.has(key)
      ? [[key, slotsOf(english.get(key))]]
      : forms.map((form) => [`${key}_${form}`, slotsOf(english.get(`${key}_other`))]),
  );
  const actual = flatten(texts).map(([key, text]) => [key, slotsOf(text)]);
  expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(wanted));
});

test('every key that the source names exists', () => {
  const groups = Object.keys(en).join('|');
  const named = [...source.matchAll(new RegExp(`'((?:${groups})\\.[\\w.-]+)'`, 'g'))];
  expect(named.length).toBeGreaterThan(100);
  expect(named.map(([, key]) => key).filter((key) => !KEYS.includes(key))).toEqual([]);
});

test('every key is used: in full, or as a value after a written-out group', () => {
  function isUsed(key) {
    const [, group, last] = key.match(/^(.*\.)?([^.]+)$/);
    const isValue = new RegExp(`'${last}'|\\b${last}:`).test(source);
    return source.includes(`'${key}'`) || (source.includes(`\`${group}\${`) && isValue);
  }
  expect(KEYS.filter((key) => !isUsed(key))).toEqual([]);
});
