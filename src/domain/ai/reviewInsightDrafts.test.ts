import { reviewInsightDrafts, type ReviewContext } from './reviewInsightDrafts';

const PATTERN = {
  predictor: 'caffeineMg',
  outcome: 'sleepMinutes',
  lagDays: 1,
  evidenceGrade: 'strong',
  dayCount: 71,
  days: [{ date: '2026-01-20' }, { date: '2026-04-06' }],
};
const LINKED_IDS = ['caffeineMg', 'sleepMinutes'];

function reviewTopics(topics: string[][], changes = {}) {
  const context = {
    input: {
      today: '2026-04-08',
      range: { startDate: '2026-01-09', endDate: '2026-04-08' },
      metrics: ['caffeineMg', 'sleepMinutes', 'mood'].map((id) => ({ id })),
      candidatePatterns: [],
    },
    patterns: [PATTERN],
    storedInsights: [],
    mutedTopics: [],
    now: '2026-04-08T16:48:00.000Z',
    ...changes,
  } as ReviewContext;
  return reviewInsightDrafts(
    topics.map((metrics) => ({ title: 'Title', body: 'Body', metrics })),
    context,
  );
}

test("takes a card's evidence and dates from its pattern", () => {
  expect(reviewTopics([LINKED_IDS])).toMatchObject([
    {
      evidenceGrade: 'strong',
      evidenceDayCount: 71,
      rangeStart: '2026-01-20',
      rangeEnd: '2026-04-07',
    },
  ]);
});

test.each([
  ['no pattern', ['mood', 'sleepMinutes']],
  ['a pattern behind only some of its metrics', [...LINKED_IDS, 'mood']],
  ['a single metric', ['sleepMinutes']],
])('marks a card with %s as unconfirmed', (_name, metrics) => {
  expect(reviewTopics([metrics])).toMatchObject([
    { evidenceGrade: 'unconfirmed', evidenceDayCount: null, rangeStart: '2026-01-09' },
  ]);
});

test.each([
  ['an invented metric', ['caffeineMg', 'cortisol']],
  ['a metric that was not sent', ['mood', 'phase.luteal']],
  ['no metric', []],
])('drops a card that cites %s', (_name, metrics) => {
  expect(reviewTopics([metrics])).toEqual([]);
});

test('keeps one card for a topic that is listed in two orders', () => {
  expect(reviewTopics([LINKED_IDS, [...LINKED_IDS].reverse()])).toHaveLength(1);
});

test('gives a card the id and rating of the stored card on its topic', () => {
  const storedInsights = [{ id: 'stored', metrics: LINKED_IDS, rating: 1 }];
  expect(reviewTopics([LINKED_IDS], { storedInsights })).toMatchObject([
    { id: 'stored', rating: 1 },
  ]);
});

test('replaces a stored card with the first of two drafts that match it', () => {
  const storedInsights = [{ id: 'stored', metrics: [...LINKED_IDS, 'mood'], rating: 0 }];
  expect(reviewTopics([LINKED_IDS, ['sleepMinutes', 'mood']], { storedInsights })).toMatchObject([
    { id: 'stored', metrics: LINKED_IDS },
  ]);
});

test('drops a muted topic, also with a third metric added', () => {
  const mutedTopics = [{ metrics: LINKED_IDS }];
  expect(reviewTopics([LINKED_IDS, [...LINKED_IDS, 'mood']], { mutedTopics })).toEqual([]);
});

test('keeps a link although one of its metrics alone is muted', () => {
  expect(reviewTopics([LINKED_IDS], { mutedTopics: [{ metrics: ['sleepMinutes'] }] })).toHaveLength(
    1,
  );
});
