import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraPreviewProps } from './camera';

const MAX_EDGE_PX = 1024;
const JPEG_QUALITY = 0.8;

/** Deletes a file that the camera or the image library wrote to the cache. */
type DeleteCapture = (uri: string) => void;

async function capturePhoto(view: CameraView, deleteCapture: DeleteCapture): Promise<string> {
  const { uri, width, height } = await view.takePictureAsync({ quality: JPEG_QUALITY });
  const edgePx = Math.min(MAX_EDGE_PX, Math.max(width, height));
  const context = ImageManipulator.manipulate(uri);
  try {
    // The image is encoded again from its pixels, which drops EXIF data such as the location.
    const size = width >= height ? { width: edgePx } : { height: edgePx };
    const image = await context.resize(size).renderAsync();
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
      .finally(() => image.release());
    deleteCapture(result.uri);
    if (!result.base64) throw new Error('saveAsync returned no base64 data');
    return result.base64;
  } finally {
    context.release();
    deleteCapture(uri);
  }
}

export function createExpoCamera(deleteCapture: DeleteCapture): Camera {
  function Preview({ ref, onReady, onError }: CameraPreviewProps): ReactNode {
    const viewRef = useRef<CameraView>(null);
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => {
        if (!viewRef.current) throw new Error('the camera preview is not mounted');
        return capturePhoto(viewRef.current, deleteCapture);
      },
    }));
    return (
      <CameraView
        ref={viewRef}
        facing="back"
        onCameraReady={onReady}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    Preview,
  };
}
