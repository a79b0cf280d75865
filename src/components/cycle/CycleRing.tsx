import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Cycle } from '../../domain/cycle/cycleHistory';
import { getCycleStatus, type CyclePhase } from '../../domain/cycle/cycleStatus';
import { addDays } from '../../domain/dates/localDate';
import { useColors, type ForegroundColor } from '../../theme';
import { getPointOnCircle } from '../charts/getPointOnCircle';
import { AppText } from '../ui';

const SIZE = 120;
const RING_RADIUS = 52;
const DOT_RADIUS = 3.4;
const CURRENT_DOT_RADIUS = 6.5;
const MAX_FONT_SCALE = 1.3;

const PHASE_COLORS: Record<CyclePhase, ForegroundColor> = {
  menstrual: 'cycle',
  follicular: 'textMuted',
  ovulatory: 'accent',
  luteal: 'textMuted',
};

/** One dot per day of the usual length, colored by phase, with cycleDay enlarged. */
export function CycleRing({ cycle, cycleDay }: { cycle: Cycle; cycleDay: number }): ReactNode {
  const colors = useColors();
  const dayCount = cycle.usualLengthDays;
  return (
    <View accessible role="img" aria-label={`Cycle day ${cycleDay}`} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {Array.from({ length: dayCount }, (_, dayIndex) => {
          const status = getCycleStatus([cycle], addDays(cycle.period.startDate, dayIndex));
          const { x, y } = getPointOnCircle(SIZE / 2, RING_RADIUS, dayIndex / dayCount);
          const isCurrent = dayIndex + 1 === cycleDay;
          const color = PHASE_COLORS[status?.phase ?? 'luteal'];
          return (
            <Circle
              key={dayIndex}
              cx={x}
              cy={y}
              r={isCurrent ? CURRENT_DOT_RADIUS : DOT_RADIUS}
              fill={colors[isCurrent && color === 'textMuted' ? 'text' : color]}
              opacity={dayIndex < cycleDay ? 1 : 0.35}
            />
          );
        })}
      </Svg>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Day
      </AppText>
      <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {cycleDay}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
