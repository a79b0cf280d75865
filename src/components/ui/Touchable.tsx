import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { playHaptic } from '../../services/haptics';
import { useColors } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** What TalkBack reads. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a ripple and a haptic. */
export function Touchable({ label, onPress, style, ...props }: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...props}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [styles.rippleClip, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  rippleClip: { overflow: 'hidden' },
  pressed: { opacity: 0.85 },
});
