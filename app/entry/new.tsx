import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryForm } from '../../src/components/forms/EntryForm';
import { FormFallback } from '../../src/components/forms/FormFallback';
import { DIMENSION_LABELS } from '../../src/domain/dimensions';
import { formParamsSchema } from '../../src/domain/forms/routeParams';
import { useNewEntryData } from '../../src/hooks/useFormData';

export default function NewEntryRoute(): ReactNode {
  const { type, date, kind } = formParamsSchema.parse(useLocalSearchParams());
  const query = useNewEntryData(type);
  if (!query.data)
    return <FormFallback title={type && DIMENSION_LABELS[type].singular} query={query} />;
  return <EntryForm data={query.data} localDate={date} cycleEventKind={kind} />;
}
