import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryForm } from '../../src/components/forms/EntryForm';
import { FormFallback } from '../../src/components/forms/FormFallback';
import { ImportedEntryView } from '../../src/components/health/ImportedEntryView';
import type { Entry } from '../../src/domain/entries/entry';
import { isUserEntered } from '../../src/domain/recordSource';
import { useCurrentEntry } from '../../src/hooks/useCurrentEntry';
import { useStoredEntryData } from '../../src/hooks/useFormData';

function ImportedEntry({ entry }: { entry: Entry }): ReactNode {
  return <ImportedEntryView entry={useCurrentEntry(entry)} />;
}

export default function EntryRoute(): ReactNode {
  const query = useStoredEntryData(useLocalSearchParams<{ id: string }>().id);
  const { data } = query;
  if (!data?.entry) return <FormFallback query={query} />;
  return isUserEntered(data.entry) ? (
    <EntryForm data={data} />
  ) : (
    <ImportedEntry entry={data.entry} />
  );
}
