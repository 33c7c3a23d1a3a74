import { StyleSheet, useColorScheme } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { darkColors, lightColors, type Palette } from './colors';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDark() ? darkColors : lightColors;
}

/** Creates the style sheet once per palette, and a hook that selects one. */
export function createStyleHook<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: Palette) => Styles): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
