import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../context/ServicesContext';
import type { CreateFormSchema } from '../domain/forms/entryForm';

export type RecordForm<Values extends FieldValues, Draft> = UseFormReturn<Values, unknown, Draft>;

/** Returns a form that validates against the current time. */
export function useRecordForm<Values extends FieldValues, Draft>(
  createSchema: CreateFormSchema<Values, Draft>,
  createValues: () => Values,
): RecordForm<Values, Draft> {
  const { clock } = useServices();
  const [defaultValues] = useState(createValues);
  const form = useForm<Values, unknown, Draft>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (...args) => zodResolver(createSchema(clock.getNow().instant))(...args),
  });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // The library revalidates only the changed field, but one field can resolve another's error.
  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
