import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIMENSIONS } from '../../domain/dimensions';
import { DimensionIcon } from '../ui';

/** The nine dimensions as a square of tiles. */
export function MosaicIllustration({ size }: { size: number }): ReactNode {
  const tileSize = Math.floor(size * 0.307);
  return (
    <View style={[styles.grid, { width: size, height: size }]}>
      {DIMENSIONS.map((dimension) => (
        <DimensionIcon key={dimension} dimension={dimension} size={tileSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'space-between',
  },
});
