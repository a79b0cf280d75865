import type { z } from 'zod';
import { createFormContext } from '../../../test/helpers/createFormContext';
import { FakeClock } from '../../../test/helpers/FakeClock';
import { buildEntry } from '../../../test/helpers/records';
import { TEST_FORMATTER } from '../../../test/helpers/testLocale';
import { createActivityFormSchema, createActivityFormValues } from './activityForm';
import { createCycleFormSchema, createCycleFormValues } from './cycleForm';
import { createGutFormSchema, createGutFormValues } from './gutForm';
import { createMealFormSchema, createMealFormValues } from './mealForm';
import { createMoodFormSchema, createMoodFormValues } from './moodForm';
import { createSleepFormSchema, createSleepFormValues } from './sleepForm';
import {
  changeDoseUnit,
  createSubstanceFormSchema,
  createSubstanceFormValues,
} from './substanceForm';
import { createPastTimeSchema } from './timeInput';
import { createVitalFormSchema, createVitalFormValues } from './vitalForm';
import { createWeightFormSchema, createWeightFormValues } from './weightForm';

const clock = new FakeClock('2026-04-08 18:48');
const NOW = clock.getNow().instant;

function listErrors(schema: z.ZodType, values: unknown) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
}

function withDetails(values: { details: object }, details: object) {
  return { ...values, details: { ...values.details, ...details } };
}

test.each([
  ['18:53', true],
  ['18:54', false],
])('at 18:48, the validity of %s is %s', (time, expected) => {
  const result = createPastTimeSchema(NOW).safeParse(clock.parseTime(`2026-04-08 ${time}`));

  expect(result.success).toBe(expected);
});

test('requires a mood', () => {
  const values = createMoodFormValues(createFormContext());

  expect(listErrors(createMoodFormSchema(NOW), values)).toEqual([
    'details.mood: Choose how you feel.',
  ]);
});

test('requires a stool type, bloating or pain', () => {
  const values = createGutFormValues(createFormContext());

  expect(listErrors(createGutFormSchema(NOW), values)).toEqual([
    'details.bristol: Choose a type, bloating or pain.',
  ]);
});

test('requires a flow or a symptom in a symptom entry', () => {
  const values = createCycleFormValues(createFormContext(), 'symptom');

  expect(listErrors(createCycleFormSchema(NOW), values)).toEqual([
    'details.flow: Choose a flow or a symptom.',
  ]);
});

test.each([
  ['0', 1],
  ['1', 0],
  ['1440', 0],
  ['1441', 1],
  ['12.5', 1],
  ['', 1],
])('an activity of "%s" minutes has %i errors', (minutes, errorCount) => {
  const entry = buildEntry('activity', '2026-04-08 08:00');
  const values = withDetails(createActivityFormValues(createFormContext({ entry })), { minutes });

  expect(listErrors(createActivityFormSchema(NOW), values)).toEqual(
    Array(errorCount).fill('details.minutes: Enter whole minutes from 1 to 1,440.'),
  );
});

test.each([
  ['19.9', 'kg', false],
  ['20', 'kg', true],
  ['400', 'kg', true],
  ['400,1', 'kg', false],
  ['44', 'lb', false],
  ['44.1', 'lb', true],
  ['881.8', 'lb', true],
  ['', 'kg', false],
])('the validity of a weight of "%s" %s is %s', (text, unit, expected) => {
  const valueKg = { text, unit, initialValue: null };
  const values = withDetails(createWeightFormValues(createFormContext()), { valueKg });

  expect(createWeightFormSchema(NOW).safeParse(values).success).toBe(expected);
});

test.each([
  ['2000', 'mg', true],
  ['2001', 'mg', false],
  ['21', 'cup', true],
  ['22', 'cup', false],
  ['-1', 'mg', false],
  ['1', 'drink', false],
])('the validity of %s %s of caffeine is %s', (amount, unit, expected) => {
  const values = withDetails(createSubstanceFormValues(createFormContext()), { amount, unit });

  expect(createSubstanceFormSchema(NOW).safeParse(values).success).toBe(expected);
});

test.each([
  ['1', 'cup', 'mg', '95'],
  ['190', 'mg', 'cup', '2'],
  ['150', 'cup', 'mg', '150'],
] as const)('switching %s %s of caffeine to %s gives %s', (amount, unit, newUnit, expected) => {
  const input = { ...createSubstanceFormValues(createFormContext()).details, amount, unit };

  expect(changeDoseUnit(input, newUnit, TEST_FORMATTER)).toMatchObject({
    amount: expected,
    unit: newUnit,
  });
});

test('refuses a volume typed as a number of drinks', () => {
  const details = { kind: 'alcohol', unit: 'drink', amount: '330' };
  const values = withDetails(createSubstanceFormValues(createFormContext()), details);

  expect(listErrors(createSubstanceFormSchema(NOW), values)).toEqual([
    'details.amount: Enter the number of drinks, up to 40.',
  ]);
});

test('requires the name of another substance', () => {
  const details = { kind: 'other', unit: 'mg', name: ' ' };
  const values = withDetails(createSubstanceFormValues(createFormContext()), details);

  expect(listErrors(createSubstanceFormSchema(NOW), values)).toEqual([
    'details.name: Name this substance.',
  ]);
});

test.each([
  ['2026-04-07 06:59', 'end: Sleep must be between 0 and 24 hours.'],
  ['2026-04-08 07:30', 'end: Sleep must be between 0 and 24 hours.'],
  ['2026-04-08 07:00', 'end: Bedtime and wake-up time are the same. Change one of them.'],
])('rejects sleep from %s to 07:00 on 8 April', (startTime, expected) => {
  const values = {
    ...createSleepFormValues(createFormContext()),
    start: clock.parseTime(startTime),
  };

  expect(listErrors(createSleepFormSchema(NOW), values)).toEqual([expected]);
});

test.each([
  ['86', '°F', true],
  ['113', '°F', true],
  ['37', '°F', false],
  ['98.6', '°C', false],
  ['', '°C', false],
])('the validity of a temperature of "%s" %s is %s', (text, unit, expected) => {
  const values = {
    ...createVitalFormValues(null, clock.getNow(), TEST_FORMATTER),
    metric: 'bodyTemp',
    value: { text, unit, initialValue: null },
  };

  expect(createVitalFormSchema(NOW).safeParse(values).success).toBe(expected);
});

describe('meal', () => {
  const blankItem = { name: ' ', portion: '', kcal: '' };
  const withItems = (items: object[]) =>
    withDetails(createMealFormValues(createFormContext()), { items });

  test('requires a name or an item, and a blank row is no item', () => {
    expect(listErrors(createMealFormSchema(NOW), withItems([blankItem]))).toEqual([
      'details.name: Add a name or at least one item.',
    ]);
  });

  test('reports an item without a name at the index of its row', () => {
    const values = withItems([blankItem, { ...blankItem, portion: '1 bowl' }]);

    expect(listErrors(createMealFormSchema(NOW), values)).toEqual([
      'details.items.1.name: Name this item.',
    ]);
  });

  test.each([
    ['07:36', 'breakfast'],
    ['12:35', 'lunch'],
    ['15:30', 'snack'],
    ['19:20', 'dinner'],
    ['23:30', 'snack'],
  ])('defaults at %s to %s', (time, expected) => {
    const context = createFormContext<'meal'>({
      defaultTime: clock.parseTime(`2026-04-07 ${time}`),
    });

    expect(createMealFormValues(context).details.mealType).toBe(expected);
  });
});
