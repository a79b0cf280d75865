import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING, useColors } from '../../theme';
import { FocusTrackingScrollView } from './FocusTrackingScrollView';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl' | 'contentContainerStyle'> {
  /** Stays above the content: a `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard: the primary action. */
  footer?: ReactNode;
  /** Drawn over the screen: floating buttons. */
  overlay?: ReactNode;
  /** Set it on a tab, where the tab bar already clears the bottom inset. */
  isTab?: boolean;
  /** Pass false if the child is a list that scrolls itself; it then gets no margins. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  testID?: string;
  children: ReactNode;
}

/** The frame of every route: insets and margins. It shrinks to the space above the keyboard. */
export function Screen({
  header,
  footer,
  overlay,
  isTab = false,
  isScrollable = true,
  refreshControl,
  contentContainerStyle,
  scrollViewRef,
  testID,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const backgroundColor = useColors().background;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      testID={testID}
      style={[styles.fill, { backgroundColor, paddingTop: insets.top }]}
    >
      <View style={[styles.fill, { paddingBottom: bottomInset }]}>
        {header}
        {isScrollable ? (
          <FocusTrackingScrollView
            ref={scrollViewRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentContainerStyle]}
          >
            {children}
          </FocusTrackingScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
        {overlay}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
