import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { CameraPreviewHandle } from '../../services/camera/camera';
import { RADIUS, SPACING, useColors, useStyles, type Colors } from '../../theme';
import { AppText, EmptyState, FieldError, GradientFill, Icon, Touchable } from '../ui';

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'captureFailed' | 'unavailable';

/** The camera's picture and its shutter button. */
export function Viewfinder({ onCapture }: { onCapture: (jpegBase64: string) => void }): ReactNode {
  const { Preview } = useServices().camera;
  const colors = useColors();
  const styles = useStyles(createStyles);
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const markReady = useCallback(
    () => setStatus((current) => (current === 'starting' ? 'ready' : current)),
    [],
  );
  const markUnavailable = useCallback(() => setStatus('unavailable'), []);
  const isBusy = status === 'starting' || status === 'capturing';

  const capturePhoto = (): void => {
    setStatus('capturing');
    previewRef.current?.capturePhoto().then(onCapture, () => setStatus('captureFailed'));
  };

  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="camera"
        color="danger"
        title="Couldn't start the camera"
        message="Another app may be using it. Close that app and try again."
        action={{ label: 'Try again', onPress: () => setStatus('starting') }}
      />
    );
  }
  return (
    <>
      <View style={styles.frame} testID="photo.preview">
        <Preview ref={previewRef} onReady={markReady} onError={markUnavailable} />
      </View>
      <View style={styles.controls}>
        {status === 'captureFailed' ? (
          <FieldError message="Couldn't take the photo. Try again." />
        ) : (
          <AppText variant="caption" color="textMuted" isCentered>
            Fit the whole plate in the frame.
          </AppText>
        )}
        <Touchable
          label="Take photo"
          onPress={capturePhoto}
          disabled={isBusy}
          testID="photo.capture"
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            <GradientFill gradient="buttonGradient" />
            <View>
              {isBusy ? (
                <ActivityIndicator color={colors.onButton} aria-hidden />
              ) : (
                <Icon name="camera" size={26} color="onButton" />
              )}
            </View>
          </View>
        </Touchable>
      </View>
    </>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      minHeight: 200,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surfaceRaised,
      overflow: 'hidden',
    },
    controls: { alignItems: 'center', gap: SPACING.md },
    shutterRing: {
      padding: SPACING.xs,
      borderWidth: 3,
      borderColor: colors.accent,
      borderRadius: RADIUS.pill,
    },
    shutter: {
      width: 64,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      overflow: 'hidden',
    },
  });
