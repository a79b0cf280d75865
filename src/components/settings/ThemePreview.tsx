import { useId, type ReactNode } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import type { Settings } from '../../domain/settings';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../theme';

const PREVIEW_TILES = ['sleep', 'mood', 'meal', 'activity'] as const;

function TodaySketch({ colors }: { colors: Colors }): ReactNode {
  return (
    <>
      <Rect width={64} height={92} rx={12} fill={colors.background} />
      <Rect x={7} y={9} width={22} height={5} rx={2.5} fill={colors.text} />
      <Rect x={7} y={19} width={50} height={22} rx={6} fill={colors.heroGradient[0]} />
      <Circle cx={18} cy={30} r={6} fill="none" stroke={colors.accent} strokeWidth={2.5} />
      <Rect x={30} y={28} width={21} height={4} rx={2} fill={colors.textMuted} />
      {PREVIEW_TILES.map((tile, index) => (
        <G key={tile} transform={`translate(${index % 2 ? 33.5 : 7} ${index < 2 ? 44 : 66})`}>
          <Rect width={23.5} height={19} rx={5} fill={colors.surface} />
          <Circle cx={6.5} cy={6.5} r={2.5} fill={colors[tile]} />
          <Rect x={4} y={12} width={13} height={3} rx={1.5} fill={colors.border} />
        </G>
      ))}
      <Rect x={0.5} y={0.5} width={63} height={91} rx={11.5} fill="none" stroke={colors.border} />
    </>
  );
}

/** A miniature of Today in the given appearance; `system` is half light and half dark. */
export function ThemePreview({ appearance }: { appearance: Settings['appearance'] }): ReactNode {
  const clipPathId = useId();
  return (
    <Svg width={64} height={92} aria-hidden>
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d="M64 0 V92 H0 Z" />
        </ClipPath>
      </Defs>
      <TodaySketch colors={appearance === 'dark' ? DARK_COLORS : LIGHT_COLORS} />
      {appearance === 'system' && (
        <G clipPath={`url(#${clipPathId})`}>
          <TodaySketch colors={DARK_COLORS} />
        </G>
      )}
    </Svg>
  );
}
