import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from '../config/theme.js';

const ThemeContext = createContext(palettes.charcoal);

export const useColors = () => useContext(ThemeContext);

/** Gives a hook for the styles that `describe(colors)` returns. They are made once for a palette. */
export const themedStyles = (describe) => {
  const sheets = new Map();
  const sheetFor = (colors) => {
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
};
