import { getLocales } from 'expo-localization';

/** The learner's languages, such as `zh`, the preferred one first. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);

/**
 * Tells the platform what the app speaks. Phones have it from the native projects.
 * @param {{ tag: string, appName: string }} _language
 */
export function declareLanguage(_language) {}
