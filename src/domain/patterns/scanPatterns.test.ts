import { ACCURACY_CASES, runAccuracyCase } from '../../../bench/patterns/accuracyCases';
import { createRandom, type Random } from '../../../dev/demo/random';
import { getRangeEndingOn, listDates } from '../dates/localDate';
import { listWeekendFlags } from './adjustSeries';
import { listCandidatePatterns } from './candidatePatterns';
import { reviewPair, reviewTopic } from './reviewLinks';
import { findPatterns, scanPatterns } from './scanPatterns';

type Day = Record<string, number | null>;

/** Builds daily values from a function that returns each day's values. */
function generateValues(
  dayCount: number,
  generateDay: (random: Random, previousDay: Day, index: number) => Day,
) {
  const random = createRandom(1);
  const dates = listDates(getRangeEndingOn('2026-04-07', dayCount));
  const days: Day[] = [];
  dates.forEach((_, index) => days.push(generateDay(random, days.at(-1) ?? {}, index)));
  const ids = Object.keys(days[0]);
  return { dates, series: Object.fromEntries(ids.map((id) => [id, days.map((day) => day[id])])) };
}

const scanValues = (dailyValues) => findPatterns({ dailyValues, entries: [] });
const listPairNames = (dailyValues) =>
  scanValues(dailyValues).map((pair) => `${pair.predictor} > ${pair.outcome} +${pair.lagDays}`);
const sampleFlag = (random: Random, probability: number) =>
  Number(random.sampleBoolean(probability));

function generateCaffeineDay(random: Random, previousDay: Day) {
  return {
    caffeineMg: random.pickItem([95, 190, 285, 380]),
    sleepMinutes: random.sampleNormal(520 - 0.4 * (previousDay.caffeineMg ?? 190), 20),
  };
}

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

describe('reviews', () => {
  const dailyValues = generateValues(90, (random, previousDay, index) => ({
    ...generateCaffeineDay(random, previousDay),
    steps: random.sampleNormal(8000, 2000),
    'food.oyster': Number(index === 5 || index === 40),
    hydration: index < 78 ? null : random.sampleNormal(2000, 300),
    sleepQuality: random.pickItem([2, 3, 4]),
  }));
  const report = { dailyValues, patterns: scanValues(dailyValues) };

  test('sorts predictors into linked, not linked and pending', () => {
    expect(reviewTopic('sleep', report)).toMatchObject({
      patterns: [{ predictor: 'caffeineMg' }],
      unlinkedIds: ['steps'],
      pending: [
        { predictor: 'food.oyster', shortfall: { dayCount: 2, dayDescription: 'with oyster' } },
        { predictor: 'hydration', shortfall: { dayCount: 11, requiredDayCount: 30 } },
      ],
    });
  });

  test.each([
    ['caffeineMg', 'linked'],
    ['steps', 'unlinked'],
    ['hydration', 'pending'],
    ['sleepQuality', 'untested'],
  ] as const)('says of sleep and %s: %s', (id, status) => {
    expect(reviewPair('sleepMinutes', id, report).status).toBe(status);
  });
});

describe('candidates for the AI', () => {
  test('lists the shown patterns, then trending pairs as weak', () => {
    const dailyValues = generateValues(90, (random, previousDay, index) => ({
      ...generateCaffeineDay(random, previousDay),
      weightKg: random.sampleNormal(70 + index / 10, 0.5),
      hrv: random.sampleNormal(40 + index / 3, 2),
    }));
    const [shown, ...others] = listCandidatePatterns(dailyValues, scanValues(dailyValues));
    expect(shown).toEqual({
      predictor: 'caffeineMg',
      outcome: 'sleepMinutes',
      lagDays: 1,
      evidenceGrade: 'strong',
      correlation: expect.any(Number),
      dayCount: 89,
    });
    expect(others).toContainEqual(
      expect.objectContaining({ predictor: 'hrv', outcome: 'weightKg', evidenceGrade: 'weak' }),
    );
    expect(others.filter(({ correlation }) => Math.abs(correlation) < 0.4)).toEqual([]);
  });

  test('ignores a correlation from before the last 90 days', () => {
    const dailyValues = generateValues(180, (_random, _previousDay, index) => ({
      weightKg: index < 90 ? 70 + index : null,
      hrv: 40 + index,
    }));
    expect(listCandidatePatterns(dailyValues, [])).toEqual([]);
  });
});

test('yields after each series, each predictor and each link', () => {
  const scan = scanPatterns({ dailyValues: generateValues(90, generateCaffeineDay), entries: [] });
  expect([...scan]).toHaveLength(2 + 2 + 1);
});

// The benchmark has the precision to check the targets. This sample only catches a gross regression.
describe('accuracy', () => {
  const quickCases = ACCURACY_CASES.filter(({ name }) => /90 days|shared/.test(name));
  test.each(quickCases)('$name', (accuracyCase) => {
    const score = runAccuracyCase(accuracyCase, 1, 30);
    expect(score).toBeGreaterThanOrEqual(0.75 * (accuracyCase.min ?? 0));
    expect(score).toBeLessThanOrEqual(2 * (accuracyCase.max ?? 1));
  });
});
