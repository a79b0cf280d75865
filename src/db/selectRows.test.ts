import { asc } from 'drizzle-orm';
import { createTestServices } from '../../test/helpers/createTestServices';
import { buildEntry, storeEntries } from '../../test/helpers/records';
import { meals } from './schema/entries';
import { selectRows } from './selectRows';

test.each([
  ['no order', []],
  ['an order', [asc(meals.name)]],
])('returns the rows that Drizzle returns, with %s', async (_name, orderBy) => {
  const services = await createTestServices();
  await storeEntries(services, [
    buildEntry('meal', '2026-04-08 09:00', { triggerTags: ['dairy'] }),
  ]);

  const [rows, expectedRows] = await services.database.runTransaction(async (transaction) => [
    await selectRows(transaction, meals, { where: undefined, orderBy }),
    await transaction.select().from(meals),
  ]);

  expect(rows).toEqual(expectedRows);
});
