import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** While isEnabled and the screen has focus, the back gesture calls handleBack and does not leave. */
export function useBackGesture(isEnabled: boolean, handleBack: () => void): void {
  const { backGesture } = useServices();
  const isActive = useIsFocused() && isEnabled;
  const handleGesture = useEffectEvent(handleBack);
  useEffect(() => {
    if (isActive) return backGesture.addHandler(() => handleGesture());
  }, [backGesture, isActive]);
}
