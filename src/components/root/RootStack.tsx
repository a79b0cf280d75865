import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../theme';

export function RootStack(): ReactNode {
  const backgroundColor = useColors().background;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor } }} />
  );
}
