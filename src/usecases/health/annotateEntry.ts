import { findEntry, upsertEntries } from '../../db/queries/entries';
import { getAnnotation, type Annotation } from '../../domain/health/importedCopy';
import type { UndoWrite } from '../saveEntry';
import type { Services } from '../services';

export interface AnnotateEntryInput extends Partial<Annotation> {
  id: string;
}

/** Hides, shows or rates an imported entry. It reads the entry first, since a sync may change it. */
export async function annotateEntry(
  services: Pick<Services, 'database' | 'clock'>,
  { id, ...changes }: AnnotateEntryInput,
): Promise<UndoWrite> {
  const updatedAt = services.clock.getNow().instant;
  const previousAnnotation = await services.database.runTransaction(async (transaction) => {
    const entry = await findEntry(transaction, id);
    if (entry) await upsertEntries(transaction, [{ ...entry, ...changes, updatedAt }]);
    return entry && getAnnotation(entry);
  });
  return async () => void (await annotateEntry(services, { id, ...previousAnnotation }));
}
