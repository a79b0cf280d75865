import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, RADIUS, useColors } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled' | 'testID'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** A row that is one switch: the whole row is the touch target and one TalkBack stop. */
export function ToggleRow({ isOn, onChange, ...props }: ToggleRowProps): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const thumbColor = isOn ? colors.background : colors.textMuted;
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 4, borderRadius: RADIUS.pill },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
