import { rankMetrics } from './rankMetrics';

const DATES = ['2026-04-06', '2026-04-07', '2026-04-08'];
const IDS = ['deepSleepMinutes', 'food.rice', 'factor.work', 'phase.luteal', 'mood'];

function rankForQuestion(question: string) {
  const series = Object.fromEntries(IDS.map((id) => [id, [1, 1, 1]]));
  const recentValues = { dates: DATES, series };
  const log = { recentValues, olderValues: [], candidatePatterns: [], isCycleIncluded: true };
  return rankMetrics({ ...log, question });
}

test('ranks cycle phases and tags above foods and sleep stages', () => {
  expect(rankForQuestion('How am I?')).toEqual([
    'mood',
    'phase.luteal',
    'factor.work',
    'food.rice',
    'deepSleepMinutes',
  ]);
});

test('ranks a metric that the question names first', () => {
  expect(rankForQuestion('How is my deep sleep?')[0]).toBe('deepSleepMinutes');
});
