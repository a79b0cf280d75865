import { minutesInDay } from 'date-fns/constants';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { CurvePoint } from '../../domain/vitals/dayVitals';
import { useColors } from '../../theme';

export interface PlotFrame {
  width: number;
  height: number;
  minValue: number;
  maxValue: number;
}

export function getPointPosition(point: CurvePoint, frame: PlotFrame): { x: number; y: number } {
  const { width, height, minValue, maxValue } = frame;
  return {
    x: (point.minuteOfDay / minutesInDay) * width,
    y: ((maxValue - point.value) / (maxValue - minValue)) * height,
  };
}

function buildPaths(segment: CurvePoint[], frame: PlotFrame): { line: string; area: string } {
  const positions = segment.map((point) => getPointPosition(point, frame));
  // The final short step gives a segment of one point a visible round cap.
  const line = `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}h0.01`;
  return { line, area: `${line}V${frame.height}H${positions[0]?.x.toFixed(1)}Z` };
}

/** Memoized, so that scrubbing does not rebuild the paths. */
export const GlucoseCurve = memo(function GlucoseCurve({
  segments,
  ...frame
}: PlotFrame & { segments: CurvePoint[][] }): ReactNode {
  const color = useColors().vitals;
  const paths = segments.map((segment) => buildPaths(segment, frame));
  return (
    <Svg aria-hidden width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="glucoseArea" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.34} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={paths.map(({ area }) => area).join('')} fill="url(#glucoseArea)" />
      <Path
        d={paths.map(({ line }) => line).join('')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        testID="vitals.glucose.line"
      />
    </Svg>
  );
});
