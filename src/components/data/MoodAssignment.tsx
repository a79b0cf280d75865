import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { MOOD_LABELS, MOOD_SCORES } from '../../domain/entries/entryLabels';
import { formatCount } from '../../domain/format/formatCount';
import {
  BUILT_IN_MOOD_SCORES,
  type MoodLabelCount,
  type MoodScores,
} from '../../domain/import/moodLabels';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme';
import { AppText, Button, ListGroup, MoodFace, Row, Section, Touchable } from '../ui';

interface MoodLabelRowProps {
  moodLabel: MoodLabelCount;
  score: number | undefined;
  onAssign: (score: number) => void;
}

function MoodLabelRow({ moodLabel, score, onAssign }: MoodLabelRowProps): ReactNode {
  const formatter = useFormatter();
  const { label, entryCount } = moodLabel;
  return (
    <View style={styles.row}>
      <Row isSpread>
        <View style={styles.label}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {label}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatCount(entryCount, 'entry', formatter)}
          </AppText>
        </View>
        <AppText variant="captionStrong" color={score ? 'mood' : 'textMuted'}>
          {score ? MOOD_LABELS[score] : 'Not rated'}
        </AppText>
      </Row>
      <View role="radiogroup" aria-label={label} style={styles.faces}>
        {MOOD_SCORES.map((option) => (
          <Touchable
            key={option}
            role="radio"
            label={`${label}: ${MOOD_LABELS[option]}`}
            aria-checked={option === score}
            onPress={() => onAssign(option)}
            style={styles.face}
          >
            <MoodFace
              score={option}
              size={option === score ? 44 : 38}
              isSelected={option === score}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface MoodAssignmentProps {
  moodLabels: readonly MoodLabelCount[];
  scores: MoodScores;
  onAssign: (key: string, score: number) => void;
}

/** Asks for the level of each custom Daylio mood. The built-in ones can be changed on request. */
export function MoodAssignment({ moodLabels, scores, onAssign }: MoodAssignmentProps): ReactNode {
  const [areBuiltInLabelsShown, setAreBuiltInLabelsShown] = useState(false);
  const customLabels = moodLabels.filter(({ key }) => !BUILT_IN_MOOD_SCORES.has(key));
  const builtInLabels = moodLabels.filter(({ key }) => BUILT_IN_MOOD_SCORES.has(key));
  const shownLabels = areBuiltInLabelsShown ? [...customLabels, ...builtInLabels] : customLabels;
  if (moodLabels.length === 0) return null;
  return (
    <Section title="Your moods">
      <AppText color="textMuted">
        {customLabels.length > 0
          ? "The file doesn't say how good or bad your own moods are. Pick a face for each."
          : "These are all Daylio's built-in moods, so they are already rated."}
      </AppText>
      {shownLabels.length > 0 && (
        <ListGroup>
          {shownLabels.map((moodLabel) => (
            <MoodLabelRow
              key={moodLabel.key}
              moodLabel={moodLabel}
              score={scores.get(moodLabel.key)}
              onAssign={(score) => onAssign(moodLabel.key, score)}
            />
          ))}
        </ListGroup>
      )}
      {builtInLabels.length > 0 && !areBuiltInLabelsShown && (
        <Button
          variant="text"
          label="Review built-in moods"
          onPress={() => setAreBuiltInLabelsShown(true)}
          testID="import.reviewMoods"
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  label: { flex: 1 },
  faces: { flexDirection: 'row', justifyContent: 'space-between' },
  face: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
