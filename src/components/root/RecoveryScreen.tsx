import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, useColors } from '../../theme';
import { Button, EmptyState } from '../ui';

const EXPLANATIONS = {
  renderFailed: {
    title: 'Something went wrong',
    message: "This screen couldn't be shown. Your log is still on this phone and wasn't changed.",
  },
  storageFailed: {
    title: "Couldn't open your log",
    message:
      'Nothing was deleted. Check that your phone has free storage, then try again or restart ' +
      "the phone. Don't uninstall Tessera or clear its storage: that would erase your log.",
  },
  newerDatabase: {
    title: 'Update Tessera to continue',
    message:
      'Your log was saved by a newer version of Tessera, and it is unchanged. Install the latest ' +
      'version over this one to open it.',
  },
};

interface RecoveryScreenProps {
  reason: keyof typeof EXPLANATIONS;
  onRetry: () => void;
}

/** Shown when the app cannot continue. It offers no action that changes stored data. */
export function RecoveryScreen({ reason, onRetry }: RecoveryScreenProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <SafeAreaView
      testID="recovery"
      style={[styles.screen, { backgroundColor: useColors().background }]}
    >
      <EmptyState icon="construct" {...EXPLANATIONS[reason]} />
      <Button label="Try again" onPress={onRetry} testID="recovery.retry" />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, padding: SCREEN_MARGIN } });
