import { TEST_LOCALE } from '../../../test/helpers/testLocale';
import { createFormatter } from '../format/formatter';
import { describePattern } from './describePattern';
import { describeOverlaps, explainPattern } from './explainPattern';
import type { Pattern } from './pattern';

const METRIC_UNITS = { weight: 'kg', temperature: '°C', glucose: 'mg/dL', volume: 'ml' } as const;
const FORMATTER = createFormatter(TEST_LOCALE, METRIC_UNITS);

function buildPattern(predictor, outcome, lagDays, threshold, highMean, lowMean): Pattern {
  return {
    predictor,
    outcome,
    lagDays,
    evidenceGrade: 'strong',
    correlation: Math.sign(highMean - lowMean) * 0.6,
    dayCount: 79,
    comparison: {
      threshold,
      high: { outcomeMean: highMean, dayCount: 31 },
      low: { outcomeMean: lowMean, dayCount: 48 },
    },
    days: [],
    companions: [],
    overlappingPairs: [],
  };
}

const CAFFEINE = buildPattern('caffeineMg', 'sleepMinutes', 1, 190, 394.4, 445.6);
const YOGURT = buildPattern('food.yogurt', 'bloating', 1, 0, 1.7, 0.6);

test('states the effect, and both means with their day counts', () => {
  expect(describePattern(CAFFEINE, FORMATTER)).toMatchObject({
    headline: 'You sleep 52 min less after high-caffeine days',
    evidenceLabel: 'Strong evidence',
    high: { label: 'Over 190 mg', dayCountText: '31 days', meanText: '6 h 34 m' },
    low: { label: '190 mg or less', dayCountText: '48 days', meanText: '7 h 26 m' },
  });
});

test('words a preliminary pattern as tentative', () => {
  const { headline } = describePattern({ ...CAFFEINE, evidenceGrade: 'preliminary' }, FORMATTER);
  expect(headline).toBe('You may sleep 52 min less after high-caffeine days');
});

test.each([
  [
    'Bloating is 1.1 points higher the day after dairy',
    'trigger.dairy',
    'bloating',
    1,
    0,
    1.7,
    0.6,
  ],
  [
    'Gut pain is 1 point higher on days with fried food',
    'trigger.fried',
    'gutPain',
    0,
    0,
    1.5,
    0.5,
  ],
  ['Mood is 0.6 points higher after longer nights', 'sleepMinutes', 'mood', 0, 420, 3.8, 3.2],
  ['Mood is 0.5 points lower on days tagged “work”', 'factor.work', 'mood', 0, 0, 3, 3.5],
  ['Energy is 0.8 points lower in your luteal phase', 'phase.luteal', 'energy', 0, 0, 2.6, 3.4],
  ['HRV is 9 ms lower the day after alcohol', 'alcoholDrinks', 'hrv', 1, 0, 45, 54],
  ['Resting heart rate is 0.6 bpm higher after stressful days', 'stress', 'rhr', 1, 3, 59.4, 58.8],
  [
    'You get 12 min less REM sleep after days with alcohol',
    'alcoholDrinks',
    'remSleepMinutes',
    1,
    0,
    80,
    92,
  ],
  [
    'You sleep 30 min less after days with later caffeine',
    'lastCaffeineTime',
    'sleepMinutes',
    1,
    840,
    400,
    430,
  ],
  [
    'You log headache more often the day after alcohol',
    'alcoholDrinks',
    'symptom.headache',
    1,
    0,
    0.5,
    0.1,
  ],
])('%s', (headline, ...pattern) => {
  expect(describePattern(buildPattern(...pattern), FORMATTER).headline).toBe(headline);
});

test("converts the effect to the user's unit", () => {
  const formatter = createFormatter(TEST_LOCALE, { ...METRIC_UNITS, temperature: '°F' });
  const pattern = buildPattern('phase.luteal', 'bodyTemp', 0, 0, 37, 36.5);
  expect(describePattern(pattern, formatter)).toMatchObject({
    headline: 'Temperature is 0.9 °F higher in your luteal phase',
    high: { meanText: '98.6 °F' },
    low: { label: 'Other phases', meanText: '97.7 °F' },
  });
});

test('names foods that are eaten together in one headline', () => {
  const pattern: Pattern = { ...YOGURT, companions: ['food.granola'] };
  expect(describePattern(pattern, FORMATTER).headline).toBe(
    'Bloating is 1.1 points higher the day after yogurt and granola',
  );
  expect(describeOverlaps(pattern)).toContain('cannot tell them apart');
});

test('shortens the headline of a whole recipe', () => {
  const pattern: Pattern = { ...YOGURT, companions: ['food.granola', 'food.honey', 'food.fig'] };
  expect(describePattern(pattern, FORMATTER).headline).toMatch(/yogurt, granola and 2 more$/);
});

test('names a link that the pattern explains', () => {
  const overlappingPairs = [{ predictor: 'food.banana', outcome: 'bloating', lagDays: 1 }] as const;
  expect(describeOverlaps({ ...YOGURT, overlappingPairs: [...overlappingPairs] })).toBe(
    'Banana is also linked, but that fades once yogurt is taken into account.',
  );
});

test.each([
  ['phase.luteal', 'sleepMinutes', 0, /with sleep the night before\. Phases are estimated/],
  ['mealCount', 'bloating', 0, /the same day\. Only bloating that you logged afterward counts/],
  ['alcoholDrinks', 'sleepQuality', 1, /that night\. A day lasts until you go to sleep/],
])('explains how %s was paired with %s', (predictor, outcome, lagDays, expectedText) => {
  const days = [{ date: '2026-04-01', predictorValue: 1, outcomeValue: 1 }];
  const pattern = { ...buildPattern(predictor, outcome, lagDays, 0, 2, 1), days };
  expect(explainPattern(pattern, FORMATTER)[0].text).toMatch(expectedText);
});
