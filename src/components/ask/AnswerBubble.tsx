import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import type { ChatMessage } from '../../domain/ai/chatMessage';
import { RADIUS, SPACING, useColors, useStyles, type Colors } from '../../theme';
import { AppText, Divider, Icon, Row } from '../ui';
import { AnswerText } from './AnswerText';

/** Makes the spaces inside each date non-breaking, so that a line never ends within one. */
function keepDatesWhole(rangeText: string): string {
  return rangeText.replaceAll(' ', '\u00A0').replace('\u00A0to\u00A0', ' to ');
}

/** Memoized, because the screen renders again for each character that is typed. */
export const AnswerBubble = memo(function AnswerBubble({
  answer,
}: {
  answer: ChatMessage;
}): ReactNode {
  const styles = useStyles(createStyles);
  const { formatDateRange } = useFormatter();
  const { rangeStart: startDate, rangeEnd: endDate, hasNotes } = answer;
  return (
    <View style={[styles.bubble, styles.fullWidth]} testID="ask.answer">
      <AnswerText markdown={answer.text} />
      <Divider />
      <Row>
        <Icon name="calendar-outline" size={15} color="textMuted" />
        <AppText variant="caption" color="textMuted" style={styles.source}>
          {startDate && endDate
            ? `Based on your data${hasNotes ? ' and notes' : ''} from ${keepDatesWhole(formatDateRange({ startDate, endDate }))}`
            : 'Your log had no data yet'}
        </AppText>
      </Row>
    </View>
  );
});

export function PendingAnswerBubble(): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Row gap="md" style={styles.bubble} testID="ask.pending">
      <ActivityIndicator color={useColors().accent} aria-hidden />
      <AppText color="textMuted" style={styles.source}>
        Looking through your log…
      </AppText>
    </Row>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bubble: {
      alignSelf: 'flex-start',
      maxWidth: '92%',
      gap: 10,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 14,
      borderRadius: RADIUS.card,
      borderBottomLeftRadius: 6,
      backgroundColor: colors.surface,
    },
    fullWidth: { width: '92%' },
    source: { flexShrink: 1 },
  });
