import fc from 'fast-check';
import { TEST_FORMATTER, TEST_LOCALE } from '../../../test/helpers/testLocale';
import { createFormatter } from '../format/formatter';
import {
  formatNumberInput,
  numberInputSchema,
  parseNumberInput,
  stepNumberInput,
} from './numberInput';

const GERMAN_FORMATTER = createFormatter(
  { ...TEST_LOCALE, languageTag: 'de-DE' },
  TEST_FORMATTER.units,
);

const getMessage = (text: string) => numberInputSchema.safeParse(text).error?.issues[0]?.message;

test.each([
  ['72.5', 72.5],
  ['72,5', 72.5],
  [' 72.5 ', 72.5],
  ['72.', 72],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1234', 1234],
  ['1234,567', 1234.567],
  ['1 500', 1500],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,234,567', 1234567],
  ['', null],
])('reads "%s" as %s', (text, expected) => {
  expect(numberInputSchema.parse(text)).toBe(expected);
});

test.each(['1,234', '1.234'])('names the ambiguity of "%s"', (text) => {
  expect(getMessage(text)).toContain(`${text} could mean 1234 or a decimal`);
});

test.each(['abc', '7,2,5', '1.2.3', '1e3', '0x10', 'Infinity', '.', '-', '7 2'])(
  'rejects "%s"',
  (text) => {
    expect(getMessage(text)).toBe('Enter a number, such as 12 or 12.5.');
  },
);

test('writes the decimal separator of the locale', () => {
  expect(formatNumberInput(72.5, GERMAN_FORMATTER)).toBe('72,5');
});

test('reads back every number that it formats', () => {
  fc.assert(
    fc.property(
      fc.nat(5_000_000),
      fc.constantFrom(TEST_FORMATTER, GERMAN_FORMATTER),
      (thousandths, formatter) => {
        const value = thousandths / 1000;
        expect(parseNumberInput(formatNumberInput(value, formatter))).toBe(value);
      },
    ),
  );
});

test.each([
  ['64,2', 0.1, 64.3],
  ['1', -1, 1],
  ['', 0.1, 70],
])('steps "%s" by %s to %s', (text, step, expected) => {
  expect(stepNumberInput(text, step, 70)).toBe(expected);
});
