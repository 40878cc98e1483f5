/** @typedef {object} Lettering */

export {};
