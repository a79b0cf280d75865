import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ForegroundColor } from '../../../theme';

const DROP_PATH = 'M12 2.5C15 7 19 10.5 19 15a7 7 0 0 1-14 0C5 10.5 9 7 12 2.5z';

/** The filled part of the drop for each flow above 0, in a 24 × 24 view box. */
const LEVEL_PATHS: Record<number, string> = {
  1: 'M12 13.5a2 2 0 1 0 0 4a2 2 0 0 0 0-4z',
  2: 'M5.3 17h13.4a7 7 0 0 1-13.4 0z',
  3: 'M5.6 12h12.8L19 15a7 7 0 0 1-14 0z',
  4: DROP_PATH,
};

export function FlowDrawing(props: { flow: number; color: ForegroundColor }): ReactNode {
  const color = useColors()[props.color];
  const levelPath = LEVEL_PATHS[props.flow];
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24" aria-hidden>
      {levelPath && <Path d={levelPath} fill={color} />}
      <Path d={DROP_PATH} fill="none" stroke={color} strokeWidth={1.6} strokeLinejoin="round" />
    </Svg>
  );
}
