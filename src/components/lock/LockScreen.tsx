import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useUpdateSettings } from '../../hooks/useSettings';
import { SPACING } from '../../theme';
import { Logo } from '../root/Logo';
import { AppText, Banner, Button, Screen } from '../ui';

export const LOCK_LOGO_SIZE = 96;

/**
 * Prompts once when it appears. It is a modal window, so it also covers an open Android picker
 * and takes the back gesture from the screens beneath it.
 */
export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { deviceLock } = useServices();
  const updateSettings = useUpdateSettings();
  const { mutate: promptUser, data: result } = useMutation({
    mutationFn: () => deviceLock.authenticate('Unlock Tessera'),
    onSuccess: (newResult) => newResult === 'success' && onUnlock(),
  });
  useEffect(() => {
    Keyboard.dismiss();
    promptUser();
  }, [promptUser]);

  // Removing a screen lock requires its credential, so opening without one exposes nothing.
  // The check is repeated because the phone may have a screen lock again by now.
  const openWithoutLock = (): void =>
    promptUser(undefined, {
      onSuccess: (newResult) => {
        if (newResult !== 'noScreenLock') return;
        onUnlock();
        void updateSettings({ isAppLockEnabled: false });
      },
    });

  const footer =
    result === 'noScreenLock' ? (
      <Button label="Turn off app lock and open" onPress={openWithoutLock} testID="lock.disable" />
    ) : (
      <Button
        label="Unlock"
        icon="finger-print"
        onPress={() => promptUser()}
        testID="lock.unlock"
      />
    );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent
      aria-label="App lock"
      onRequestClose={BackHandler.exitApp}
    >
      <Screen testID="lock" footer={footer}>
        <View style={styles.message}>
          <Logo size={LOCK_LOGO_SIZE} />
          <AppText variant="value" role="heading" isCentered style={styles.title}>
            Tessera is locked
          </AppText>
          {result !== 'noScreenLock' && (
            <AppText color="textMuted" isCentered>
              Use your fingerprint, face or screen lock.
            </AppText>
          )}
        </View>
        {result === 'failed' && (
          <Banner
            icon="alert-circle"
            color="danger"
            title="Couldn't confirm it's you"
            message="Wait a moment, then try again with your PIN, pattern or password."
          />
        )}
        {result === 'noScreenLock' && (
          <Banner
            icon="lock-open"
            title="This phone has no screen lock"
            message="App lock needs one. Your log is unchanged, and you can turn app lock on again after you set a screen lock."
          />
        )}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  title: { marginTop: SPACING.xl },
});
