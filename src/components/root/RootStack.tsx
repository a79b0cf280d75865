import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
} from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../theme';
import { INTRO_ROUTE_NAME, OnboardingGuard, TABS_ROUTE_NAME } from './OnboardingGuard';

const OPTIONS_BY_ROUTE_NAME: Record<string, NativeStackNavigationOptions> = {
  [TABS_ROUTE_NAME]: { animation: 'fade' },
  [INTRO_ROUTE_NAME]: { animation: 'fade' },
  'quick-log': {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  },
};

export function RootStack(): ReactNode {
  const { scheme, background } = useColors();
  // The native stack draws this background behind the screens during a transition.
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [scheme, background]);
  const isMotionReduced = useReducedMotion();
  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          ...OPTIONS_BY_ROUTE_NAME[route.name],
          ...(isMotionReduced && { animation: 'none' }),
        })}
        screenLayout={({ route, children }) => (
          <OnboardingGuard routeName={route.name}>{children}</OnboardingGuard>
        )}
      />
    </ThemeProvider>
  );
}
