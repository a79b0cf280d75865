import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DaySummary } from '../../domain/today/daySummary';
import { useTileChoices } from '../../hooks/useTileChoices';
import { useIsLargeText } from '../../theme';
import { EntryTile } from './EntryTile';
import { VitalsTile } from './VitalsTile';

const TILE_GAP = 10;
const COMPACT_WIDTH = 340;

/** Two columns, or one at a large font scale. An odd last tile and Vitals take a whole row. */
export function TileGrid({ day, width }: { day: DaySummary; width: number }): ReactNode {
  const { shownTiles } = useTileChoices();
  const isLargeText = useIsLargeText();
  const isCompact = !isLargeText && width < COMPACT_WIDTH;
  return (
    <View style={styles.grid}>
      {shownTiles.map((dimension) => (
        <View
          key={dimension}
          testID={`today.cell.${dimension}`}
          style={[styles.cell, (isLargeText || dimension === 'vitals') && styles.fullCell]}
        >
          {dimension === 'vitals' ? (
            <VitalsTile day={day} isCompact={isCompact} />
          ) : (
            <EntryTile type={dimension} day={day} isCompact={isCompact} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  cell: { flexGrow: 1, width: '40%' },
  fullCell: { width: '100%' },
});
