import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOOD_LABELS } from '../../../domain/entries/entryLabels';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../../theme';
import { AppText, Card, FieldError, MoodFace, Touchable } from '../../ui';
import type { FieldProps } from '../FormField';
import { listScaleOptions } from './ChoiceTiles';

const MOOD_OPTIONS = listScaleOptions(MOOD_LABELS);
const MAX_FACE_SIZE = 68;
const UNSELECTED_FACE_SCALE = 0.82;

export function MoodField({ value, onChange, error }: FieldProps<number | null>): ReactNode {
  const [width, setWidth] = useState(Infinity);
  const faceSize = Math.min(MAX_FACE_SIZE, Math.floor(width / MOOD_OPTIONS.length));
  return (
    <Card style={styles.card}>
      <AppText variant={value === null ? 'value' : 'title'} isCentered style={styles.title}>
        {value === null ? 'How do you feel?' : MOOD_LABELS[value]}
      </AppText>
      <View
        role="radiogroup"
        aria-label="Mood"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.faces}
      >
        {MOOD_OPTIONS.map(({ value: score, label }) => (
          <Touchable
            key={score}
            role="radio"
            label={label}
            aria-checked={score === value}
            onPress={() => onChange(score)}
            testID={`mood.score.${score}`}
            style={[styles.face, { height: faceSize }]}
          >
            <MoodFace
              score={score}
              size={score === value ? faceSize : faceSize * UNSELECTED_FACE_SCALE}
              isSelected={score === value}
            />
          </Touchable>
        ))}
      </View>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 20 },
  title: { lineHeight: TYPOGRAPHY.title.lineHeight },
  faces: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
