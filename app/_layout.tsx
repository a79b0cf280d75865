import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AutomaticHealthSync } from '../src/components/health/AutomaticHealthSync';
import { AppLockGate } from '../src/components/lock/AppLockGate';
import { DeviceSettingsSync } from '../src/components/root/DeviceSettingsSync';
import { RecoveryScreen } from '../src/components/root/RecoveryScreen';
import { RootStack } from '../src/components/root/RootStack';
import { ToastHost } from '../src/components/root/ToastHost';
import { useStartup } from '../src/hooks/useStartup';
import { useColors } from '../src/theme';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <RecoveryScreen reason="renderFailed" onRetry={() => void retry()} />;
}

export default function RootLayout(): ReactNode {
  const { status, retryStartup } = useStartup();
  const { scheme } = useColors();
  useEffect(() => {
    if (status === 'ready') hideSplashScreen();
  }, [status]);

  if (status === 'loading') return null;
  if (status !== 'ready') return <RecoveryScreen reason={status} onRetry={retryStartup} />;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <DeviceSettingsSync />
        <AutomaticHealthSync />
        <AppLockGate>
          <RootStack />
          <ToastHost />
        </AppLockGate>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
