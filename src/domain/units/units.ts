import { z } from 'zod';

export const unitsSchema = z.object({
  weight: z.enum(['kg', 'lb']),
  temperature: z.enum(['°C', '°F']),
  glucose: z.enum(['mg/dL', 'mmol/L']),
  volume: z.enum(['ml', 'fl oz']),
});

/** The user's display unit per quantity. Values are stored in kg, °C, mg/dL and ml. */
export type Units = z.infer<typeof unitsSchema>;
export type Quantity = keyof Units;
export type DisplayUnit = Units[Quantity];

/** displayValue = storedValue * scale + offset. */
interface UnitDefinition {
  scale: number;
  offset: number;
  fractionDigits: number;
}

export const UNIT_DEFINITIONS: Record<DisplayUnit, UnitDefinition> = {
  kg: { scale: 1, offset: 0, fractionDigits: 1 },
  lb: { scale: 1 / 0.45359237, offset: 0, fractionDigits: 1 },
  '°C': { scale: 1, offset: 0, fractionDigits: 1 },
  '°F': { scale: 1.8, offset: 32, fractionDigits: 1 },
  'mg/dL': { scale: 1, offset: 0, fractionDigits: 0 },
  // Health Connect uses the same factor, so both apps show the same value.
  'mmol/L': { scale: 1 / 18, offset: 0, fractionDigits: 1 },
  ml: { scale: 1, offset: 0, fractionDigits: 0 },
  'fl oz': { scale: 1 / 29.5735295625, offset: 0, fractionDigits: 0 },
};

export function convertToDisplayUnit(storedValue: number, unit: DisplayUnit): number {
  const { scale, offset } = UNIT_DEFINITIONS[unit];
  return storedValue * scale + offset;
}

export function convertToStoredUnit(displayValue: number, unit: DisplayUnit): number {
  const { scale, offset } = UNIT_DEFINITIONS[unit];
  return (displayValue - offset) / scale;
}

/** Converts the difference of two stored values; a unit's offset does not apply to it. */
export function convertDifferenceToDisplayUnit(difference: number, unit: DisplayUnit): number {
  return difference * UNIT_DEFINITIONS[unit].scale;
}
