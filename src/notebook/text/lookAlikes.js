/** Characters that pasted text and keyboards use for one another. */

/** Soft hyphens, joiners, direction marks, variation selectors, fillers and control codes. */
export const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]|(?!\s)\p{Cc}/gu;

/** Raised, lowered and fractional forms mean something else than their plain digits and letters. */
const OTHER_FORMS = /[^\p{ASCII}²³¹¼-¾\u02B0-\u02FF\u1D2C-\u1DBF\u2070-\u209F\u2150-\u215F]+/gu;

/** Unicode maps the Kangxi radicals to their characters, but not these, which PDFs give too. */
const RADICALS =
  '⺁厂⺆冂⺇几⺊卜⺋㔾⺌小⺎兀⺏尣⺐尢⺒巳⺓幺⺔彑⺕彐⺖忄⺘扌⺙攵⺛旡⺜日⺝月⺞歺⺠民⺡氵⺢氺⺣灬⺤爫⺦丬⺧牛⺨犭⺩王⺪疋' +
  '⺫目⺬示⺭礻⺮竹⺯糹⺰纟⺲罒⺶羊⺹耂⺻聿⺼肉⺽臼⺾艹⻁虎⻂衤⻃覀⻄西⻅见⻆角⻈讠⻉贝⻊足⻋车⻌辶⻏阝⻐钅⻑長⻒镸⻓长⻔门' +
  '⻖阝⻗雨⻘青⻙韦⻚页⻛风⻜飞⻝食⻠饣⻡首⻢马⻣骨⻤鬼⻥鱼⻦鸟⻧卤⻨麦⻩黄⻪黾⻫斉⻬齐⻭歯⻮齿⻯竜⻰龙⻱龜⻲亀';

/**
 * Makes a function that replaces each of some characters with the one that they stand for.
 * @param {Record<string, string>} variantsOf
 * @returns {(text: string) => string}
 */
export function replacerOf(variantsOf) {
  const plainOf = new Map(
    Object.entries(variantsOf).flatMap(([plain, all]) => [...all].map((each) => [each, plain])),
  );
  const variant = new RegExp(`[${[...plainOf.keys()].join('')}]`, 'g');
  return (text) => text.replace(variant, (found) => plainOf.get(found) ?? found);
}

/** @param {string} text */
const foldRadicals = (text) =>
  text.replace(/[\u2E80-\u2EF2]/g, (radical) =>
    RADICALS.includes(radical) ? RADICALS[RADICALS.indexOf(radical) + 1] : radical,
  );

/**
 * Drops what cannot be seen, and joins the forms of one character: full- and half-width, ligatures,
 * radicals, Arabic's joined shapes, and the italic letters of equation editors.
 * @param {string} text
 */
export const foldForms = (text) =>
  foldRadicals(text.replace(INVISIBLE, '').replace(OTHER_FORMS, (run) => run.normalize('NFKC')));

/**
 * The trip through upper case joins ß with ss.
 * @param {string} text
 */
export const foldCase = (text) =>
  text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ');
