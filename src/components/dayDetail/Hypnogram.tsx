import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useFormatter } from '../../context/FormatterContext';
import type { SleepStage } from '../../domain/entries/entryDetails';
import type { SleepPeriod } from '../../domain/sleep/sleepPeriods';
import { SPACING, useColors } from '../../theme';
import { AppText, Row } from '../ui';
import { listShownStages, STAGE_STYLES } from './sleepStageStyles';

const LANE_HEIGHT = 30;
const BAR_HEIGHT = 16;
const MAX_FONT_SCALE = 1.4;

/** The stages of one night over time, one lane per stage. */
export function Hypnogram({ night }: { night: SleepPeriod }): ReactNode {
  const colors = useColors();
  const { formatTime } = useFormatter();
  const lanes = listShownStages(night.stages);
  const nightStartMs = Date.parse(night.start.instant);
  const durationMs = Date.parse(night.end.instant) - nightStartMs;
  const formatShare = (elapsedMs: number): string => `${(100 * elapsedMs) / durationMs}%`;
  const getLaneCenter = (stage: SleepStage): number => (lanes.indexOf(stage) + 0.5) * LANE_HEIGHT;
  const [startText, endText] = [formatTime(night.start), formatTime(night.end)];
  const awakeCount = night.stages.filter(({ stage }) => stage === 'awake').length;

  return (
    <View
      accessible
      role="img"
      aria-label={`Sleep stages from ${startText} to ${endText}. Times awake: ${awakeCount}.`}
      testID="dayDetail.hypnogram"
      style={styles.chart}
    >
      <View>
        {lanes.map((stage) => (
          <View key={stage} style={styles.laneLabel}>
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {STAGE_STYLES[stage].label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={lanes.length * LANE_HEIGHT}>
          {night.stages.map(({ stage, startMs, endMs }, index) => {
            const x = formatShare(startMs - nightStartMs);
            const previous = night.stages[index - 1];
            return (
              <Fragment key={index}>
                {previous?.endMs === startMs && (
                  <Line
                    x1={x}
                    x2={x}
                    y1={getLaneCenter(previous.stage)}
                    y2={getLaneCenter(stage)}
                    stroke={colors.sleep}
                    strokeOpacity={0.3}
                  />
                )}
                <Rect
                  x={x}
                  y={getLaneCenter(stage) - BAR_HEIGHT / 2}
                  width={formatShare(endMs - startMs)}
                  height={BAR_HEIGHT}
                  rx={3}
                  fill={colors[STAGE_STYLES[stage].color]}
                />
              </Fragment>
            );
          })}
        </Svg>
        <Row isSpread>
          {[startText, endText].map((text, index) => (
            <AppText
              key={index}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {text}
            </AppText>
          ))}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.md },
  laneLabel: { height: LANE_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1, gap: SPACING.xs },
});
