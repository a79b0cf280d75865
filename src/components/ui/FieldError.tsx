import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { AppText } from './AppText';

/** Shows a message that TalkBack announces. Renders nothing without one. */
export function FieldError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" collapsable={false} style={styles.row}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flexShrink: 1 },
});
