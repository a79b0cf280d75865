import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppStateListener } from '../useAppStateListener';

/** Asks for the camera on mount, and notices a grant made in the settings. Null while asking. */
export function useCameraPermission(): boolean | null {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [camera]);

  useAppStateListener((isForeground) => {
    if (!isForeground || isGranted !== false) return;
    camera.hasPermission().then(setIsGranted, () => undefined);
  });

  return isGranted;
}
