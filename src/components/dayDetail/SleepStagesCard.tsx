import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/format/formatter';
import type { SleepPeriod } from '../../domain/sleep/sleepPeriods';
import { getStagePercent, sumStageMinutes } from '../../domain/sleep/sleepStages';
import { SPACING, useColors } from '../../theme';
import { AppText, Card, Divider, Row } from '../ui';
import { Hypnogram } from './Hypnogram';
import { listShownStages, STAGE_STYLES } from './sleepStageStyles';

/** A night's hypnogram, and the time and share of each stage. */
export function SleepStagesCard({ night }: { night: SleepPeriod }): ReactNode {
  const colors = useColors();
  const stageMinutes = sumStageMinutes(night.stages);
  return (
    <Card testID="dayDetail.stages">
      <Hypnogram night={night} />
      <Divider />
      {listShownStages(night.stages).map((stage) => (
        <Row key={stage} accessible isWrapping testID={`dayDetail.stage.${stage}`}>
          <View style={[styles.swatch, { backgroundColor: colors[STAGE_STYLES[stage].color] }]} />
          <AppText style={styles.label}>{STAGE_STYLES[stage].label}</AppText>
          <AppText variant="bodyStrong">{formatDuration(stageMinutes[stage])}</AppText>
          <AppText variant="caption" color="textMuted" style={styles.share}>
            {getStagePercent(stageMinutes, stage)}%
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  label: { flexGrow: 1 },
  share: { minWidth: SPACING.xxl, textAlign: 'right' },
});
