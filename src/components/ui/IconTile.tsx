import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dimension } from '../../domain/dimensions';
import {
  DIMENSION_ICONS,
  getTint,
  useColors,
  type ForegroundColor,
  type IconName,
} from '../../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ForegroundColor;
  size?: number;
}

/** An icon on a rounded square of its own tint. */
export function IconTile({ icon, color, size = 38 }: IconTileProps): ReactNode {
  const backgroundColor = getTint(useColors(), color);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.5)} />
    </View>
  );
}

export function DimensionIcon(props: { dimension: Dimension; size?: number }): ReactNode {
  const { dimension, size } = props;
  return <IconTile icon={DIMENSION_ICONS[dimension]} color={dimension} size={size} />;
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
