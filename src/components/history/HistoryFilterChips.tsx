import type { ReactNode } from 'react';
import { DIMENSION_LABELS, ENTRY_TYPES, type Dimension } from '../../domain/dimensions';
import { useSetting } from '../../hooks/useSettings';
import { Chip, ChipRow } from '../ui';

const FILTER_DIMENSIONS: readonly Dimension[] = [...ENTRY_TYPES, 'vitals'];

interface HistoryFilterChipsProps {
  dimension: Dimension | null;
  onChange: (dimension: Dimension | null) => void;
}

export function HistoryFilterChips({ dimension, onChange }: HistoryFilterChipsProps): ReactNode {
  const cycleEnabled = useSetting('cycleEnabled');
  const options = FILTER_DIMENSIONS.filter((option) => cycleEnabled || option !== 'cycle');
  return (
    <ChipRow isScrollable>
      {[null, ...options].map((option) => (
        <Chip
          key={option ?? 'all'}
          role="radio"
          label={option ? DIMENSION_LABELS[option].plural : 'All'}
          color={option ?? 'accent'}
          isSelected={option === dimension}
          onPress={() => onChange(option)}
          testID={`history.filter.${option ?? 'all'}`}
        />
      ))}
    </ChipRow>
  );
}
