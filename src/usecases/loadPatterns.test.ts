import { createRandom, type Random } from '../../dev/demo/random';
import { createTestServices } from '../../test/helpers/createTestServices';
import { listFullScans } from '../../test/helpers/queryPlans';
import { buildEntry, storeEntries } from '../../test/helpers/records';
import { getRangeEndingOn, listDates } from '../domain/dates/localDate';
import type { Entry } from '../domain/entries/entry';
import { loadPatterns } from './loadPatterns';
import { runInTimeSlices } from './runInTimeSlices';

const TODAY = '2026-04-08';

async function createLog(
  generateDay: (date: string, random: Random, index: number) => Entry[],
  cycleEnabled = false,
) {
  const services = await createTestServices({ settings: { cycleEnabled } });
  const random = createRandom(1);
  const dates = listDates(getRangeEndingOn('2026-04-07', 90));
  await storeEntries(
    services,
    dates.flatMap((date, index) => generateDay(date, random, index)),
  );
  return services;
}

/** Bloating is logged at gutTimes, and is severe exactly on the days with onion at lunch. */
function createOnionLog(...gutTimes: [time: string, isAffected: boolean][]) {
  return createLog((date, random) => {
    const hasOnion = random.sampleBoolean(0.3);
    const name = hasOnion ? random.pickItem(['Onions', 'onion ']) : 'Rice';
    const gutEntries = gutTimes.map(([time, isAffected]) =>
      buildEntry('gut', `${date} ${time}`, {
        bloating: random.pickItem(hasOnion && isAffected ? [2, 3] : [0, 0, 1]),
      }),
    );
    const items = [name, 'Rice'].map((itemName) => ({ name: itemName, portion: '', kcal: null }));
    return [buildEntry('meal', `${date} 13:00`, { items }), ...gutEntries];
  });
}

describe('order within a day', () => {
  test('links a symptom to the meal before it', async () => {
    const services = await createOnionLog(['08:00', false], ['16:00', true]);
    expect((await loadPatterns(services, TODAY)).patterns).toMatchObject([
      { predictor: 'food.onion', outcome: 'bloating', lagDays: 0, dayCount: 90 },
    ]);
  });

  test('does not link a symptom to the meal after it', async () => {
    const services = await createOnionLog(['08:00', true]);
    expect((await loadPatterns(services, TODAY)).patterns).toEqual([]);
  });

  test('does not link a symptom that was gone after the meal', async () => {
    const services = await createOnionLog(['08:00', true], ['16:00', false]);
    expect((await loadPatterns(services, TODAY)).patterns).toEqual([]);
  });

  test('does not blame dinner if evenings are logged only when they are bad', async () => {
    const services = await createLog((date, random) => [
      buildEntry('gut', `${date} 08:00`, { bloating: 0 }),
      buildEntry('meal', `${date} 19:00`, { name: random.pickItem(['Pasta', 'Soup']) }),
      ...(random.sampleBoolean(0.3) ? [buildEntry('gut', `${date} 21:00`, { bloating: 3 })] : []),
    ]);
    expect((await loadPatterns(services, TODAY)).patterns).toEqual([]);
  });
});

test('finds a cycle pattern only with cycle tracking on', async () => {
  const services = await createLog((date, random, index) => {
    const energy = random.pickItem(index % 28 < 5 ? [1, 2] : [3, 4, 5]);
    const mood = buildEntry('mood', `${date} 12:00`, { energy });
    return index % 28 === 0 ? [mood, buildEntry('cycle', `${date} 08:00`)] : [mood];
  }, true);
  expect((await loadPatterns(services, TODAY)).patterns).toMatchObject([
    { predictor: 'phase.menstrual', outcome: 'energy' },
  ]);

  await services.settingsStore.update({ cycleEnabled: false });
  expect((await loadPatterns(services, TODAY)).patterns).toEqual([]);
});

describe('previous report', () => {
  test('is reused after an entry for today', async () => {
    const services = await createOnionLog(['16:00', true]);
    const previousReport = await loadPatterns(services, TODAY);
    await storeEntries(services, [buildEntry('meal', `${TODAY} 08:00`)]);
    expect(await loadPatterns(services, TODAY, { previousReport })).toBe(previousReport);
  });

  test('is replaced after an entry for an earlier day', async () => {
    const services = await createOnionLog(['16:00', true]);
    const previousReport = await loadPatterns(services, TODAY);
    await storeEntries(services, [buildEntry('gut', '2026-04-01 20:00')]);
    expect(await loadPatterns(services, TODAY, { previousReport })).not.toBe(previousReport);
  });
});

test('reads the log without scanning a table', async () => {
  const services = await createOnionLog(['16:00', true]);
  expect(await listFullScans(services, () => loadPatterns(services, TODAY))).toEqual([]);
});

describe('time slices', () => {
  let nowMs = 0;
  beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => nowMs));
  afterEach(() => jest.restoreAllMocks());

  function* generateSteps(events: string[], stepMs: number) {
    for (const name of ['first', 'second']) {
      nowMs += stepMs;
      events.push(name);
      yield;
    }
  }

  test('lets a waiting timer run between slow steps', async () => {
    const events: string[] = [];
    setTimeout(() => events.push('timer'), 0);
    await runInTimeSlices(generateSteps(events, 40));
    expect(events).toEqual(['first', 'timer', 'second']);
  });

  test('does not pause between quick steps', async () => {
    const events: string[] = [];
    const timer = setTimeout(() => events.push('timer'), 0);
    await runInTimeSlices(generateSteps(events, 1));
    clearTimeout(timer);
    expect(events).toEqual(['first', 'second']);
  });

  test('stops at the first pause after an abort', async () => {
    const events: string[] = [];
    const controller = new AbortController();
    const result = runInTimeSlices(generateSteps(events, 40), controller.signal);
    controller.abort();
    await expect(result).rejects.toThrow('aborted');
    expect(events).toEqual(['first']);
  });
});
