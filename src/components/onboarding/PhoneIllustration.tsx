import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { DIMENSIONS } from '../../domain/dimensions';
import { getTint, useColors } from '../../theme';

const TILE_SIZE = 32;
const TILE_PITCH = 39;
const SHIELD = 'M212 170 L256 186 V218 C256 246 238 264 212 274 C186 264 168 246 168 218 V186 Z';

/** A phone that holds the nine tiles, inside a closed ring and behind a shield. */
export function PhoneIllustration({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const ringColor = getTint(colors, 'accent');
  return (
    <Svg width={size} height={size} viewBox="0 0 300 300">
      <Circle cx={150} cy={150} r={146} fill="none" stroke={ringColor} strokeWidth={4} />
      <Circle cx={150} cy={150} r={130} fill={ringColor} />
      <Rect
        x={78}
        y={36}
        width={144}
        height={228}
        rx={28}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={4}
      />
      <Rect x={132} y={50} width={36} height={7} rx={3.5} fill={colors.border} />
      {DIMENSIONS.map((dimension, index) => (
        <Rect
          key={dimension}
          x={95 + (index % 3) * TILE_PITCH}
          y={74 + Math.floor(index / 3) * TILE_PITCH}
          width={TILE_SIZE}
          height={TILE_SIZE}
          rx={10}
          fill={colors[dimension]}
        />
      ))}
      <Rect x={95} y={202} width={58} height={8} rx={4} fill={colors.border} />
      <Rect x={95} y={218} width={40} height={8} rx={4} fill={colors.border} />
      <Path d={SHIELD} stroke={colors.background} strokeWidth={22} strokeLinejoin="round" />
      <Path
        d={SHIELD}
        fill={colors.accent}
        stroke={colors.accent}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Path
        d="M193 221 L207 235 L232 207"
        fill="none"
        stroke={colors.background}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
