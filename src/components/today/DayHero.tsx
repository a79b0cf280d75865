import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { getStartTime } from '../../domain/entries/entry';
import { MOOD_LABELS } from '../../domain/entries/entryLabels';
import { isDayEmpty, type DaySummary } from '../../domain/today/daySummary';
import { findLastAddedMood } from '../../domain/today/quickMood';
import { listRingMarks } from '../../domain/today/ringMarks';
import { useQuickMood } from '../../hooks/useQuickMood';
import { useSetting } from '../../hooks/useSettings';
import { SPACING, useIsLargeText } from '../../theme';
import { AppText, Card, Row } from '../ui';
import { DayRing, RING_SIZE } from './DayRing';
import { MOOD_PICKER_MIN_WIDTH, MoodPicker } from './MoodPicker';

/** The narrowest card in which the faces fit beside the ring. A "412 dp" phone's card is 379.4. */
const SIDE_BY_SIDE_WIDTH = RING_SIZE + MOOD_PICKER_MIN_WIDTH + 30;

interface DayHeroProps {
  day: DaySummary;
  isToday: boolean;
  width: number;
}

export function DayHero({ day, isToday, width }: DayHeroProps): ReactNode {
  const { formatTime } = useFormatter();
  const saveMood = useQuickMood();
  const isMoodShown = !useSetting('hiddenTiles').includes('mood');
  const isSideBySide = !useIsLargeText() && width >= SIDE_BY_SIDE_WIDTH;
  const mood = findLastAddedMood(day.entries);

  const getCaption = (): string => {
    if (isDayEmpty(day)) return 'Nothing logged yet — tap a tile or the mic.';
    if (!isMoodShown) return 'Everything you logged, around the clock.';
    if (!mood) return 'One tap logs your mood.';
    return `${MOOD_LABELS[mood.mood]} at ${formatTime(getStartTime(mood))}`;
  };
  const moodQuestion = isToday ? 'How do you feel?' : 'How did you feel?';
  const moodPicker = isMoodShown && (
    <MoodPicker
      selectedScore={mood?.mood}
      onSelect={(score) => saveMood({ date: day.date, score })}
    />
  );

  return (
    <Card isHero testID="today.hero" style={styles.card}>
      <Row gap="md">
        <DayRing marks={listRingMarks(day)} />
        <View style={styles.column}>
          <View>
            <AppText variant="heading" role="heading">
              {isMoodShown ? moodQuestion : 'Your day'}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {getCaption()}
            </AppText>
          </View>
          {isSideBySide && moodPicker}
        </View>
      </Row>
      {!isSideBySide && moodPicker}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 14 },
  column: { flex: 1, gap: 6 },
});
