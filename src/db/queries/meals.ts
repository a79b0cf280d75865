import { isNotNull } from 'drizzle-orm';
import type { Transaction } from '../database';
import { meals } from '../schema/entries';

export async function listPhotoFileNames(transaction: Transaction): Promise<string[]> {
  const rows = await transaction
    .selectDistinct({ fileName: meals.photoFileName })
    .from(meals)
    .where(isNotNull(meals.photoFileName));
  return rows.flatMap((row) => row.fileName ?? []);
}
