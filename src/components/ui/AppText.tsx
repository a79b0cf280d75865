import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type ForegroundColor, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor | 'onButton';
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text {...props} style={[TYPOGRAPHY[variant], { color: colors[color], textAlign }, style]} />
  );
}
