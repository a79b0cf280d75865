import { useState, type ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { Dialog, ToggleRow } from '../ui';

/** The lock turns on only after a successful prompt, which proves that the user can open it. */
export function AppLockRow(): ReactNode {
  const { deviceLock } = useServices();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const [isScreenLockMissing, setIsScreenLockMissing] = useState(false);

  const enableLock = async (): Promise<void> => {
    const result = await deviceLock.authenticate('Turn on app lock');
    if (result === 'success') await updateSettings({ isAppLockEnabled: true });
    if (result === 'noScreenLock') setIsScreenLockMissing(true);
    if (result === 'failed') {
      showToast({ tone: 'error', message: "Couldn't confirm it's you, so app lock is still off." });
    }
  };

  const isEnabled = useSetting('isAppLockEnabled');
  return (
    <>
      <ToggleRow
        icon="lock-closed-outline"
        title="App lock"
        subtitle={
          isEnabled
            ? 'Locks after a minute away; blocks screenshots'
            : 'Fingerprint, face or screen lock'
        }
        isOn={isEnabled}
        onChange={(isOn) =>
          void (isOn ? enableLock() : updateSettings({ isAppLockEnabled: false }))
        }
        testID="settings.appLock"
      />
      <Dialog
        isVisible={isScreenLockMissing}
        title="Set a screen lock first"
        message="App lock uses your phone's own lock. Add a PIN, pattern or password under Security in your phone's settings, then come back."
        dismissLabel="OK"
        onDismiss={() => setIsScreenLockMissing(false)}
      />
    </>
  );
}
