import fc from 'fast-check';
import { localDateSchema } from '../dates/localDate';
import { findNamedMonths } from './findNamedMonths';

const TODAY = '2026-04-08';

test.each([
  ['How did I sleep in March 2019?', ['2019-03']],
  ['sleep in sept of 2021', ['2021-09']],
  ["What happened in Dec '22?", ['2022-12']],
  ['How was 3 March, 2019?', ['2019-03']],
  ['Compare June and July 2020', ['2020-06', '2020-07']],
  ['Compare June 2019 with June 2024', ['2019-06', '2024-06']],
  ['In 2018, how was October?', ['2018-10']],
  ['How was October?', ['2025-10']],
  ['How was February?', ['2026-02']],
  ['How was February last year?', ['2025-02']],
  ['How was last April?', ['2025-04']],
  ['Compare March 2019 with this March', ['2019-03', '2026-03']],
  ['Show 2019-03-14 and 11/2020', ['2019-03', '2020-11']],
  ['Did I walk 2000 steps a day in October?', ['2025-10']],
  ['How was May?', ['2025-05']],
  ['May I ask why I am tired?', []],
  ['Is decaf or marmalade a problem?', []],
  ['What about 2019-13 or December 2031?', []],
])('reads the months of "%s"', (question, expectedMonths) => {
  const months = findNamedMonths(question, TODAY).map(({ startDate }) => startDate.slice(0, 7));
  expect(months).toEqual(expectedMonths);
});

test('ends a month on its last day', () => {
  expect(findNamedMonths('February 2024', TODAY)).toEqual([
    { startDate: '2024-02-01', endDate: '2024-02-29' },
  ]);
});

test('returns only valid months that have started', () => {
  const token = fc.oneof(
    fc.constantFrom('may', 'Jan', 'december', 'last', 'this', 'year', "'", '/', '-', ' '),
    fc.integer({ min: 0, max: 2100 }).map(String),
  );
  fc.assert(
    fc.property(fc.array(token), fc.constantFrom('', ' '), (tokens, separator) =>
      findNamedMonths(tokens.join(separator), TODAY).every(
        ({ startDate, endDate }) =>
          startDate <= TODAY && localDateSchema.safeParse(endDate).success,
      ),
    ),
  );
});
