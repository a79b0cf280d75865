import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../../theme';

const START_POINT = { x: 0, y: 0.3 };
const END_POINT = { x: 1, y: 0.7 };

/** Fills its parent, which must clip its overflow. Render it as the first child. */
export function GradientFill(props: { gradient: 'heroGradient' | 'buttonGradient' }): ReactNode {
  return (
    <LinearGradient
      colors={useColors()[props.gradient]}
      start={START_POINT}
      end={END_POINT}
      style={StyleSheet.absoluteFill}
    />
  );
}
