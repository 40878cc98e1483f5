/** Builds XML in which what was typed can only ever be text. */

/** @typedef {{ xml: string }} Markup */
/** @typedef {Markup | string | false} Child A string is text. */
/** @typedef {Record<string, string | number | boolean | undefined>} Attributes */

const ODF = 'urn:oasis:names:tc:opendocument:xmlns';
const NAMESPACES = {
  'xmlns:office': `${ODF}:office:1.0`,
  'xmlns:style': `${ODF}:style:1.0`,
  'xmlns:text': `${ODF}:text:1.0`,
  'xmlns:draw': `${ODF}:drawing:1.0`,
  'xmlns:meta': `${ODF}:meta:1.0`,
  'xmlns:fo': `${ODF}:xsl-fo-compatible:1.0`,
  'xmlns:svg': `${ODF}:svg-compatible:1.0`,
  'xmlns:xlink': 'http://www.w3.org/1999/xlink',
  'xmlns:dc': 'http://purl.org/dc/elements/1.1/',
};

export const VERSION = '1.2';

/** @param {string} text */
const escapeText = (text) =>
  text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);

/**
 * @param {string} name
 * @param {Attributes} [attributes]
 * @param {Child[]} [children]
 * @returns {Markup}
 */
export function element(name, attributes = {}, children = []) {
  const attributeTexts = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${escapeText(String(value))}"`);
  const inside = children.map((child) =>
    typeof child === 'string' ? escapeText(child) : child ? child.xml : '',
  );
  return { xml: `<${name}${attributeTexts.join('')}>${inside.join('')}</${name}>` };
}

/** @type {(name: string, children: Child[]) => Markup} */
export const officeRoot = (name, children) =>
  element(name, { ...NAMESPACES, 'office:version': VERSION }, children);

/** @param {Markup} root */
export const bytesOf = (root) =>
  new TextEncoder().encode(`<?xml version="1.0" encoding="UTF-8"?>\n${root.xml}`);

/** @param {number} points */
export const length = (points) => `${points.toFixed(2)}pt`;
