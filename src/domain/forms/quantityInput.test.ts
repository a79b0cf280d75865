import fc from 'fast-check';
import { TEST_FORMATTER } from '../../../test/helpers/testLocale';
import { UNIT_DEFINITIONS, type DisplayUnit } from '../units/units';
import { changeQuantityUnit, createQuantityInput, quantityInputSchema } from './quantityInput';

const unitArbitrary = fc.constantFrom(...(Object.keys(UNIT_DEFINITIONS) as DisplayUnit[]));
const valueArbitrary = fc.double({ min: 20, max: 400, noNaN: true });

test('returns an untouched value bit for bit in every unit', () => {
  fc.assert(
    fc.property(valueArbitrary, unitArbitrary, (value, unit) => {
      expect(quantityInputSchema.parse(createQuantityInput(value, unit, TEST_FORMATTER))).toBe(
        value,
      );
    }),
  );
});

test('returns the stored value if the same number is typed again', () => {
  const input = createQuantityInput(64.2, 'lb', TEST_FORMATTER);

  expect(quantityInputSchema.parse({ ...input, text: '141,50' })).toBe(64.2);
});

test('converts a changed number to the stored unit', () => {
  const input = createQuantityInput(64.2, 'lb', TEST_FORMATTER);

  expect(quantityInputSchema.parse({ ...input, text: '150' })).toBeCloseTo(68.0389, 4);
});

test('shows a value with two decimals as it was typed', () => {
  expect(createQuantityInput(64.25, 'kg', TEST_FORMATTER).text).toBe('64.25');
});

test('keeps the stored value across a change of unit', () => {
  const input = changeQuantityUnit(
    createQuantityInput(64.2, 'kg', TEST_FORMATTER),
    'lb',
    TEST_FORMATTER,
  );

  expect([input.text, quantityInputSchema.parse(input)]).toEqual(['141.5', 64.2]);
});

test('converts an adjusted value across a change of unit', () => {
  const input = { ...createQuantityInput(64.2, 'kg', TEST_FORMATTER), text: '64.5' };

  expect(quantityInputSchema.parse(changeQuantityUnit(input, 'lb', TEST_FORMATTER))).toBe(64.5);
});

test('keeps a number that was typed in the unit chosen afterwards', () => {
  const input = { ...createQuantityInput(64.2, 'kg', TEST_FORMATTER), text: '150' };

  expect(changeQuantityUnit(input, 'lb', TEST_FORMATTER)).toMatchObject({
    text: '150',
    unit: 'lb',
  });
});
