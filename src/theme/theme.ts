import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { habitColorIn, PALETTES, type Palette, type Scheme } from './colors';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);
export const usePalette = (): Palette => PALETTES[useScheme()];
export const useHabitColor = (stored: string): string => habitColorIn(useScheme(), stored);

/** Makes a hook that gives a style sheet in the current theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
