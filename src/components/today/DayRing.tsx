import { minutesInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { useFormatter } from '../../context/FormatterContext';
import { DIMENSION_LABELS } from '../../domain/dimensions';
import type { RingMark } from '../../domain/today/ringMarks';
import { FONT_FAMILIES, useColors } from '../../theme';
import { getPointOnCircle } from '../charts/getPointOnCircle';
import { AppText } from '../ui';

export const RING_SIZE = 108;
const CENTER = RING_SIZE / 2;
const TRACK_WIDTH = 9;
const TRACK_RADIUS = CENTER - TRACK_WIDTH / 2 - 1;
const HOUR_LABEL_RADIUS = TRACK_RADIUS - 14;
const HOUR_FONT_SIZE = 9;
const HOUR_LABELS = { h23: ['0', '6', '12', '18'], h12: ['12a', '6a', '12p', '6p'] };

function getTrackPoint(minuteOfDay: number): { x: number; y: number } {
  return getPointOnCircle(CENTER, TRACK_RADIUS, minuteOfDay / minutesInDay);
}

function getArcPath({ startMinute, spanMinutes }: RingMark): string {
  const start = getTrackPoint(startMinute);
  const end = getTrackPoint(startMinute + spanMinutes);
  const largeArcFlag = spanMinutes > minutesInDay / 2 ? 1 : 0;
  return `M${start.x} ${start.y} A${TRACK_RADIUS} ${TRACK_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

function describeMarks(marks: readonly RingMark[]): string {
  const counts = [...new Set(marks.map(({ type }) => type))].map(
    (type) =>
      `${DIMENSION_LABELS[type].plural} ${marks.filter((mark) => mark.type === type).length}`,
  );
  return [`${marks.length} logged`, ...counts].join(', ');
}

/** A 24-hour dial with midnight at the top. */
export function DayRing({ marks }: { marks: readonly RingMark[] }): ReactNode {
  const colors = useColors();
  const hourLabels = HOUR_LABELS[useFormatter().locale.uses24HourClock ? 'h23' : 'h12'];
  return (
    <View
      accessible
      role="img"
      aria-label={describeMarks(marks)}
      testID="today.ring"
      style={styles.ring}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={TRACK_RADIUS}
          stroke={colors.text}
          strokeOpacity={0.1}
          strokeWidth={TRACK_WIDTH}
          fill="none"
        />
        {hourLabels.map((label, index) => {
          const { x, y } = getPointOnCircle(CENTER, HOUR_LABEL_RADIUS, index / hourLabels.length);
          return (
            <SvgText
              key={label}
              x={x}
              y={y + HOUR_FONT_SIZE / 3}
              fontSize={HOUR_FONT_SIZE}
              fontFamily={FONT_FAMILIES.medium}
              textAnchor="middle"
              fill={colors.textMuted}
            >
              {label}
            </SvgText>
          );
        })}
        {marks.map((mark, index) => (
          <Mark key={index} mark={mark} />
        ))}
      </Svg>
      {/* The text must fit inside the dial, and TalkBack reads the label instead. */}
      <AppText variant="value" allowFontScaling={false} style={styles.count}>
        {marks.length}
      </AppText>
      <AppText color="textMuted" allowFontScaling={false} style={styles.countLabel}>
        logged
      </AppText>
    </View>
  );
}

function Mark({ mark }: { mark: RingMark }): ReactNode {
  const colors = useColors();
  if (mark.spanMinutes > 0) {
    return (
      <Path
        d={getArcPath(mark)}
        stroke={colors[mark.type]}
        strokeWidth={TRACK_WIDTH}
        strokeLinecap="round"
        fill="none"
      />
    );
  }
  const { x, y } = getTrackPoint(mark.startMinute);
  // The outline keeps overlapping dots apart.
  return (
    <Circle
      cx={x}
      cy={y}
      r={TRACK_WIDTH / 2 + 0.5}
      fill={colors[mark.type]}
      stroke={colors.heroGradient[0]}
      strokeWidth={1}
    />
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  count: { lineHeight: 26 },
  countLabel: { fontSize: 11, lineHeight: 13 },
});
