import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { getMetric } from '../../domain/metrics/metric';
import { describePattern, type GroupText } from '../../domain/patterns/describePattern';
import type { Pattern } from '../../domain/patterns/pattern';
import { getBarFractions } from '../../domain/patterns/patternPlot';
import { RADIUS, SPACING, useColors, type ForegroundColor } from '../../theme';
import { AppText, Badge, DimensionIcon, Icon, Row } from '../ui';

const ICON_SIZE = 32;

interface GroupBarProps {
  text: GroupText;
  fraction: number;
  color: ForegroundColor;
  isMuted?: boolean;
}

function GroupBar({ text, fraction, color, isMuted }: GroupBarProps): ReactNode {
  const barStyle = { width: `${100 * fraction}%`, backgroundColor: useColors()[color] } as const;
  return (
    <View style={styles.group}>
      <Row isSpread>
        <AppText variant="caption" color="textMuted" style={styles.groupLabel}>
          {`${text.label} · ${text.dayCountText}`}
        </AppText>
        <AppText variant="bodyStrong">{text.meanText}</AppText>
      </Row>
      <View style={[styles.bar, barStyle, isMuted && styles.mutedBar]} />
    </View>
  );
}

/** A pattern's two metrics, grade, headline and group means. It goes inside a card. */
export function PatternSummary({ pattern }: { pattern: Pattern }): ReactNode {
  const text = describePattern(pattern, useFormatter());
  const fractions = getBarFractions(pattern);
  const color = getMetric(pattern.outcome).dimension;
  return (
    <>
      <Row isSpread isWrapping>
        <Row>
          <DimensionIcon dimension={getMetric(pattern.predictor).dimension} size={ICON_SIZE} />
          <Icon name="arrow-forward" size={16} color="textMuted" />
          <DimensionIcon dimension={color} size={ICON_SIZE} />
        </Row>
        <Badge
          label={text.evidenceLabel}
          color={pattern.evidenceGrade === 'strong' ? 'activity' : 'mood'}
        />
      </Row>
      <AppText variant="heading">{text.headline}</AppText>
      <View style={styles.groups}>
        <GroupBar text={text.high} fraction={fractions.high} color={color} />
        <GroupBar text={text.low} fraction={fractions.low} color={color} isMuted />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.sm },
  group: { gap: SPACING.xs },
  groupLabel: { flex: 1 },
  bar: { height: 8, minWidth: 8, borderRadius: RADIUS.pill },
  mutedBar: { opacity: 0.4 },
});
