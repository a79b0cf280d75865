import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { getTint, useColors } from '../../theme';

const SLEEP_CURVE =
  'M24 112 C42 112 44 84 64 84 S88 150 112 150 S138 76 164 76 S192 140 212 140 S228 112 236 108';
const CAFFEINE_CURVE =
  'M24 136 C42 136 44 156 64 156 S88 88 112 88 S138 160 164 160 S192 100 212 100 S228 124 236 128';
const SPEECH_BUBBLE =
  'M168 168 H272 a28 28 0 0 1 28 28 V248 a28 28 0 0 1 -28 28 H204 L176 298 V276 H168 ' +
  'a28 28 0 0 1 -28 -28 V196 a28 28 0 0 1 28 -28 Z';
const STETHOSCOPE = 'M193 195 h-5 v17 a18 18 0 0 0 36 0 v-17 h-5 M206 230 v4 a19 19 0 0 0 38 0 v-6';

/** A chart of two linked curves, and a speech bubble with a stethoscope. */
export function PatternIllustration({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 300 300">
      <Rect y={8} width={260} height={200} rx={30} fill={colors.surface} />
      <Rect x={24} y={32} width={52} height={18} rx={9} fill={getTint(colors, 'sleep')} />
      <Circle cx={34} cy={41} r={4} fill={colors.sleep} />
      <Rect x={84} y={32} width={68} height={18} rx={9} fill={getTint(colors, 'meal')} />
      <Circle cx={94} cy={41} r={4} fill={colors.meal} />
      {[76, 112, 148, 184].map((y) => (
        <Line key={y} x1={24} x2={236} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Rect x={97} y={68} width={30} height={104} rx={15} fill={getTint(colors, 'accent')} />
      <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Path d={CAFFEINE_CURVE} stroke={colors.meal} strokeDasharray="1 9" />
        <Path d={SLEEP_CURVE} stroke={colors.sleep} />
        <Circle cx={112} cy={88} r={6} fill={colors.surface} stroke={colors.meal} />
        <Circle cx={112} cy={150} r={6} fill={colors.surface} stroke={colors.sleep} />
      </G>
      <Path d={SPEECH_BUBBLE} stroke={colors.background} strokeWidth={16} strokeLinejoin="round" />
      <Path d={SPEECH_BUBBLE} fill={getTint(colors, 'accent')} />
      <G fill="none" stroke={colors.accent} strokeWidth={5} strokeLinecap="round">
        <Path d={STETHOSCOPE} strokeLinejoin="round" />
        <Circle cx={244} cy={219} r={8} />
      </G>
    </Svg>
  );
}
