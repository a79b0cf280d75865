import { createElement, useEffect, useImperativeHandle, type ReactNode } from 'react';
import { createStore, type Store } from '../../src/domain/createStore';
import type { Camera, CameraPreviewProps } from '../../src/services/camera/camera';

/** `real` uses the camera of the machine or phone; `sample` captures `SAMPLE_JPEG_BASE64`. */
export const FAKE_CAMERA_MODES = ['real', 'sample', 'denied', 'broken', 'captureFails'] as const;
type FakeCameraMode = (typeof FAKE_CAMERA_MODES)[number];

/** An orange image of 8 × 6 px. */
export const SAMPLE_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCw' +
  'kJDRENDg8QEBEQCgwSExIQEw8QEBD/2wBDAQMDAwQDBAgEBAgQCwkLEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQ' +
  'EBAQEBAQEBAQEBAQEBAQEBAQEBAQEBD/wAARCAAGAAgDAREAAhEBAxEB/8QAFAABAAAAAAAAAAAAAAAAAAAACP/EAB' +
  'QQAQAAAAAAAAAAAAAAAAAAAAD/xAAVAQEBAAAAAAAAAAAAAAAAAAAHCP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAM' +
  'AwEAAhEDEQA/AEQAlIP/2Q==';

export interface FakeCamera extends Camera {
  mode: Store<FakeCameraMode>;
}

export function createFakeCamera(realCamera?: Camera): FakeCamera {
  const mode = createStore<FakeCameraMode>(realCamera ? 'real' : 'sample');

  function SamplePreview({ ref, onReady, onError }: CameraPreviewProps): ReactNode {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => {
        if (mode.getValue() === 'captureFails') throw new Error('image capture failed');
        return SAMPLE_JPEG_BASE64;
      },
    }));
    useEffect(() => (mode.getValue() === 'broken' ? onError() : onReady()), [onError, onReady]);
    return null;
  }

  const isGranted = async (): Promise<boolean> => mode.getValue() !== 'denied';
  const sampleCamera = {
    hasPermission: isGranted,
    requestPermission: isGranted,
    Preview: SamplePreview,
  };
  const getCamera = (): Camera => (mode.getValue() === 'real' && realCamera) || sampleCamera;

  return {
    mode,
    hasPermission: () => getCamera().hasPermission(),
    requestPermission: () => getCamera().requestPermission(),
    Preview: (props) => createElement(getCamera().Preview, props),
  };
}
