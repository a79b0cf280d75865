import fc from 'fast-check';
import {
  convertDifferenceToDisplayUnit,
  convertToDisplayUnit,
  convertToStoredUnit,
  UNIT_DEFINITIONS,
} from './units';

test.each([
  [100, 'lb', 220.46],
  [37, '°F', 98.6],
  [90, 'mmol/L', 5],
  [473.18, 'fl oz', 16],
])('a stored %s in %s is %s', (storedValue, unit, expected) => {
  expect(convertToDisplayUnit(storedValue, unit)).toBeCloseTo(expected);
});

test('conversion to a display unit and back keeps the value', () => {
  const anyUnit = fc.constantFrom(...Object.keys(UNIT_DEFINITIONS));
  fc.assert(
    fc.property(fc.double({ min: 0, max: 10_000, noNaN: true }), anyUnit, (value, unit) => {
      expect(convertToStoredUnit(convertToDisplayUnit(value, unit), unit)).toBeCloseTo(value, 8);
    }),
  );
});

test('a temperature difference converts without the 32° offset', () => {
  expect(convertDifferenceToDisplayUnit(0.5, '°F')).toBeCloseTo(0.9);
});
