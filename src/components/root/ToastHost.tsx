import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsContentHidden } from '../../context/AppLockContext';
import { useToastStore } from '../../context/ToastContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { playHaptic } from '../../services/haptics';
import {
  MOTION_DURATION_MS,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
  useStyles,
  type Colors,
} from '../../theme';
import { AppText, Button, Icon } from '../ui';

const VISIBLE_DURATION_MS = 5000;
/** Clears the tab bar and Today's floating buttons. */
const BOTTOM_OFFSET = 152;

export function ToastHost(): ReactNode {
  const store = useToastStore();
  const toast = useStoreValue(store);
  const isContentHidden = useIsContentHidden();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast || isContentHidden) return;
    if (toast.tone !== 'error') playHaptic('confirmation');
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => store.setValue(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isContentHidden, store, toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  return (
    <View style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        testID="toast"
        style={styles.toast}
      >
        {tone === 'error' ? (
          <Icon name="alert-circle" color="danger" />
        ) : (
          <Icon name="checkmark-circle" color="activity" />
        )}
        <AppText variant="bodyStrong" numberOfLines={4} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            label={action.label}
            testID="toast.action"
            onPress={() => {
              store.setValue(null);
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    anchor: {
      position: 'absolute',
      left: SCREEN_MARGIN,
      right: SCREEN_MARGIN,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '100%',
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surfaceRaised,
      boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    },
    message: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: 14 },
  });
