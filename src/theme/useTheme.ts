import { useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { ThemeContext } from '../context/ThemeContext';
import type { Colors } from './colors';

export function useColors(): Colors {
  return useContext(ThemeContext);
}

/** Returns the styles that createStyles builds for the current theme. Pass a module-level function. */
export function useStyles<Styles>(createStyles: (colors: Colors) => Styles): Styles {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [colors, createStyles]);
}

const LARGE_FONT_SCALE = 1.3;

/** True if the system font is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
