/** The values of LOOK.md. */

import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

const LIGHT = {
  screen: '#FAFCFF',
  raised: '#FFFFFF',
  tint: '#E9F0FB',
  text: '#17213B',
  muted: '#55617A',
  rule: '#CBD9EF',
  outline: '#7886A1',
  accent: '#1F3F94',
  onAccent: '#FFFFFF',
  margin: '#E5837D',
  red: '#B3261E',
  star: '#A86400',
  scrim: 'rgba(12, 18, 32, 0.55)',
};

/** @typedef {typeof LIGHT} Colours */

/** @type {Colours} */
const DARK = {
  screen: '#10151F',
  raised: '#1A2130',
  tint: '#212C42',
  text: '#E6ECF7',
  muted: '#A2AEC5',
  rule: '#2C3953',
  outline: '#6F7E9B',
  accent: '#A5BEFA',
  onAccent: '#10151F',
  margin: '#96494B',
  red: '#FFA9A1',
  star: '#F2BE5C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** For what is drawn over a photograph, which looks the same in both schemes. */
export const ON_PHOTO = {
  canvas: '#0B0F17',
  line: '#FFFFFF',
  handle: '#2F62E0',
  handleTint: 'rgba(47, 98, 224, 0.12)',
  shade: 'rgba(11, 15, 23, 0.62)',
  /** A mask in the Editor, the one place where what it covers shows. */
  clearTape: 'rgba(244, 200, 72, 0.5)',
};

export const GUTTER = 16;
export const RADIUS = 3;
export const TOUCH = 44;
export const MAX_WIDTH = 640;

/** How far labels grow with the system's text size where five must share a row. */
export const TIGHT_FONT_SCALE = 1.3;

export const TYPE = StyleSheet.create({
  title: { fontSize: 26, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 15, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});

/**
 * @param {typeof MD3LightTheme} base
 * @param {Colours} colours
 */
function materialTheme(base, { accent, onAccent, outline, text, screen }) {
  const colors = {
    primary: accent,
    onPrimary: onAccent,
    outline,
    onSurface: text,
    background: screen,
  };
  return { ...base, colors: { ...base.colors, ...colors } };
}

export const MATERIAL_THEMES = {
  light: materialTheme(MD3LightTheme, LIGHT),
  dark: materialTheme(MD3DarkTheme, DARK),
};

export const useColours = () => (useTheme().dark ? DARK : LIGHT);

/**
 * Builds a style sheet for each scheme, once, and gives the hook that picks between them.
 * @template {StyleSheet.NamedStyles<T>} T
 * @param {(colours: Colours) => T & StyleSheet.NamedStyles<any>} build
 * @returns {() => T}
 */
export function themedStyles(build) {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
