import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../ui';

/** Explains the group above it. */
export function Footnote({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACING.xs } });
