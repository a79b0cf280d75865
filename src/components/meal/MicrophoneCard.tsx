import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { Dictation, DictationStatus } from '../../hooks/meal/useDictation';
import { RADIUS, SPACING, useColors } from '../../theme';
import { AppText, Card, GradientFill, Icon, Touchable } from '../ui';

const BUTTON_SIZE = 96;
const HALO_SIZE = 132;
const PULSE_DURATION_MS = 900;
const PRIVACY_NOTE = 'Your voice is turned into text on this phone.';

function describeStatus(status: DictationStatus, hasText: boolean): [string, string] {
  if (status === 'starting') return ['Getting ready…', PRIVACY_NOTE];
  if (status === 'listening') return ['Listening…', PRIVACY_NOTE];
  if (status === 'noSpeech')
    return ["Didn't catch that", 'Tap the mic and try again, or type below.'];
  if (status === 'failed') return ["Couldn't listen", 'Tap the mic to try again, or type below.'];
  if (hasText) return ['Anything else?', 'Tap the mic to add more, or edit below.'];
  return ['Tap and say what you ate', PRIVACY_NOTE];
}

/** Pulses while it is mounted. Reanimated skips the motion if the system asks for less. */
function ListeningHalo(): ReactNode {
  const backgroundColor = useColors().accent;
  const scale = useSharedValue(0.82);
  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[styles.halo, { backgroundColor }, pulseStyle]} />;
}

export function MicrophoneCard({ dictation }: { dictation: Dictation }): ReactNode {
  const { status, text, startListening, stopListening } = dictation;
  const isListening = status === 'listening';
  const [title, message] = describeStatus(status, text.trim() !== '');
  return (
    <Card isHero style={styles.card}>
      <View style={styles.buttonFrame}>
        {isListening && <ListeningHalo />}
        <Touchable
          label={isListening ? 'Stop listening' : 'Start listening'}
          onPress={isListening ? stopListening : startListening}
          disabled={status === 'starting'}
          testID="voice.microphone"
          style={styles.button}
        >
          <GradientFill gradient="buttonGradient" />
          <View>
            <Icon name={isListening ? 'stop' : 'mic'} size={36} color="onButton" />
          </View>
        </Touchable>
      </View>
      <View style={styles.status}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  buttonFrame: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.pill, opacity: 0.2 },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  status: { gap: SPACING.xs },
});
