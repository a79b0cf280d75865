import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { DARK_COLORS, useColors } from '../../theme';

/** The mouth of each mood score, in a 40 × 40 view box. */
const MOUTH_PATHS: Record<number, string> = {
  1: 'M12.5 29.5 Q20 20 27.5 29.5',
  2: 'M13 28 Q20 23.5 27 28',
  3: 'M13 26.5 H27',
  4: 'M13 25 Q20 31 27 25',
  5: 'M12 23.5 Q20 35.5 28 23.5',
};

/** The light theme's mood color is dark enough for text but too muddy for a face. */
const FACE_COLOR = DARK_COLORS.mood;

interface MoodFaceProps {
  score: number;
  size: number;
  isSelected?: boolean;
}

export function MoodFace({ score, size, isSelected = false }: MoodFaceProps): ReactNode {
  const colors = useColors();
  const featureColor = isSelected ? colors.onButton : colors.mood;
  const unselectedOpacity = colors.scheme === 'dark' ? 0.18 : 0.38;
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40" aria-hidden>
      <Circle
        cx={20}
        cy={20}
        r={20}
        fill={FACE_COLOR}
        opacity={isSelected ? 1 : unselectedOpacity}
      />
      <Circle cx={14} cy={15.5} r={2.1} fill={featureColor} />
      <Circle cx={26} cy={15.5} r={2.1} fill={featureColor} />
      <Path
        d={MOUTH_PATHS[score]}
        stroke={featureColor}
        strokeWidth={2.4}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}
