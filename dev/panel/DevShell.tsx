import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Touchable } from '../../src/components/ui';
import { useStyles, type Colors } from '../../src/theme';
import type { DevServices } from '../createDevServices';
import { restoreDevState } from '../scenarios';
import { DevPanel } from './DevPanel';
import { PickerDialog } from './PickerDialog';
import { ShareDialog } from './ShareDialog';

/** The width from which public/index.html shows the phone frame. */
const DESKTOP_MIN_WIDTH = 900;

interface DevShellProps {
  services: DevServices;
  children: ReactNode;
}

/** Shows the dev panel beside the app on a desktop, and behind a handle on a phone. */
export function DevShell({ services, children }: DevShellProps): ReactNode {
  const styles = useStyles(createStyles);
  const isDesktop = useWindowDimensions().width >= DESKTOP_MIN_WIDTH;
  const [isReady, setIsReady] = useState(false);
  // A new key restarts the app, as a launch with another log would.
  const [appKey, setAppKey] = useState(0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    // After a storage failure the app still mounts, and shows its own recovery screen.
    void restoreDevState(services)
      .catch(console.warn)
      .finally(() => setIsReady(true));
  }, [services]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <View key={appKey} style={[styles.app, isDesktop && [styles.rounded, styles.statusBar]]}>
        {children}
      </View>
      {(isDesktop || isPanelOpen) && (
        <SafeAreaView style={[styles.panel, isDesktop && [styles.dockedPanel, styles.rounded]]}>
          <DevPanel services={services} onLogReplaced={() => setAppKey(appKey + 1)} />
        </SafeAreaView>
      )}
      {!isDesktop && (
        <Touchable
          label="Dev panel"
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          testID="dev.handle"
          style={styles.handle}
        />
      )}
      <ShareDialog fileSharer={services.fileSharer} fileStore={services.fileStore} />
      <PickerDialog picker={services.dateTimePicker} />
    </SafeAreaProvider>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    app: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    rounded: { borderRadius: 28, overflow: 'hidden' },
    statusBar: { paddingTop: 16 },
    panel: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
    dockedPanel: { left: 436, right: -360 },
    handle: {
      position: 'absolute',
      top: '42%',
      right: 0,
      width: 8,
      height: 56,
      borderTopLeftRadius: 8,
      borderBottomLeftRadius: 8,
      backgroundColor: colors.border,
    },
  });
