import { z } from 'zod';
import type { Formatter } from '../format/formatter';
import { roundToDigits } from '../format/roundToDigits';
import {
  convertToDisplayUnit,
  convertToStoredUnit,
  UNIT_DEFINITIONS,
  type DisplayUnit,
} from '../units/units';
import { formatNumberInput, numberInputSchema, parseNumberInput } from './numberInput';

/** A number field that shows a stored value in a display unit. */
export interface QuantityInput {
  text: string;
  unit: DisplayUnit;
  /** The stored value from which the first text was rounded. */
  initialValue: number | null;
}

/** Keeps one digit more than lists show if that is exact, so that 64.25 kg opens as typed. */
function roundForInput(storedValue: number, unit: DisplayUnit): number {
  const displayValue = convertToDisplayUnit(storedValue, unit);
  const { fractionDigits } = UNIT_DEFINITIONS[unit];
  const finerValue = roundToDigits(displayValue, fractionDigits + 1);
  const isExact = Math.abs(finerValue - displayValue) < 1e-9;
  return isExact ? finerValue : roundToDigits(displayValue, fractionDigits);
}

export function createQuantityInput(
  storedValue: number | null,
  unit: DisplayUnit,
  formatter: Formatter,
): QuantityInput {
  const displayValue = storedValue === null ? null : roundForInput(storedValue, unit);
  return { text: formatNumberInput(displayValue, formatter), unit, initialValue: storedValue };
}

/** Returns the value to store. An unchanged number gives `initialValue` itself, not a conversion. */
function readQuantityInput({ text, unit, initialValue }: QuantityInput): number | null {
  const displayValue = parseNumberInput(text);
  if (displayValue === null) return null;
  const isUnchanged = initialValue !== null && displayValue === roundForInput(initialValue, unit);
  return isUnchanged ? initialValue : convertToStoredUnit(displayValue, unit);
}

/** Parses a quantity field to its stored value. Empty text becomes null. */
export const quantityInputSchema = z
  .custom<QuantityInput>()
  .superRefine(({ text }, context) => {
    const message = numberInputSchema.safeParse(text).error?.issues[0]?.message;
    if (message) context.addIssue(message);
  })
  .transform(readQuantityInput);

/**
 * Switches the field's unit. The number is converted if it is nearer to `initialValue` in the old
 * unit. Otherwise the user typed it in the unit that they now choose, and it stays as typed.
 */
export function changeQuantityUnit(
  input: QuantityInput,
  unit: DisplayUnit,
  formatter: Formatter,
): QuantityInput {
  const { initialValue } = input;
  const relabeledInput = { ...input, unit };
  const value = readQuantityInput(input);
  const relabeledValue = readQuantityInput(relabeledInput);
  if (initialValue === null || value === null || relabeledValue === null) return relabeledInput;
  const isInOldUnit = Math.abs(value - initialValue) < Math.abs(relabeledValue - initialValue);
  return isInOldUnit ? createQuantityInput(value, unit, formatter) : relabeledInput;
}
