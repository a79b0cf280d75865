import { FakeClock } from '../../test/helpers/FakeClock';
import { convertPersonLog } from './convertPersonLog';
import { parseDailyCsv } from './parseDailyCsv';

test('an empty cell and a missing row are null', () => {
  const [log] = parseDailyCsv('personId,date,steps\na,2026-01-04,\na,2026-01-01,5\na,2026-01-02,0');

  expect(log.series.steps).toEqual([5, 0, null, null]);
});

test('a file with a BOM, semicolons and CRLF gives the same log', () => {
  expect(parseDailyCsv('\uFEFFpersonId;date;steps\r\na;2026-01-01;5\r\n\r\n')).toEqual(
    parseDailyCsv('personId,date,steps\na,2026-01-01,5'),
  );
});

test.each([
  ['date,steps\n2026-01-01,5', 'must contain personId and date'],
  ['personId,date,steps\na,01/02/2026,5', 'must be YYYY-MM-DD'],
  ['personId,date,steps\na,2026-01-01,many', 'is not a number'],
  ['personId,date,steps\na,2026-01-01,5\na,2026-01-01,6', 'more than one row'],
])('rejects %j with its cause', (text, expectedMessage) => {
  expect(() => parseDailyCsv(text)).toThrow(expectedMessage);
});

test('zero activity minutes create no entry', () => {
  const [log] = parseDailyCsv('personId,date,activityMinutes\na,2026-01-01,0\na,2026-01-02,25');

  const days = convertPersonLog(log, new FakeClock().getOffsetMinutes);

  expect(days.map((day) => day.entries.length)).toEqual([0, 1]);
});
