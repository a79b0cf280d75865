import fc from 'fast-check';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { listFullScans } from '../../../test/helpers/queryPlans';
import { buildEntry, listStoredEntries, storeEntries } from '../../../test/helpers/records';
import { ENTRY_TYPES } from '../../domain/dimensions';
import { deleteEntries, findEntry } from './entries';

test.each(ENTRY_TYPES)('a stored %s entry reads back equal', async (type) => {
  const services = await createTestServices();
  const entry = buildEntry(type, '2026-04-08 09:00');

  await storeEntries(services, [entry]);

  expect(await listStoredEntries(services)).toEqual([entry]);
});

test('any text reads back as the same text', async () => {
  const services = await createTestServices();
  const anyText = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom("'); drop table entries; --", '007', 'null', '{"a":1}', '\\"'),
  );
  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      const fields = { name: text, note: text, triggerTags: [text] };
      const meal = buildEntry('meal', '2026-04-08 09:00', fields);
      await storeEntries(services, [meal]);
      const stored = await services.database.runTransaction((transaction) =>
        findEntry(transaction, meal.id),
      );
      expect(stored).toEqual(meal);
    }),
  );
});

test('storing an existing id replaces the entry', async () => {
  const services = await createTestServices();
  const entry = buildEntry('weight', '2026-04-08 09:00');
  await storeEntries(services, [entry]);

  await storeEntries(services, [{ ...entry, valueKg: 70 }]);

  expect(await listStoredEntries(services)).toEqual([{ ...entry, valueKg: 70 }]);
});

test('deleting an entry deletes its details', async () => {
  const services = await createTestServices();
  const entry = buildEntry('meal', '2026-04-08 09:00');
  await storeEntries(services, [entry]);

  await services.database.runTransaction((transaction) => deleteEntries(transaction, [entry.id]));

  expect(services.sqlConnection.exec('select * from meals')).toEqual([]);
});

test('a hidden entry is not listed', async () => {
  const services = await createTestServices();

  await storeEntries(services, [buildEntry('sleep', '2026-04-07 23:00', { isHidden: true })]);

  expect(await listStoredEntries(services)).toEqual([]);
});

test('listing a date range scans no table', async () => {
  const services = await createTestServices();
  await storeEntries(
    services,
    ENTRY_TYPES.map((type) => buildEntry(type, '2026-04-08 09:00')),
  );

  expect(await listFullScans(services, () => listStoredEntries(services))).toEqual([]);
});
