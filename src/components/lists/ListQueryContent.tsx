import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { QueryContent } from '../ui';

/** Gives a screen's margins and scrolling to a state that takes the place of its list. */
export function ListPlaceholder({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

/** `QueryContent` for a screen whose content is a list that scrolls itself. */
export function ListQueryContent<Data>(
  props: ComponentProps<typeof QueryContent<Data>>,
): ReactNode {
  const { data, isError } = props.query;
  if (data !== undefined && !isError) return props.children(data);
  return (
    <ListPlaceholder>
      <QueryContent {...props} />
    </ListPlaceholder>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});
