import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, useColors } from '../../theme';
import { GradientFill } from './GradientFill';

interface CardProps extends ViewProps {
  /** Uses the hero gradient in place of the surface color. */
  isHero?: boolean;
}

export function Card({ isHero, style, children, ...props }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View {...props} style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {isHero && <GradientFill gradient="heroGradient" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, overflow: 'hidden' },
});
