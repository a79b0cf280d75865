import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type ForegroundColor, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor | 'onButton';
  isCentered?: boolean;
  /** Unlike View, React Native's Text ignores this prop, so it is translated here. */
  'aria-live'?: 'polite' | 'assertive';
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  'aria-live': liveRegion,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      {...props}
      accessibilityLiveRegion={liveRegion}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign }, style]}
    />
  );
}
