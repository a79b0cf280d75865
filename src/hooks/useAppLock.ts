import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { coverOnPause, resolveOnResume, type LockState } from '../domain/appLock';
import { useAppStateListener } from './useAppStateListener';
import { useSetting } from './useSettings';

const UNLOCKED: LockState = { status: 'unlocked' };

/** Tracks the lock of the whole app. Call it once, after the settings have loaded. */
export function useAppLock(): { status: LockState['status']; unlockApp: () => void } {
  const { clock, deviceLock } = useServices();
  const isEnabled = useSetting('isAppLockEnabled');
  const [state, setState] = useState<LockState>(isEnabled ? { status: 'locked' } : UNLOCKED);
  const isForegroundRef = useRef(true);
  const getNowMs = (): number => Date.parse(clock.getNow().instant);

  useAppStateListener((isForeground) => {
    isForegroundRef.current = isForeground;
    const nowMs = getNowMs();
    const applyChange = isForeground ? resolveOnResume : coverOnPause;
    setState((currentState) => (isEnabled ? applyChange(currentState, nowMs) : UNLOCKED));
  });

  useEffect(() => {
    if (!isEnabled) return;
    // The call rejects only without an activity, and then there is no window to capture.
    const setBlocked = (isBlocked: boolean): void =>
      void deviceLock.setScreenCaptureBlocked(isBlocked).catch(() => undefined);
    setBlocked(true);
    return () => setBlocked(false);
  }, [deviceLock, isEnabled]);

  return {
    status: isEnabled ? state.status : 'unlocked',
    // The PIN prompt of Android 10 and earlier is another activity, so its result can arrive
    // while the app is in the background.
    unlockApp: () =>
      setState(isForegroundRef.current ? UNLOCKED : coverOnPause(UNLOCKED, getNowMs())),
  };
}
