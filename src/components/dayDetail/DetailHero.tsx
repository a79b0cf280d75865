import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { listDayStats, listDayTags, type DetailType } from '../../domain/today/dayDetail';
import type { DaySummary } from '../../domain/today/daySummary';
import { describeTile } from '../../domain/today/describeTile';
import { DIMENSION_ICONS, useIsLargeText } from '../../theme';
import { MetricValueText } from '../charts/MetricValueText';
import { StatGrid } from '../today/StatGrid';
import { AppText, Badge, Card, DimensionIcon, Divider, EmptyState, Row } from '../ui';

/** The tile's headline with the figures and tags behind it. */
export function DetailHero({ type, day }: { type: DetailType; day: DaySummary }): ReactNode {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const text = describeTile(type, day, formatter);
  if (!text) {
    return (
      <Card>
        <EmptyState
          icon={DIMENSION_ICONS[type]}
          color={type}
          title="No entries on this day"
          message="Add one below, or choose another day."
          testID="dayDetail.empty"
        />
      </Card>
    );
  }

  const stats = listDayStats(type, text.metricId, day, formatter);
  const tags = listDayTags(type, day);
  return (
    <Card isHero testID="dayDetail.hero">
      <Row gap="lg">
        {!isLargeText && <DimensionIcon dimension={type} size={56} />}
        <View accessible style={styles.headline}>
          <MetricValueText text={text} variant="title" />
          <AppText color="textMuted" numberOfLines={3}>
            {text.detail}
          </AppText>
        </View>
      </Row>
      {tags.length > 0 && (
        <Row isWrapping>
          {tags.map((tag) => (
            <Badge key={tag} label={tag} color={type} />
          ))}
        </Row>
      )}
      {stats.length > 0 && (
        <>
          <Divider />
          <StatGrid stats={stats} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { flex: 1 } });
