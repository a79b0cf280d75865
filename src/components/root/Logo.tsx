import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { LOGO_GRADIENT_AXIS, LOGO_GRADIENTS, LOGO_SIZE, LOGO_TILES } from '../../domain/logo';
import { useColors } from '../../theme';

export function Logo({ size }: { size: number }): ReactNode {
  const gradientId = useId();
  const [startColor, endColor] = LOGO_GRADIENTS[useColors().scheme];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        <Defs>
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" {...LOGO_GRADIENT_AXIS}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        {LOGO_TILES.map((tile, index) => (
          <Rect key={index} {...tile} fill={`url(#${gradientId})`} />
        ))}
      </Svg>
    </View>
  );
}
