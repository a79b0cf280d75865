import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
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
  const backgroundColor = useColors().background;
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor },
        ...OPTIONS_BY_ROUTE_NAME[route.name],
        ...(isMotionReduced && { animation: 'none' }),
      })}
      screenLayout={({ route, children }) => (
        <OnboardingGuard routeName={route.name}>{children}</OnboardingGuard>
      )}
    />
  );
}
