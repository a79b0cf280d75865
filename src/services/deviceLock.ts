import { authenticateAsync } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noScreenLock';

export interface DeviceLock {
  /** Prompts for a biometric or the screen lock's PIN, pattern or password. It never rejects. */
  authenticate: (promptTitle: string) => Promise<AuthenticationResult>;
  /** While blocked, the recent-apps view, screenshots and recordings show no content. */
  setScreenCaptureBlocked: (isBlocked: boolean) => Promise<void>;
}

export const androidDeviceLock: DeviceLock = {
  authenticate: async (promptTitle) => {
    const options = { promptMessage: promptTitle, requireConfirmation: false };
    const result = await authenticateAsync(options).catch(() => null);
    if (!result) return 'failed';
    if (result.success) return 'success';
    // The Android module returns `not_enrolled` only if the keyguard has no credential at all.
    if (result.error === 'not_enrolled') return 'noScreenLock';
    return result.error === 'user_cancel' || result.error === 'app_cancel' ? 'cancelled' : 'failed';
  },
  setScreenCaptureBlocked: (isBlocked) =>
    isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync(),
};
