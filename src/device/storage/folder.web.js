/** A browser cannot rename a folder, so a notebook is set aside by moving on to other names. */

const KEY = 'notebooks set aside';

const countSetAside = () => Number(localStorage.getItem(KEY));

/** @param {string} name Of the database or of a folder. */
export const inThisNotebook = (name) => (countSetAside() ? `${countSetAside()}-${name}` : name);

/** @type {typeof import('./folder').setNotebookAside} */
export const setNotebookAside = async () => localStorage.setItem(KEY, `${countSetAside() + 1}`);
