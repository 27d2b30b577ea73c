import { createContext, useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { palettes } from '../config/theme.js';
import { useServices } from './ServicesContext.js';

const ThemeContext = createContext(palettes.charcoal);

/** Draws nothing until the phone's choice is read, so that the other theme never flashes by. */
export const ThemeProvider = ({ children }) => {
  const { adapters, display, reportError } = useServices();
  const colors = useStore(display.state, ({ isLoaded, theme }) => isLoaded && palettes[theme]);

  useEffect(() => void display.start().catch(reportError), [display, reportError]);
  useEffect(() => {
    if (colors) adapters.systemUi.showTheme(colors);
  }, [adapters, colors]);

  return colors && <ThemeContext value={colors}>{children}</ThemeContext>;
};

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
