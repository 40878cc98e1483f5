import { NAME_KINDS } from '../names/kinds';

/** People put spaces around a sign, or leave them out: "3x-7" is "3x − 7". */
const SIGN = /[\p{S}\p{P}]/u;

/**
 * The condition that a searched word is in an item `i`'s text `f` or in one of its names, with its
 * values. A word that starts with # also finds the tag of that name.
 *
 * Names are searched in their own tables, so a rename needs no rewriting. SQLite runs each search of
 * a table once, and looks at an item's names only where one matched. Unlike LIKE, instr gives no
 * character a special meaning.
 *
 * @param {string} word In its search form.
 * @returns {[condition: string, values: string[]]}
 */
export function hasWord(word) {
  /** @param {string} column */
  const isIn = (column) => `instr(${SIGN.test(word) ? `replace(${column}, ' ', '')` : column}, ?)`;
  const conditions = [isIn('f.text')];
  const values = [word];
  for (const [kind, { usedIn, column, item }] of Object.entries(NAME_KINDS)) {
    const matching = `(SELECT id FROM ${kind} WHERE ${isIn('searchKey')})`;
    conditions.push(`EXISTS ${matching} AND EXISTS (
      SELECT 1 FROM ${usedIn} u WHERE u.${item} = i.seq AND +u.${column} IN ${matching})`);
    const name = kind === 'tags' ? word.replace(/^#+(?=[^#])/, '') : word;
    values.push(name, name);
  }
  return [`(${conditions.join(' OR ')})`, values];
}
