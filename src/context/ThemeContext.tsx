import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '../hooks/useSettings';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';

export const ThemeContext = createContext(DARK_COLORS);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'light' ? LIGHT_COLORS : DARK_COLORS}>{children}</ThemeContext>
  );
}
