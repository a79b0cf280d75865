import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOOD_LABELS, MOOD_SCORES } from '../../domain/entries/entryLabels';
import { MIN_TOUCH_TARGET, RADIUS } from '../../theme';
import { MoodFace, Touchable } from '../ui';

const FACE_SIZE = 42;

export const MOOD_PICKER_MIN_WIDTH = MOOD_SCORES.length * MIN_TOUCH_TARGET;

interface MoodPickerProps {
  selectedScore: number | undefined;
  onSelect: (score: number) => void;
}

export function MoodPicker({ selectedScore, onSelect }: MoodPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Log your mood" style={styles.row}>
      {MOOD_SCORES.map((score) => (
        <Touchable
          key={score}
          role="radio"
          label={`${MOOD_LABELS[score]}, ${score} of ${MOOD_SCORES.length}`}
          aria-checked={score === selectedScore}
          onPress={() => onSelect(score)}
          testID={`today.mood.${score}`}
          style={styles.face}
        >
          <MoodFace score={score} size={FACE_SIZE} isSelected={score === selectedScore} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: (FACE_SIZE - MIN_TOUCH_TARGET) / 2,
  },
  face: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
