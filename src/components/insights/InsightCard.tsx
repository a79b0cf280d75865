import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import type { Insight, InsightRating } from '../../domain/ai/insight';
import { getMetric, isMetricId } from '../../domain/metrics/metric';
import { NOT_MEDICAL_NOTE } from '../../domain/notices';
import { EVIDENCE_LABELS } from '../../domain/patterns/describePattern';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme';
import { AppText, Badge, Card, Icon, IconButton, Row } from '../ui';

interface InsightCardProps {
  insight: Insight;
  onRate: (rating: InsightRating) => void;
  onDelete: () => void;
}

export function InsightCard({ insight, onRate, onDelete }: InsightCardProps): ReactNode {
  const { formatDate, formatDateRange } = useFormatter();
  const { title, body, rating, evidenceGrade, evidenceDayCount, createdDate } = insight;
  const isFromThisYear = createdDate.slice(0, 4) === useToday().slice(0, 4);
  const isConfirmed = evidenceGrade !== 'unconfirmed';
  const rangeText = formatDateRange({ startDate: insight.rangeStart, endDate: insight.rangeEnd });

  return (
    <Card isHero={isConfirmed} style={styles.card} testID="insights.card">
      <Row>
        <Icon name="sparkles" size={16} color="accent" />
        <AppText variant="sectionLabel" color="accent" style={styles.fill}>
          AI insight · {formatDate(createdDate, isFromThisYear ? 'long' : 'shortWithYear')}
        </AppText>
        <View style={styles.edgeButtons}>
          <IconButton
            icon="trash-outline"
            label="Delete this insight"
            color="textMuted"
            fill="none"
            onPress={onDelete}
            testID="insights.card.delete"
          />
        </View>
      </Row>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted">{body}</AppText>
      <Row isWrapping style={styles.spaced}>
        {insight.metrics
          .filter(isMetricId)
          .map(getMetric)
          .map(({ id, label, dimension }) => (
            <Badge key={id} label={label} color={dimension} />
          ))}
      </Row>
      <Row>
        <View style={styles.fill}>
          <AppText variant="captionStrong" color={isConfirmed ? 'text' : 'mood'}>
            {isConfirmed
              ? `${EVIDENCE_LABELS[evidenceGrade]} · ${evidenceDayCount} days`
              : 'Unconfirmed: this may be chance'}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {rangeText}
          </AppText>
        </View>
        <View style={styles.edgeButtons}>
          <IconButton
            icon={rating === 1 ? 'thumbs-up' : 'thumbs-up-outline'}
            label="Helpful"
            color={rating === 1 ? 'accent' : 'textMuted'}
            fill="none"
            isChecked={rating === 1}
            onPress={() => onRate(rating === 1 ? 0 : 1)}
            testID="insights.card.rateUp"
          />
          <IconButton
            icon={rating === -1 ? 'thumbs-down' : 'thumbs-down-outline'}
            label="Not helpful"
            color={rating === -1 ? 'accent' : 'textMuted'}
            fill="none"
            isChecked={rating === -1}
            onPress={() => onRate(rating === -1 ? 0 : -1)}
            testID="insights.card.rateDown"
          />
        </View>
      </Row>
      {rating === -1 && (
        <AppText variant="captionStrong" color="accent" aria-live="polite">
          {"This topic won't come up again."}
        </AppText>
      )}
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {NOT_MEDICAL_NOTE}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  fill: { flex: 1 },
  note: { marginTop: SPACING.xs, fontSize: 11, lineHeight: 15 },
  spaced: { marginVertical: SPACING.xs },
  // Aligns the icons with the card's content, and keeps their touch targets from adding height.
  edgeButtons: { flexDirection: 'row', marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
