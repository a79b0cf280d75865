import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Entry, EntryDraft } from '../../domain/entries/entry';
import type { CommonFormValues } from '../../domain/forms/entryForm';
import { useDeleteEntry, useSaveEntry } from '../../hooks/useSaveEntry';
import { TextField } from '../ui';
import { FormScreen, type FormScreenProps } from './FormScreen';

function NoteField(): ReactNode {
  const { field } = useController<CommonFormValues, 'note'>({ name: 'note' });
  return (
    <TextField
      label="Note"
      placeholder="Add a note"
      multiline
      value={field.value}
      onChangeText={field.onChange}
      testID="form.note"
    />
  );
}

interface EntryFormScreenProps<Values extends CommonFormValues, Draft> extends Omit<
  FormScreenProps<Values, Draft>,
  'onSave' | 'onDelete'
> {
  /** The entry being edited, or null for a new one. */
  entry: Entry | null;
}

/** A form that saves an entry. It adds the note below the fields of the entry's type. */
export function EntryFormScreen<Values extends CommonFormValues, Draft extends EntryDraft>({
  entry,
  children,
  ...props
}: EntryFormScreenProps<Values, Draft>): ReactNode {
  const saveEntry = useSaveEntry();
  const deleteEntry = useDeleteEntry();
  return (
    <FormScreen
      {...props}
      onSave={(draft, options) => saveEntry({ ...draft, id: entry?.id }, options)}
      onDelete={entry ? (options) => deleteEntry(entry, options) : undefined}
    >
      {children}
      <NoteField />
    </FormScreen>
  );
}
