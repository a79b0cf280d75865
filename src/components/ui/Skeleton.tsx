import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACING, useColors } from '../../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  heights: readonly number[];
  testID?: string;
}

/** Pulsing blocks, one per entry of `heights`, in place of cards that are loading. */
export function Skeleton({ heights, testID = 'skeleton' }: SkeletonProps): ReactNode {
  const backgroundColor = useColors().border;
  const opacity = useSharedValue(0.7);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      testID={testID}
      style={[styles.column, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  block: { borderRadius: RADIUS.card },
});
