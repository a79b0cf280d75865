import { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { roundToDigits } from '../format/roundToDigits';

/** `1,234` and `1.234` are a thousand in some locales and a fraction in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** `1 234`, `1,234.5` or `1.234,5`. Group 1 is the thousands separator. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,\s'])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

/** Returns the number that text holds, or null if text is empty, ambiguous or not a number. */
export function parseNumberInput(text: string): number | null {
  const trimmedText = text.trim();
  if (AMBIGUOUS_NUMBER.test(trimmedText)) return null;
  const separator = GROUPED_NUMBER.exec(trimmedText)?.[1];
  const plainText = separator ? trimmedText.split(separator).join('') : trimmedText;
  return PLAIN_NUMBER.test(plainText) ? Number(plainText.replace(',', '.')) : null;
}

/** Returns text in the user's decimal notation that `parseNumberInput` reads back as value. */
export function formatNumberInput(value: number | null, formatter: Formatter): string {
  if (value === null) return '';
  const decimalSeparator = formatter.formatNumber(0.5, 1).includes(',') ? ',' : '.';
  const text = String(value).replace('.', decimalSeparator);
  return AMBIGUOUS_NUMBER.test(text) ? `${text}0` : text;
}

const STEP_FRACTION_DIGITS = 6;

/** Adds step to the number in text if the sum is above 0. Without a number, returns startValue. */
export function stepNumberInput(text: string, step: number, startValue: number): number {
  const value = parseNumberInput(text);
  if (value === null) return startValue;
  const steppedValue = roundToDigits(value + step, STEP_FRACTION_DIGITS);
  return steppedValue > 0 ? steppedValue : value;
}

function describeInvalidNumber(text: string): string {
  return AMBIGUOUS_NUMBER.test(text)
    ? `${text} could mean ${text.replace(/[.,]/, '')} or a decimal. ` +
        'Leave out the thousands separator, or use fewer decimals.'
    : 'Enter a number, such as 12 or 12.5.';
}

/** Parses the text of a number field. Empty text becomes null. */
export const numberInputSchema = z
  .string()
  .trim()
  .refine((text) => text === '' || parseNumberInput(text) !== null, {
    error: (issue) => describeInvalidNumber(String(issue.input)),
  })
  .transform(parseNumberInput);
