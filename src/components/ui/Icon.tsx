import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useColors, type ForegroundColor, type IconName } from '../../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor | 'onButton';
}

/** A decorative icon: the control or row around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
