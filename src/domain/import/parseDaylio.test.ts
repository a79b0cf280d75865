import { format } from 'date-fns';
import fc from 'fast-check';
import Papa from 'papaparse';
import { parseCsvText } from '../../../test/helpers/parseCsvText';
import { readFixture } from '../../../test/helpers/readFixture';
import { InvalidFileError } from './InvalidFileError';
import { BUILT_IN_MOOD_SCORES, countMoodLabels, findMoodScore } from './moodLabels';

const FIXTURE = readFixture('import/daylio.csv').toString();
const HEADER = 'full_date,time,mood,activities,note';
const MANY_MOOD_ROWS = Array.from({ length: 201 }, (_, index) => `2026-01-05,10:00,${index}`);

const parseMoods = (text) => parseCsvText(text).labeledMoods;
const parseRows = (...rows) => parseCsvText([HEADER, ...rows].join('\n'));
const parseDates = (...dates) =>
  parseRows(...dates.map((date) => `"${date}",10:00,good`)).labeledMoods.map((m) => m.localDate);

test('reads times, factors, titles, scales and formatted notes', () => {
  expect(parseMoods(FIXTURE).slice(0, 3)).toMatchObject([
    {
      startAt: '2026-03-29T19:40:00.000Z',
      factors: ['friends', 'board games / cards'],
      note: 'Game night\nWe won, twice\nHome late <3',
      energy: null,
      stress: null,
    },
    { moodLabel: 'Wobbly', note: 'Stress: 3/5\nSleep Time: 7:30' },
    { localDate: '2026-03-14', startAt: '2026-03-13T23:15:00.000Z' },
  ]);
});

test('ignores spaces around a quoted field', () => {
  expect(parseRows('2026-01-05, 10:00, good, "work | run" , "Late, but fine"')).toEqual(
    parseRows('2026-01-05,10:00,good,"work | run","Late, but fine"'),
  );
});

test('groups labels regardless of case and spaces', () => {
  expect(countMoodLabels(parseMoods(FIXTURE))).toContainEqual({
    key: 'wobbly',
    label: 'Wobbly',
    entryCount: 2,
  });
});

test.each([
  ['Rad ', 5],
  ['così così', 3],
  ['mauvais', 2],
  ['lausig', 1],
  ['constructor', null],
])('the label %j has the score %s', (label, expected) => {
  expect(findMoodScore(label, BUILT_IN_MOOD_SCORES)).toBe(expected);
});

test.each(['April 12', '12 April', '12. Apr', '12-Apr', '12 aprile', '12 avril'])(
  'the 2018 export has its date in the year and in %j',
  (date) => {
    const text = `year,date,weekday,time,mood,activities,note\n2018,${date},Thu,1:49 PM,good,,`;

    expect(parseMoods(text)).toMatchObject([{ localDate: '2018-04-12' }]);
  },
);

test.each([
  ['21:10', '21:10'],
  ['8:13:00', '08:13'],
  ['12:00 AM', '00:00'],
  ['12:30\u202fPM', '12:30'],
  ['6:50\u00a0p.m.', '18:50'],
])('the time %j is %s', (time, expected) => {
  expect(parseRows(`2026-01-05,${time},good`).labeledMoods[0].id).toContain(`T${expected}:`);
});

test('a time that the zone skipped for DST stays as written', () => {
  expect(parseRows('2026-03-29,02:30,good').labeledMoods).toMatchObject([
    { startAt: '2026-03-29T01:30:00.000Z', startOffsetMinutes: 60 },
  ]);
});

test('blocks and list items of a note are lines', () => {
  const note = 'one<div>two</div><ul><li>three</li><li>four</li></ul>five';

  expect(parseRows(`2026-01-05,10:00,good,,${note}`).labeledMoods[0].note).toBe(
    'one\ntwo\n• three\n• four\nfive',
  );
});

test('a row keeps its id when a later export adds another non-Latin mood in that minute', () => {
  const [earlierRow, addedRow] = ['2026-01-05,20:00,хорошо', '2026-01-05,20:00,плохо'];

  const [, laterCopy] = parseRows(addedRow, earlierRow).labeledMoods;

  expect(laterCopy.id).toBe(parseRows(earlierRow).labeledMoods[0].id);
});

test('identical rows get distinct ids', () => {
  const row = '2026-01-05,10:00,good';

  expect(new Set(parseRows(row, row).labeledMoods.map(({ id }) => id)).size).toBe(2);
});

test('lists each unreadable row with its number and reason', () => {
  const { labeledMoods, skippedRows } = parseRows(
    '2026-01-05,10:00,good,,"two\nlines"',
    '2026-02-30,10:00,good',
    '2026-01-06,25:00,good',
    '2026-01-07,10:00,',
    '2026-04-09,10:00,good',
    '2026-01-08,10:00,good,,an unquoted, comma',
    '46110,10:00,good',
  );

  expect(labeledMoods).toHaveLength(1);
  expect(skippedRows.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`)).toEqual([
    "3 “2026-02-30” isn't a date like 2026-04-08.",
    "4 “25:00” isn't a time like 21:10 or 9:10 pm.",
    '5 It has no mood.',
    '6 It is in the future.',
    '7 It has 6 cells, but the header has 5.',
    expect.stringContaining("8 “46110” is a spreadsheet's day number"),
  ]);
});

test('a spreadsheet re-save gives the same entries', () => {
  const [header, ...rows] = Papa.parse(FIXTURE.trim()).data;
  const layouts = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    prefix: fc.constantFrom('', '\ufeff'),
    titleRows: fc.constantFrom([], [['My moods'], ['']]),
    changeHeader: fc.constantFrom(String, (name) => name.toUpperCase().replace('_', ' ')),
    datePattern: fc.constantFrom(
      ...['yyyy-MM-dd', 'yyyy/M/d', 'dd.MM.yyyy', 'dd.MM.yy', 'dd/MM/yyyy', 'M/d/yy'],
      ...[
        'yy-MM-dd',
        'dd/MM/yy',
        'yyyy年M月d日',
        'd-MMM-yy',
        'MMMM d, yyyy',
        "yyyy-MM-dd '00:00:00'",
      ],
    ),
  });
  fc.assert(
    fc.property(layouts, ({ prefix, titleRows, changeHeader, datePattern, ...options }) => {
      const dataRows = rows.flatMap(([date, ...cells]) => [
        [format(new Date(`${date}T12:00`), datePattern), ...cells],
        header.map(() => ''),
      ]);
      const text = Papa.unparse([...titleRows, header.map(changeHeader), ...dataRows], options);

      expect(parseCsvText(prefix + text)).toEqual(parseCsvText(FIXTURE));
    }),
  );
});

describe('the order of day, month and year', () => {
  test.each([
    { cells: ['01/02/2026', '01/13/2026'], expected: ['2026-01-02', '2026-01-13'] },
    { cells: ['01/02/2026', '13/01/2026'], expected: ['2026-02-01', '2026-01-13'] },
    { cells: ['21/05/12', '20/08/31'], expected: ['2021-05-12', '2020-08-31'] },
    { cells: ['12/05/21', '31/08/20'], expected: ['2021-05-12', '2020-08-31'] },
  ])('is the only one that fits all of $cells', ({ cells, expected }) => {
    expect(parseDates(...cells)).toEqual(expected);
  });

  test.each([
    ['1 February', '2026-02-01'],
    ['January 2', '2026-01-02'],
  ])('follows the day in the date column %j', (dayAndMonth, localDate) => {
    const text = `full_date,date,time,mood\n01/02/2026,${dayAndMonth},10:00,good`;

    expect(parseMoods(text)).toMatchObject([{ localDate }]);
  });

  test('is inferred in the 2018 export too', () => {
    const text = 'year,date,time,mood\n2018,4/12,10:00,good\n2018,4/13,10:00,good';

    expect(parseMoods(text)[0].localDate).toBe('2018-04-12');
  });

  test.each([
    [['01/02/2026', '03/02/2026']],
    [['21-05-12', '20-08-25']],
    [['13/01/2026', '01/13/2026']],
    [['01/13/2026', '13/01/2026', '14/01/2026']],
  ])('is refused as ambiguous for %j', (cells) => {
    expect(() => parseDates(...cells)).toThrow(
      `isn't clear in dates such as “${cells[0]}” in row 2`,
    );
  });
});

test.each([
  ['an unclosed quote', `${HEADER}\n2026-01-05,10:00,good,,"cut of`, /quotation mark in row 2/],
  ['rows in one cell', `${HEADER}\n"2026-01-05,10:00,good,""work"","""""`, /Row 2 .* in one cell/],
  ['a repeated column', `${HEADER},Mood\n`, /Two columns are named “mood”/],
  ['too many moods', `${HEADER}\n${MANY_MOOD_ROWS.join('\n')}`, /over 200 different moods/],
  ['no rows', HEADER, /nothing to import/],
  ['other columns', 'day,steps\n2026-01-05,9000', /columns full_date, time and mood/],
  ['a legacy encoding', Buffer.from(FIXTURE, 'latin1'), /isn't UTF-8/],
])('a file with %s is refused with its cause', (_title, content, expectedMessage) => {
  expect(() => parseCsvText(content)).toThrow(expectedMessage);
});

test('arbitrary rows are imported, skipped or refused, and never crash', () => {
  const cells = fc.oneof(fc.string(), fc.constantFrom('2026-01-05', '1/2/26', '10:00', '"', '\n'));
  fc.assert(
    fc.property(fc.array(cells), (row) => {
      try {
        expect(parseRows(row.join(',')).format).toBe('daylio');
      } catch (error) {
        expect(error).toBeInstanceOf(InvalidFileError);
      }
    }),
  );
});
