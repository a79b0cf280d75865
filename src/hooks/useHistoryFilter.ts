import { useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { LocalDate } from '../domain/dates/localDate';
import type { Dimension } from '../domain/dimensions';
import type { HistoryFilter } from '../domain/history/history';
import { useDebouncedValue } from './useDebouncedValue';
import { useSetting } from './useSettings';
import { useToday } from './useToday';

const SEARCH_DELAY_MS = 250;

interface HistoryFilterControls {
  /** Keeps its identity until one of its values changes. */
  filter: Required<HistoryFilter>;
  /** The text in the search field; null while the field is closed. */
  searchInput: string | null;
  setSearchInput: (text: string | null) => void;
  setDimension: (dimension: Dimension | null) => void;
  pickEndDate: () => Promise<void>;
  clearEndDate: () => void;
  clearFilter: () => void;
}

export function useHistoryFilter(): HistoryFilterControls {
  const { dateTimePicker } = useServices();
  const today = useToday();
  const cycleEnabled = useSetting('cycleEnabled');
  const [chosenDimension, setDimension] = useState<Dimension | null>(null);
  const [endDate, setEndDate] = useState<LocalDate | null>(null);
  const [searchInput, setSearchInput] = useState<string | null>(null);

  const dimension = chosenDimension === 'cycle' && !cycleEnabled ? null : chosenDimension;
  const debouncedText = useDebouncedValue(searchInput?.trim() ?? '', SEARCH_DELAY_MS);
  const searchText = searchInput ? debouncedText : '';

  return {
    filter: useMemo(() => ({ dimension, searchText, endDate }), [dimension, searchText, endDate]),
    searchInput,
    setSearchInput,
    setDimension,
    pickEndDate: async () => {
      const date = await dateTimePicker.pickDate(endDate ?? today, today);
      if (date) setEndDate(date === today ? null : date);
    },
    clearEndDate: () => setEndDate(null),
    clearFilter: () => {
      setDimension(null);
      setEndDate(null);
      setSearchInput(null);
    },
  };
}
