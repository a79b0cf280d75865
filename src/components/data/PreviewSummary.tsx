import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import type { DateRange } from '../../domain/dates/localDate';
import { SPACING } from '../../theme';
import { AppText, Card, Row } from '../ui';

interface PreviewSummaryProps {
  icon: ReactNode;
  title: string;
  fileName: string;
  range: DateRange | null;
  /** Counts by label. A zero is left out. */
  counts: Record<string, number>;
}

/** Says what a picked file is and what it holds. */
export function PreviewSummary(props: PreviewSummaryProps): ReactNode {
  const { icon, title, fileName, range, counts } = props;
  const { formatDate, formatNumber } = useFormatter();
  const shownCounts = Object.entries(counts).filter(([, count]) => count > 0);
  const dates = range && [...new Set([range.startDate, range.endDate])];
  return (
    <Card isHero testID="import.summary">
      <Row gap="md">
        {icon}
        <View style={styles.title}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {fileName}
          </AppText>
        </View>
      </Row>
      {shownCounts.length > 0 && (
        <View style={styles.counts}>
          {shownCounts.map(([label, count]) => (
            <View key={label} accessible>
              <AppText variant="value">{formatNumber(count)}</AppText>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {dates && (
        <AppText variant="bodyStrong">
          {dates.map((date) => formatDate(date, 'shortWithYear')).join(' to ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: SPACING.md },
});
