import fc from 'fast-check';
import { parseCsvText } from '../../../test/helpers/parseCsvText';
import { readFixture } from '../../../test/helpers/readFixture';

const FIXTURE = readFixture('import/drip.csv');

function listKinds(...bleedingDates) {
  const text = ['date,bleeding.value', ...bleedingDates.map((date) => `${date},2`)].join('\n');
  return parseCsvText(text).entries.map(({ kind }) => kind);
}

test('maps bleeding, flags and notes to cycle entries', () => {
  const { entries } = parseCsvText(FIXTURE);

  expect(entries.map((e) => [e.localDate, e.kind, e.flow, e.symptoms, e.note])).toEqual([
    ['2026-03-29', 'periodStart', 3, [], null],
    ['2026-03-29', 'periodEnd', null, [], null],
    ['2026-03-16', 'spotting', 1, [], null],
    ['2026-03-15', 'symptom', null, ['fatigue'], 'fever, stayed home'],
    ['2026-03-04', 'periodEnd', 2, [], '"almost" over'],
    ['2026-03-02', 'symptom', 4, ['cramps'], 'Pain: a "dull" ache'],
    ['2026-03-01', 'periodStart', 1, [], null],
  ]);
});

test('imports temperatures at their time, and lists an excluded one', () => {
  const { vitalSamples, skippedRows } = parseCsvText(FIXTURE);

  expect(vitalSamples).toMatchObject([
    { metric: 'bodyTemp', value: 36.65, at: '2026-03-14T05:30:00.000Z', source: 'file' },
    { value: 36.4 },
  ]);
  expect(skippedRows).toEqual([{ rowNumber: 4, reason: expect.stringContaining('excluded') }]);
});

test('a mistyped temperature is listed, and its day still starts the period', () => {
  const text = 'date,temperature.value,bleeding.value\n2026-03-02,,2\n2026-03-01,3.65,2';

  expect(parseCsvText(text)).toMatchObject({
    entries: [{ kind: 'periodEnd' }, { kind: 'periodStart', localDate: '2026-03-01' }],
    vitalSamples: [],
    skippedRows: [{ rowNumber: 3, reason: expect.stringContaining("“3.65” isn't a body temp") }],
  });
});

test('two days without bleeding end a period', () => {
  expect(listKinds('2026-03-01', '2026-03-03', '2026-03-06', '2026-03-07')).toEqual([
    'periodStart',
    'periodEnd',
    'periodStart',
    'periodEnd',
  ]);
});

test('a period that can still continue has no end', () => {
  expect(listKinds('2026-04-05', '2026-04-06')).toEqual(['periodStart', 'symptom']);
});

test("today's row is not placed in the future", () => {
  const { entries } = parseCsvText('date,bleeding.value\n2026-04-08,1', '2026-04-08 07:00');

  expect(entries).toMatchObject([{ startAt: '2026-04-08T05:00:00.000Z' }]);
});

test('reads the semicolons, decimal commas and booleans of a German spreadsheet', () => {
  const text = 'Date;Temperature.Value;Pain.Cramps;Mood.Sad\r\n01.03.2026;36,55;WAHR;FALSCH\r\n';

  expect(parseCsvText(text)).toMatchObject({
    entries: [{ localDate: '2026-03-01', symptoms: ['cramps'] }],
    vitalSamples: [{ value: 36.55 }],
  });
});

test.each([
  ['2026-03-02,4,,', 'bleeding.value is “4”'],
  ['2026-03-02,,,maybe', 'pain.cramps is “maybe”'],
  ['2026-03-01,1,,', 'Row 2 has the same date'],
  ['2026-05-01,1,,', 'in the future'],
])('skips the row %s', (row, reason) => {
  const text = `date,bleeding.value,temperature.value,pain.cramps\n2026-03-01,2,,\n${row}`;

  expect(parseCsvText(text).skippedRows).toEqual([
    { rowNumber: 3, reason: expect.stringContaining(reason) },
  ]);
});

test("notes survive drip's quoting", () => {
  const formatAsDrip = (note) => {
    const text = note.replace(/"/g, '""');
    return /[\n\t,;.']/.test(note) ? `"${text}"` : text;
  };
  const notes = fc
    .string({ unit: fc.constantFrom('a', 'é', ' ', '"', ',', '\n', '.') })
    .map((text) => text.trim())
    .filter((note) => /[aé]/.test(note));
  fc.assert(
    fc.property(notes, notes, notes, (first, second, third) => {
      const text =
        'date,note.value,pain.note\n' +
        `2026-03-02,${formatAsDrip(first)},${formatAsDrip(second)}\n` +
        `2026-03-01,${formatAsDrip(third)},`;

      const { entries } = parseCsvText(text);
      expect(entries.map(({ note }) => note)).toEqual([`${first}\nPain: ${second}`, third]);
    }),
    { numRuns: 300 },
  );
});
