export const deviceLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);

/** @type {typeof import('./language').declareLanguage} */
export function declareLanguage({ tag, appName }) {
  // Chooses the screen reader's voice, and Chinese glyphs over Japanese ones.
  document.documentElement.lang = tag;
  document.title = appName;
}
