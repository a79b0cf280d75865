import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

/** Lays children out horizontally, centered on the cross axis. */
export function Row({ gap = 'sm', isSpread, isWrapping, style, ...props }: RowProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
