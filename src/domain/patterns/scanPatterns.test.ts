import type { Random } from '../../../dev/demo/random';
import {
  generateCaffeineDay,
  generateValues,
  scanValues,
  type Day,
} from '../../../test/helpers/patternValues';
import { getRangeEndingOn, listDates } from '../dates/localDate';
import { listWeekendFlags } from './adjustSeries';
import { scanPatterns } from './scanPatterns';

const listPairNames = (dailyValues) =>
  scanValues(dailyValues).map((pair) => `${pair.predictor} > ${pair.outcome} +${pair.lagDays}`);
const sampleFlag = (random: Random, probability: number) =>
  Number(random.sampleBoolean(probability));

describe('grades', () => {
  test("links caffeine to the following night's sleep", () => {
    expect(scanValues(generateValues(90, generateCaffeineDay))).toMatchObject([
      {
        predictor: 'caffeineMg',
        outcome: 'sleepMinutes',
        lagDays: 1,
        evidenceGrade: 'strong',
        dayCount: 89,
      },
    ]);
  });

  test('grades an expected link as preliminary if a short log cannot confirm it', () => {
    const dailyValues = generateValues(14, (_random, _previousDay, index) => ({
      caffeineMg: 50 + 25 * index,
      sleepMinutes: 500 - 10 * index,
    }));
    expect(scanValues(dailyValues)).toMatchObject([{ evidenceGrade: 'preliminary' }]);
  });

  test('gives no preliminary grade against the expected direction', () => {
    const dailyValues = generateValues(14, (_random, _previousDay, index) => ({
      caffeineMg: 50 + 25 * index,
      sleepMinutes: 400 + 10 * index,
    }));
    expect(scanValues(dailyValues)).toEqual([]);
  });

  test('needs 10 paired days', () => {
    expect(scanValues(generateValues(10, generateCaffeineDay))).toEqual([]);
  });

  test.each([
    [20, 0],
    [21, 1],
  ])('finds an unexpected link on %d days %d times', (dayCount, patternCount) => {
    const dailyValues = generateValues(dayCount, (random) => {
      const hydration = random.sampleNormal(2000, 400);
      return { hydration, energy: random.sampleNormal(hydration / 600, 0.1) };
    });
    expect(scanValues(dailyValues)).toHaveLength(patternCount);
  });

  test('makes no pattern of two coinciding days', () => {
    const dailyValues = generateValues(90, (_random, _previousDay, index) => ({
      'trigger.spicy': Number(index === 20 || index === 60),
      gutPain: index === 20 || index === 60 ? 3 : 0,
    }));
    expect(scanValues(dailyValues)).toEqual([]);
  });

  test('finds nothing in an empty or a constant log', () => {
    expect(scanValues({ dates: [], series: {} })).toEqual([]);
    expect(scanValues(generateValues(60, () => ({ mood: 3, weightKg: 64.2 })))).toEqual([]);
  });

  test('finds nothing in two series that only follow the weekend', () => {
    const weekendFlags = listWeekendFlags(listDates(getRangeEndingOn('2026-04-07', 90)));
    const dailyValues = generateValues(90, (_random, _previousDay, index) => ({
      steps: weekendFlags[index] ? 12_000 : 6000,
      mood: weekendFlags[index] ? 5 : 3,
    }));
    expect(scanValues(dailyValues)).toEqual([]);
  });
});

describe('pairs', () => {
  const generateTwins = (firstId: string, secondId: string) =>
    generateValues(90, (random) => {
      const value = sampleFlag(random, 0.4);
      return { [firstId]: value, [secondId]: value };
    });

  test.each([
    ['mood', 'energy'],
    ['stress', 'mood'],
    ['sleepMinutes', 'deepSleepMinutes'],
    ['steps', 'activityMinutes'],
    ['hrv', 'rhr'],
    ['food.milk', 'trigger.dairy'],
    ['mealCount', 'food.apple'],
    ['caffeineMg', 'lastCaffeineTime'],
    ['factor.exercise', 'activityMinutes'],
    ['phase.menstrual', 'symptom.cramps'],
    ['symptom.bloating', 'bloating'],
    ['food.pizza', 'sleepMinutes'],
  ])('does not link %s with %s on the same day', (firstId, secondId) => {
    expect(listPairNames(generateTwins(firstId, secondId))).toEqual([]);
  });

  test.each([
    ['sleepMinutes', 'alcoholDrinks'],
    ['factor.work', 'mood'],
    ['substance.melatonin', 'energy'],
    ['deepSleepMinutes', 'energy'],
    ['gutPain', 'mood'],
  ])('puts %s before %s on the same day', (predictor, outcome) => {
    expect(listPairNames(generateTwins(outcome, predictor))).toEqual([
      `${predictor} > ${outcome} +0`,
    ]);
  });
});

describe('cycle phases', () => {
  const generateCycleDay = (random: Random, _previousDay: Day, index: number) => {
    const isLuteal = index % 28 >= 16;
    return {
      'phase.follicular': Number(!isLuteal),
      'phase.luteal': Number(isLuteal),
      energy: random.sampleNormal(isLuteal ? 2.2 : 3.6, 0.6),
    };
  };

  test('gives one pattern for phases that mirror each other', () => {
    expect(listPairNames(generateValues(120, generateCycleDay))).toEqual([
      expect.stringMatching(/^phase\.\w+ > energy \+0$/),
    ]);
  });

  test('needs 60 days', () => {
    expect(scanValues(generateValues(59, generateCycleDay))).toEqual([]);
  });
});

describe('overlapping links', () => {
  const sampleBloating = (random: Random, effect: number | null) =>
    random.sampleNormal(0.5 + 1.5 * (effect ?? 0), 0.4);

  test('reports foods that are nearly always eaten together as one pattern', () => {
    const dailyValues = generateValues(120, (random, previousDay, index) => {
      const yogurt = sampleFlag(random, 0.3);
      return {
        'food.yogurt': yogurt,
        'food.granola': index % 20 === 0 ? 1 - yogurt : yogurt,
        bloating: sampleBloating(random, previousDay['food.yogurt']),
      };
    });
    expect(scanValues(dailyValues)).toMatchObject([
      { predictor: 'food.yogurt', companions: ['food.granola'], overlappingPairs: [] },
    ]);
  });

  test('files a food under the tag that explains it', () => {
    const dailyValues = generateValues(120, (random, previousDay) => {
      const dairy = sampleFlag(random, 0.4);
      return {
        'trigger.dairy': dairy,
        'food.pizza': dairy * sampleFlag(random, 0.5),
        bloating: sampleBloating(random, previousDay['trigger.dairy']),
      };
    });
    expect(scanValues(dailyValues)).toMatchObject([
      { predictor: 'trigger.dairy', overlappingPairs: [{ predictor: 'food.pizza' }] },
    ]);
  });

  test('keeps two independent triggers apart', () => {
    const dailyValues = generateValues(120, (random, previousDay) => ({
      'food.onion': sampleFlag(random, 0.25),
      'food.bean': sampleFlag(random, 0.25),
      bloating: sampleBloating(random, previousDay['food.onion'] || previousDay['food.bean']),
    }));
    expect(listPairNames(dailyValues).sort()).toEqual([
      'food.bean > bloating +1',
      'food.onion > bloating +1',
    ]);
  });

  test('does not repeat a link with sleep for each stage', () => {
    const dailyValues = generateValues(90, (random, previousDay) => {
      const day = generateCaffeineDay(random, previousDay);
      const lightSleepMinutes = random.sampleNormal(day.sleepMinutes / 2, 12);
      return { ...day, asleepMinutes: day.sleepMinutes, lightSleepMinutes };
    });
    expect(listPairNames(dailyValues)).toEqual(['caffeineMg > sleepMinutes +1']);
  });
});

test('yields after each series, each predictor and each link', () => {
  const scan = scanPatterns({ dailyValues: generateValues(90, generateCaffeineDay), entries: [] });
  expect([...scan]).toHaveLength(2 + 2 + 1);
});
