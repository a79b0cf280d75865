import { NavigationBar } from 'expo-navigation-bar';
import { Appearance } from 'react-native';
import { deviceSystemTheme } from './systemTheme';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));

test.each([
  { appearance: 'system', scheme: 'dark', expectedMode: 'unspecified', expectedButtons: 'light' },
  { appearance: 'light', scheme: 'light', expectedMode: 'light', expectedButtons: 'dark' },
] as const)('applies $appearance', ({ appearance, scheme, expectedMode, expectedButtons }) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  deviceSystemTheme.applyTheme({ appearance, scheme });

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedMode);
  expect(NavigationBar.setStyle).toHaveBeenLastCalledWith(expectedButtons);
});
