import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, RADIUS, useColors, type ForegroundColor } from '../../theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  color?: ForegroundColor;
}

export function Badge({ label, color = 'accent' }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(useColors(), color) }]}>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.pill },
});
