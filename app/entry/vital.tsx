import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormFallback } from '../../src/components/forms/FormFallback';
import { VitalForm } from '../../src/components/forms/VitalForm';
import { formParamsSchema } from '../../src/domain/forms/routeParams';
import { useTypedVitalSample } from '../../src/hooks/useFormData';

function StoredVitalForm({ id }: { id: string }): ReactNode {
  const query = useTypedVitalSample(id);
  return query.data ? (
    <VitalForm sample={query.data} />
  ) : (
    <FormFallback title="Vitals" query={query} />
  );
}

export default function VitalRoute(): ReactNode {
  const { id, date } = formParamsSchema.parse(useLocalSearchParams());
  return id ? <StoredVitalForm id={id} /> : <VitalForm sample={null} localDate={date} />;
}
