import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIMENSION_LABELS, ENTRY_TYPES, type EntryType } from '../../domain/dimensions';
import { useSetting } from '../../hooks/useSettings';
import { RADIUS, SPACING, useIsLargeText } from '../../theme';
import { AppText, DimensionIcon, Touchable } from '../ui';

export function EntryTypeGrid({ onSelect }: { onSelect: (type: EntryType) => void }): ReactNode {
  const isCycleEnabled = useSetting('cycleEnabled');
  const width = useIsLargeText() ? '50%' : '25%';
  return (
    <View style={styles.grid}>
      {ENTRY_TYPES.filter((type) => type !== 'cycle' || isCycleEnabled).map((type) => (
        <Touchable
          key={type}
          label={DIMENSION_LABELS[type].singular}
          onPress={() => onSelect(type)}
          testID={`quickLog.type.${type}`}
          style={[styles.cell, { width }]}
        >
          <DimensionIcon dimension={type} size={58} />
          <AppText variant="captionStrong" isCentered>
            {DIMENSION_LABELS[type].singular}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
  cell: { alignItems: 'center', gap: 6, paddingVertical: 6, borderRadius: RADIUS.button },
});
