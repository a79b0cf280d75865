import type { ComponentType, Ref } from 'react';

export interface CameraPreviewHandle {
  /**
   * Resolves with a base64 JPEG of at most 1024 px on the long edge, without EXIF data. No copy
   * of it remains in storage.
   */
  capturePhoto: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  /** `capturePhoto` may be called from now on. */
  onReady: () => void;
  /** The camera is missing or in use. */
  onError: () => void;
}

export interface Camera {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's dialog, unless the user has already decided for good. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent with the back camera's picture. */
  Preview: ComponentType<CameraPreviewProps>;
}
