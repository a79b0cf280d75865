import { Appearance } from 'react-native';
import type { Settings } from '../domain/settings';

/** The theme of what Android draws for the app: pickers, text selection menus, system bars. */
export interface SystemTheme {
  applyAppearance: (appearance: Settings['appearance']) => void;
}

export const deviceSystemTheme: SystemTheme = {
  applyAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
