import {
  generateCaffeineDay,
  generateValues,
  scanValues,
} from '../../../test/helpers/patternValues';
import { listCandidatePatterns } from './candidatePatterns';
import { reviewPair, reviewTopic } from './reviewLinks';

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
      pendingGroups: [
        { predictors: ['food.oyster'], shortfall: { dayCount: 2, dayDescription: 'with oyster' } },
        { predictors: ['hydration'], shortfall: { dayCount: 11, requiredDayCount: 30 } },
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

  test('counts the days on which an unlinked pair was checked', () => {
    expect(reviewPair('sleepMinutes', 'steps', report)).toMatchObject({ dayCount: 90 });
  });

  test('does not call a metric unlinked if the topic predicts it', () => {
    const values = generateValues(90, (random) => {
      const sleepMinutes = random.sampleNormal(440, 40);
      return { sleepMinutes, mood: random.sampleNormal(sleepMinutes / 120, 0.2) };
    });
    const review = reviewTopic('sleep', { dailyValues: values, patterns: scanValues(values) });
    expect(review).toMatchObject({ patterns: [], unlinkedIds: [] });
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
