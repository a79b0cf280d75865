import fc from 'fast-check';
import { createTestServices } from '../../test/helpers/createTestServices';
import { listQueryPlanSteps } from '../../test/helpers/queryPlans';
import {
  buildEntry,
  buildVitalSample,
  storeEntries,
  storeVitalSamples,
} from '../../test/helpers/records';
import { groupRecordsByDate } from '../domain/history/history';
import { HISTORY_PAGE_SIZE, loadHistoryCount, loadHistoryPage } from './loadHistory';

const TIME = '2026-04-08 08:00';

async function createLog(entries, samples = [], cycleEnabled = true) {
  const services = await createTestServices({ settings: { cycleEnabled } });
  await storeEntries(services, entries);
  await storeVitalSamples(services, samples);
  return services;
}

async function listIds(services, filter = {}) {
  const ids = [];
  let cursor = null;
  do {
    const page = await loadHistoryPage(services, filter, cursor);
    ids.push(...page.records.map((record) => record.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

describe('paging', () => {
  test('returns each record once, newest first, also if all have one time', async () => {
    const ids = Array.from({ length: HISTORY_PAGE_SIZE * 3 }, (_, index) => String(1000 + index));
    const isSample = (id) => Number(id) % 3 === 0;
    const services = await createLog(
      ids.filter((id) => !isSample(id)).map((id) => ({ ...buildEntry('mood', TIME), id })),
      ids.filter(isSample).map((id) => buildVitalSample('hydration', TIME, 250, { id })),
    );
    expect(await listIds(services)).toEqual([...ids].reverse());
  });

  test('has no next page after exactly one full page', async () => {
    const entries = Array.from({ length: HISTORY_PAGE_SIZE }, () => buildEntry('mood', TIME));
    expect((await loadHistoryPage(await createLog(entries))).nextCursor).toBeNull();
  });

  test('starts at endDate', async () => {
    const entries = [buildEntry('mood', '2026-04-07 23:59'), buildEntry('mood', TIME)];
    expect(await listIds(await createLog(entries), { endDate: '2026-04-07' })).toEqual([
      entries[0].id,
    ]);
  });

  test.each([{}, { dimension: 'weight' }, { dimension: 'vitals' }, { searchText: 'water' }])(
    'starts a deep page with an index seek, and sorts nothing, for %j',
    async (filter) => {
      const services = await createLog([], [], false);
      const cursor = { localDate: '2019-01-01', startAt: '2019-01-01T08:00:00.000Z', id: 'a' };
      const steps = await listQueryPlanSteps(services, () =>
        loadHistoryPage(services, filter, cursor),
      );
      expect(steps.filter((step) => step.includes('TEMP B-TREE'))).toEqual([]);
      for (const step of steps.filter((text) => /^\w+ (entries|vital_samples)\b/.test(text))) {
        expect(step).toMatch(/^SEARCH .*\(local_date,\w+,id\)<\(\?,\?,\?\)/);
      }
    },
  );

  test('reads the first page in index order', async () => {
    const services = await createLog([]);
    expect(await listQueryPlanSteps(services, () => loadHistoryPage(services))).toEqual([
      'SCAN entries USING INDEX entries_by_date',
      'SCAN vital_samples USING INDEX user_entered_vital_samples',
    ]);
  });
});

test('lists and counts no hidden entry, imported sample or disabled cycle data', async () => {
  const mood = buildEntry('mood', TIME);
  const hiddenSleep = buildEntry('sleep', TIME, { source: 'import', isHidden: true });
  const services = await createLog(
    [mood, hiddenSleep, buildEntry('cycle', TIME)],
    [buildVitalSample('hydration', TIME, 250, { source: 'import' })],
    false,
  );
  expect(await listIds(services)).toEqual([mood.id]);
  expect(await loadHistoryCount(services, {})).toBe(1);
});

test('sorts a night within its day by its end', () => {
  const night = buildEntry('sleep', '2026-04-07 23:00');
  const snack = buildEntry('meal', '2026-04-08 03:00');
  expect(groupRecordsByDate([snack, night])[0].records).toEqual([night, snack]);
});

describe('search', () => {
  const withId = (id, entry) => ({ ...entry, id });
  const buildMeal = (id, fields) => withId(id, buildEntry('meal', TIME, fields));
  let services;

  beforeAll(async () => {
    services = await createLog(
      [
        buildMeal('dessert', { name: 'Crème BRÛLÉE', mealType: 'dinner', triggerTags: ['dairy'] }),
        buildMeal('soup', { name: '', items: [{ name: 'Борщ', portion: '', kcal: null }] }),
        buildMeal('milk', { name: '2% milk', triggerTags: ['dairy', 'gluten'] }),
        buildMeal('greek', { name: 'ΓΎΡΟΣ' }),
        buildMeal('pie', { name: 'Shepherd’s pie' }),
        withId('mood', buildEntry('mood', TIME, { mood: 5, factors: ['deadline'] })),
        withId('run', buildEntry('activity', TIME, { kind: 'trail run' })),
        withId('coffee', buildEntry('substance', TIME)),
        withId('period', buildEntry('cycle', TIME, { symptoms: ['cramps'] })),
        withId('bloated', buildEntry('gut', TIME, { bristol: 2, bloating: 1 })),
        withId('calm', buildEntry('gut', TIME, { bristol: 4, bloating: 0 })),
        { ...buildEntry('weight', TIME), id: 'weight', note: 'New scale_2' },
      ],
      [buildVitalSample('hydration', TIME, 250, { id: 'water' })],
    );
  });

  test.each([
    ['CRÈME brûlée', 'dessert'],
    ['cre\u0300me', 'dessert'],
    ['борщ', 'soup'],
    ['γύρος', 'greek'],
    ["shepherd's", 'pie'],
    ['gluten', 'milk'],
    ['dinner dairy', 'dessert'],
    ['deadline', 'mood'],
    ['great', 'mood'],
    ['trail', 'run'],
    ['caffeine', 'coffee'],
    ['coffee', 'coffee'],
    ['bloating', 'bloated'],
    ['type 4', 'calm'],
    ['cramps', 'period'],
    ['period', 'period'],
    ['new scale', 'weight'],
    ['weight', 'weight'],
    ['water', 'water'],
    ['%', 'milk'],
    ['_', 'weight'],
  ])('for "%s" finds only the %s', async (searchText, id) => {
    expect(await listIds(services, { searchText })).toEqual([id]);
  });

  test.each(['portion', 'kcal', 'name', 'null', '"', ',', '[', ']', '{', '*', '?', "' or 1=1 --"])(
    'for %s finds nothing',
    async (searchText) => expect(await listIds(services, { searchText })).toEqual([]),
  );

  test('combines with the type filter', async () => {
    expect(await listIds(services, { searchText: 'dairy', dimension: 'mood' })).toEqual([]);
  });

  test('finds any tag by its own text', async () => {
    const log = await createLog([]);
    const characters = fc.constantFrom(...'aZß*?[]^-%_\\"\'é語😀');
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: characters, minLength: 1 }), async (tag) => {
        await storeEntries(log, [buildMeal('meal', { triggerTags: [tag] })]);
        expect(await listIds(log, { searchText: tag })).toEqual(['meal']);
      }),
    );
  });

  test('accepts the longest text of the search field in one-letter words', async () => {
    const searchText = [...'abcdefghijklmnopqrstuvwxyzабвгдежзийклмнопрстуфхцч'].join(' ');
    expect(await listIds(services, { searchText })).toEqual([]);
  });
});
