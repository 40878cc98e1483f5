/** A browser cannot rename a folder, so notebooks are numbered, and one of the numbers is the open one. */

/** @import { Host } from '../../notebook/ports' */

const OPEN_KEY = 'notebooks set aside';
const TIMES_KEY = 'times set aside';

const openNumber = () => Number(localStorage.getItem(OPEN_KEY));

/** @returns {Record<string, number>} By number. Release 0.2.0 kept none. */
const readTimes = () => JSON.parse(localStorage.getItem(TIMES_KEY) ?? '{}');

const countNotebooks = () => Math.max(openNumber(), ...Object.keys(readTimes()).map(Number)) + 1;

/** @param {string} name Of the database or of a folder. */
export const inThisNotebook = (name) => (openNumber() ? `${openNumber()}-${name}` : name);

/** @type {Host['listSetAside']} */
export const listSetAside = async () =>
  Array.from({ length: countNotebooks() }, (_, n) => ({ id: `${n}`, time: readTimes()[n] ?? null }))
    .filter(({ id }) => Number(id) !== openNumber())
    .sort((a, b) => (b.time ?? 0) - (a.time ?? 0));

/** @type {Host['bringBack']} */
export async function bringBack(id) {
  localStorage.setItem(TIMES_KEY, JSON.stringify({ ...readTimes(), [openNumber()]: Date.now() }));
  localStorage.setItem(OPEN_KEY, id);
}

/** @type {Host['setNotebookAside']} */
export const setNotebookAside = () => bringBack(`${countNotebooks()}`);
