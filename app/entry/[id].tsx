import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryForm } from '../../src/components/forms/EntryForm';
import { FormFallback } from '../../src/components/forms/FormFallback';
import { useStoredEntryData } from '../../src/hooks/useFormData';

export default function EntryRoute(): ReactNode {
  const query = useStoredEntryData(useLocalSearchParams<{ id: string }>().id);
  if (!query.data || query.data.entry?.source === 'import') return <FormFallback query={query} />;
  return <EntryForm data={query.data} />;
}
