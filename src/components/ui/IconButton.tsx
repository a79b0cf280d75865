import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MIN_TOUCH_TARGET,
  RADIUS,
  useColors,
  type ForegroundColor,
  type IconName,
} from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  fill?: 'surface' | 'surfaceRaised' | 'none';
  /** The diameter of the visible circle; the touch target is always 48. */
  size?: number;
  isDisabled?: boolean;
  /** Set it for a toggle, such as a rating. */
  isChecked?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  fill = 'surface',
  size = 40,
  isDisabled,
  isChecked,
  testID,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const backgroundColor = fill === 'none' ? undefined : colors[fill];
  return (
    <Touchable
      label={label}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      disabled={isDisabled}
      testID={testID}
      style={[styles.circle, styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  touchTarget: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  disabled: { opacity: 0.4 },
});
