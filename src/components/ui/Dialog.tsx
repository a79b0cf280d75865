import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsContentHidden } from '../../context/AppLockContext';
import { SPACING, useStyles, type Colors } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called by the back gesture and the dismiss button. Without it, the dialog has neither. */
  onDismiss?: () => void;
  dismissLabel?: string;
  /** Buttons above the dismiss button, the main one first. */
  actions?: readonly ButtonProps[];
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  onDismiss,
  dismissLabel = 'Cancel',
  actions = [],
  children,
}: DialogProps): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  // A modal has its own window, above the app lock's cover. It returns after unlocking.
  const isContentHidden = useIsContentHidden();
  if (!isVisible || isContentHidden) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={title}
      onRequestClose={() => onDismiss?.()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View style={styles.dialog} testID="dialog">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              {message && <AppText color="textMuted">{message}</AppText>}
              {children}
            </ScrollView>
            <View
              style={[styles.actions, !onDismiss && actions.length > 0 && styles.filledLastButton]}
            >
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
              {onDismiss && (
                <Button
                  variant="text"
                  label={dismissLabel}
                  onPress={onDismiss}
                  testID="dialog.dismiss"
                />
              )}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 420,
      borderRadius: 28,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
    actions: { gap: SPACING.sm, padding: SPACING.xl, paddingVertical: SPACING.md },
    // The dismiss button is text only, so its own padding completes the margin; a filled one's does not.
    filledLastButton: { paddingBottom: SPACING.xl },
  });
