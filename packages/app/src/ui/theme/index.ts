import type { Theme } from '@tarazu/domain/look';

import { createContext, useContext } from 'react';
import { memoize } from 'es-toolkit';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { THEMES } from '@tarazu/domain/look';

export type { Hue, Space, Theme, Tone } from '@tarazu/domain/look';
export { DISABLED_OPACITY, radius, space, THEMES, tint, TOUCH_TARGET } from '@tarazu/domain/look';

const WIDE_FROM = 900;

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that are built once for each theme, however many rows use them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create<Styles>(build(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}

/** True where the tabs are a side rail and tables have room. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
