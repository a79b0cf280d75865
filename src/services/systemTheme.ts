import { NavigationBar } from 'expo-navigation-bar';
import { Appearance } from 'react-native';
import type { Settings } from '../domain/settings';

export interface AppliedTheme {
  appearance: Settings['appearance'];
  /** The scheme that `appearance` currently resolves to. */
  scheme: 'dark' | 'light';
}

/** The theme of what Android draws for the app: pickers, text menus and the navigation bar. */
export interface SystemTheme {
  applyTheme: (theme: AppliedTheme) => void;
}

export const deviceSystemTheme: SystemTheme = {
  applyTheme: ({ appearance, scheme }) => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    // The style names the color of the buttons, which is the opposite of the background's.
    NavigationBar.setStyle(scheme === 'dark' ? 'light' : 'dark');
  },
};
