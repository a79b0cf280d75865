import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLockContext } from '../../context/AppLockContext';
import { useAppLock } from '../../hooks/useAppLock';
import { useColors } from '../../theme';
import { Logo } from '../root/Logo';
import { LOCK_LOGO_SIZE, LockScreen } from './LockScreen';

/** Hides its children while the app is locked. They stay mounted, so a form keeps its input. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const { status, unlockApp } = useAppLock();
  const backgroundColor = useColors().background;
  const isContentHidden = status !== 'unlocked';
  return (
    <AppLockContext value={isContentHidden}>
      <View aria-hidden={isContentHidden} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isContentHidden && (
        <View testID="lock.cover" style={[styles.cover, { backgroundColor }]}>
          <Logo size={LOCK_LOGO_SIZE} />
        </View>
      )}
      {status === 'locked' && <LockScreen onUnlock={unlockApp} />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, zIndex: 0 },
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
