import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { getDefaultTime } from '../../domain/dates/defaultTime';
import type { LocalDate } from '../../domain/dates/localDate';
import type { EntryType } from '../../domain/dimensions';
import { filterEntriesByType } from '../../domain/entries/entry';
import type { CycleEventKind } from '../../domain/entries/entryDetails';
import type { EntryFormContext } from '../../domain/forms/entryForm';
import type { EntryFormData } from '../../hooks/useFormData';
import { MealForm } from '../meal/MealForm';
import { ActivityForm } from './ActivityForm';
import { CycleForm } from './CycleForm';
import { GutForm } from './GutForm';
import { MoodForm } from './MoodForm';
import { SleepForm } from './SleepForm';
import { SubstanceForm } from './SubstanceForm';
import { WeightForm } from './WeightForm';

interface EntryFormProps {
  data: EntryFormData;
  /** The day of a new entry; defaults to today. */
  localDate?: LocalDate;
  cycleEventKind?: CycleEventKind;
}

/** Renders the form of the data's entry type. */
export function EntryForm({ data, localDate, cycleEventKind }: EntryFormProps): ReactNode {
  const { clock } = useServices();
  const formatter = useFormatter();
  const [now] = useState(clock.getNow);

  const createContext = <Type extends EntryType>(type: Type): EntryFormContext<Type> => ({
    entry: filterEntriesByType(data.entry ? [data.entry] : [], type)[0] ?? null,
    recentEntries: filterEntriesByType(data.recentEntries, type),
    defaultTime: getDefaultTime(localDate, now, clock.getOffsetMinutes),
    now: now.instant,
    getOffsetMinutes: clock.getOffsetMinutes,
    formatter,
  });

  switch (data.type) {
    case 'meal':
      return <MealForm context={createContext('meal')} />;
    case 'mood':
      return <MoodForm context={createContext('mood')} />;
    case 'sleep':
      return <SleepForm context={createContext('sleep')} />;
    case 'activity':
      return <ActivityForm context={createContext('activity')} />;
    case 'gut':
      return <GutForm context={createContext('gut')} />;
    case 'substance':
      return <SubstanceForm context={createContext('substance')} />;
    case 'cycle':
      return <CycleForm context={createContext('cycle')} defaultKind={cycleEventKind} />;
    case 'weight':
      return <WeightForm context={createContext('weight')} />;
  }
}
