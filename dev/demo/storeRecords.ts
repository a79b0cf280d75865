import type { Database, Transaction } from '../../src/db/database';
import { upsertEntries } from '../../src/db/queries/entries';
import { upsertVitalSamples } from '../../src/db/queries/vitalSamples';
import type { LogRecords } from './generateLog';

const DAYS_PER_BATCH = 60;

async function storeBatch(transaction: Transaction, days: LogRecords[]): Promise<void> {
  await upsertEntries(
    transaction,
    days.flatMap((day) => day.entries),
  );
  await upsertVitalSamples(
    transaction,
    days.flatMap((day) => day.vitalSamples),
  );
}

/** Writes generated days in one transaction, holding one batch in memory at a time. */
export function storeRecords(database: Database, days: Iterable<LogRecords>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const batch: LogRecords[] = [];
    for (const day of days) {
      if (batch.push(day) === DAYS_PER_BATCH) await storeBatch(transaction, batch.splice(0));
    }
    await storeBatch(transaction, batch);
  });
}
