import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

// These constants exist on every supported API level, follow the system's touch feedback
// setting and need no VIBRATE permission.
const HAPTIC_TYPES = {
  selection: AndroidHaptics.Clock_Tick,
  confirmation: AndroidHaptics.Context_Click,
};

export function playHaptic(type: keyof typeof HAPTIC_TYPES): void {
  performAndroidHapticsAsync(HAPTIC_TYPES[type]).catch(() => undefined);
}
