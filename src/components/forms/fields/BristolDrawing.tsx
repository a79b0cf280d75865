import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useColors, type ForegroundColor } from '../../../theme';

/** The shapes of each Bristol type, in a 36 × 28 view box. */
const SHAPES: Record<number, ReactNode> = {
  1: (
    <>
      <Circle cx={9} cy={9} r={3.6} />
      <Circle cx={25} cy={8} r={3.2} />
      <Circle cx={16} cy={20} r={3.8} />
      <Circle cx={28} cy={20} r={2.8} />
    </>
  ),
  2: (
    <>
      <Circle cx={7} cy={15} r={4.6} />
      <Circle cx={13} cy={12} r={5} />
      <Circle cx={17} cy={17} r={4.6} />
      <Circle cx={23} cy={12} r={5} />
      <Circle cx={29} cy={15} r={4.6} />
    </>
  ),
  3: (
    <Path d="M8 8.5h3l1.6 6 1.2-6h9l1.2 5.5 1.6-5.5H28a5.5 5.5 0 0 1 0 11h-8.4L18.2 14l-1.4 5.5H8a5.5 5.5 0 0 1 0-11z" />
  ),
  4: <Path d="M5.5 18C10 8 15 11 18 14.5S26 20 30.5 10" fill="none" strokeWidth={7} />,
  5: (
    <>
      <Ellipse cx={10} cy={9} rx={7} ry={4.6} />
      <Ellipse cx={27} cy={12} rx={6} ry={4} />
      <Ellipse cx={16} cy={21} rx={6.6} ry={4} />
    </>
  ),
  6: (
    <Path d="M4 17l3-3-1-4 5 1 3-5 4 4 5-3 1 5 6 1-1 3 3 3-6 1-2 3-5-2-5 2-3-3z" strokeWidth={2} />
  ),
  7: (
    <Path
      d="M4 10q4.7-5 9.3 0t9.4 0t9.3 0M4 19q4.7-5 9.3 0t9.4 0t9.3 0"
      fill="none"
      strokeWidth={2.6}
    />
  ),
};

export function BristolDrawing(props: { type: number; color: ForegroundColor }): ReactNode {
  const color = useColors()[props.color];
  return (
    <Svg width={36} height={28} viewBox="0 0 36 28" aria-hidden>
      <G fill={color} stroke={color} strokeWidth={0} strokeLinecap="round" strokeLinejoin="round">
        {SHAPES[props.type]}
      </G>
    </Svg>
  );
}
