import { generateLog } from '../../../dev/demo/generateLog';
import { storeRecords } from '../../../dev/demo/storeRecords';
import { createTestServices, type TestServices } from '../../../test/helpers/createTestServices';
import { TEST_TIME_ZONES } from '../../../test/helpers/FakeClock';
import { listFullScans } from '../../../test/helpers/queryPlans';
import {
  buildEntry,
  buildVitalSample,
  storeEntries,
  storeVitalSamples,
} from '../../../test/helpers/records';
import { TEST_FORMATTER } from '../../../test/helpers/testLocale';
import { upsertChatMessages } from '../../db/queries/chatMessages';
import { findFirstRecordDate } from '../../db/queries/firstRecordDate';
import { MAX_AI_TEXT_LENGTH } from '../../domain/ai/aiRequest';
import { getResultJsonSchema } from '../../domain/ai/aiResults';
import { countTableDates } from '../../domain/ai/metricTables';
import { buildPromptMessages } from '../../domain/ai/prompts';
import { loadFullLog } from './loadAiLog';
import { loadChatRequest } from './loadChatRequest';

const TODAY = '2026-04-08';

async function loadInput(services: TestServices, question: string, options = {}) {
  const { hasNotes = false, isCycleIncluded = true, units = TEST_FORMATTER.units } = options;
  const log = await loadFullLog(services, { today: TODAY, units, isCycleIncluded });
  return (await loadChatRequest(services, log, { question, hasNotes })).request.input;
}

function storeMessages({ database }: TestServices, texts: string[]) {
  const messages = texts.map((text, index) => ({
    id: `message-${index}`,
    role: index % 2 === 0 ? 'user' : 'assistant',
    text,
    status: 'sent',
    hasCycleData: false,
    hasNotes: false,
    createdAt: new Date(index * 1000).toISOString(),
    updatedAt: new Date(index * 1000).toISOString(),
  }));
  return database.runTransaction((transaction) => upsertChatMessages(transaction, messages));
}

async function createMoodLog(moodsByTime: Record<string, number>, timeZone?: string) {
  const services = await createTestServices({ timeZone });
  const entries = Object.entries(moodsByTime).map(([time, mood]) =>
    buildEntry('mood', time, { mood }, services.clock),
  );
  await storeEntries(services, entries);
  return services;
}

describe('a log over several years', () => {
  const MOODS = {
    '2019-03-02 09:00': 2,
    '2019-03-20 09:00': 5,
    '2026-01-08 09:00': 1,
    '2026-01-09 09:00': 4,
    '2026-04-08 09:00': 3,
  };

  test('has daily rows for 90 days and monthly means before them', async () => {
    expect(await loadInput(await createMoodLog(MOODS), 'How am I?')).toMatchObject({
      range: { startDate: '2019-03-02', endDate: TODAY },
      dailyTables: [{ columns: ['mood'], rows: ['2026-01-09 Fri,4', '2026-04-08 Wed,3'] }],
      monthlyTables: [{ columns: ['mood'], rows: ['2019-03,3.5', '2026-01,1'] }],
      namedMonthTables: [],
    });
  });

  test('adds the older days of each named month', async () => {
    const input = await loadInput(await createMoodLog(MOODS), 'March 2019 or this January?');
    expect(input.namedMonthTables[0].rows).toEqual([
      '2019-03-02 Sat,2',
      '2019-03-20 Wed,5',
      '2026-01-08 Thu,1',
    ]);
  });
});

test.each(TEST_TIME_ZONES)(
  'puts entries at 23:30 and 00:30 on their own days in %s',
  async (timeZone) => {
    const moods = {
      '2025-05-31 23:30': 2,
      '2025-06-01 00:30': 4,
      '2026-04-06 23:30': 1,
      '2026-04-07 00:30': 5,
    };
    expect(await loadInput(await createMoodLog(moods, timeZone), 'How am I?')).toMatchObject({
      monthlyTables: [{ rows: ['2025-05,2', '2025-06,4'] }],
      dailyTables: [{ rows: ['2026-04-06 Mon,1', '2026-04-07 Tue,5'] }],
    });
  },
);

test('starts at the first vital sample if that precedes every entry', async () => {
  const services = await createMoodLog({ '2026-04-08 09:00': 3 });
  await storeVitalSamples(services, [buildVitalSample('hrv', '2021-07-04 06:00', 50)]);
  expect((await loadInput(services, 'How am I?')).range.startDate).toBe('2021-07-04');
});

test('lets a write run while it reads the older months', async () => {
  const services = await createMoodLog({ '2024-01-01 09:00': 3 });
  const { runTransaction } = services.database;
  const events: string[] = [];
  jest.spyOn(services.database, 'runTransaction').mockImplementation((runTask) => {
    void runTransaction(async () => events.push('write'));
    return runTransaction(runTask).finally(() => events.push('read'));
  });

  await loadFullLog(services, { today: TODAY, units: TEST_FORMATTER.units, isCycleIncluded: true });

  expect(events.join()).not.toContain('read,read');
  expect(events.filter((event) => event === 'read').length).toBeGreaterThan(8);
});

test('finds the first date without a table scan', async () => {
  const services = await createTestServices();
  expect(
    await listFullScans(services, () => services.database.runTransaction(findFirstRecordDate)),
  ).toEqual([]);
});

test("sends quantities in the user's units", async () => {
  const services = await createTestServices();
  await storeEntries(services, [buildEntry('weight', '2026-04-08 07:00', { valueKg: 70 })]);
  const units = { ...TEST_FORMATTER.units, weight: 'lb' };
  expect(await loadInput(services, 'My weight?', { units })).toMatchObject({
    metrics: [{ id: 'weightKg', unit: 'lb' }],
    dailyTables: [{ rows: ['2026-04-08 Wed,154.3'] }],
  });
});

test.each([
  ['How is my gut?', false],
  ['Do radishes bloat me?', true],
])('includes a rare food only if the question names it: "%s"', async (question, isExpected) => {
  const services = await createTestServices();
  await storeEntries(services, [buildEntry('meal', '2020-04-08 12:00', { name: 'Radish' })]);
  const { metrics } = await loadInput(services, question);
  expect(metrics.some(({ id }) => id === 'food.radish')).toBe(isExpected);
});

test('leaves out cycle data that was read while tracking was briefly on', async () => {
  const services = await createTestServices({ settings: { cycleEnabled: true } });
  await storeEntries(services, [buildEntry('cycle', '2026-04-01 08:00', { symptoms: ['cramps'] })]);
  const input = await loadInput(services, 'How am I?', { isCycleIncluded: false });
  expect([input.metrics, input.dailyTables]).toEqual([[], []]);
});

test('resends the last 10 messages', async () => {
  const services = await createTestServices();
  const texts = Array.from({ length: 14 }, (_, index) => `Message ${index}`);
  await storeMessages(services, texts);
  const { earlierMessages } = await loadInput(services, 'And now?');
  expect(earlierMessages.map(({ text }) => text)).toEqual(texts.slice(4));
});

test('stays under 60 kB with ten years, 600 foods, named months, notes and long messages', async () => {
  const services = await createTestServices({ settings: { cycleEnabled: true } });
  const clock = { getNow: services.clock.getNow, getOffsetMinutes: () => 60 };
  const longText = '"睡眠" was poor. '.repeat(700);
  const days = [...generateLog({ seed: 3, clock, dayCount: 3650, glucoseDayCount: 0 })];
  days.forEach(({ entries }, dayIndex) => {
    const meal = entries.find((entry) => entry.type === 'meal');
    if (!meal) return;
    meal.items = [{ name: `Regional dish number ${dayIndex % 600}`, portion: '', kcal: null }];
    if (dayIndex % 10 === 0) meal.note = longText;
  });
  // A month has one row however many days it has, so most older days can be left out.
  const isSentDaily = (date: string) =>
    date >= '2026' || /^(2018-03|2020-06|2022-05|2024-10)/.test(date);
  const storedDays = days.filter(
    ({ entries }, dayIndex) => dayIndex % 7 === 0 || isSentDaily(entries[0].localDate),
  );
  await storeRecords(services.database, storedDays);
  await storeMessages(services, Array(10).fill(longText));
  const question = 'Do my notes explain March 2018, June 2020, May 2022 and October 2024? ';

  const input = await loadInput(services, question.padEnd(MAX_AI_TEXT_LENGTH, '眠'), {
    hasNotes: true,
  });

  const messages = buildPromptMessages({ call: 'sendChatMessage', input });
  const body = JSON.stringify({ messages, schema: getResultJsonSchema('sendChatMessage') });
  expect(Buffer.byteLength(body)).toBeLessThan(60_000);
  expect(countTableDates(input.monthlyTables)).toBeGreaterThanOrEqual(117);
  expect([
    countTableDates(input.dailyTables),
    countTableDates(input.namedMonthTables),
    input.earlierMessages.length,
  ]).toEqual([90, 123, 10]);
  expect(input.metrics.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['sleepMinutes', 'mood', 'caffeineMg']),
  );
});
