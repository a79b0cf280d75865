import { TEST_LOCALE } from '../../../test/helpers/testLocale';
import { createFormatter } from '../format/formatter';
import { formatMetricAverage, formatMetricDifference, formatMetricValue } from './formatMetric';
import { createMetricId, getMetric, isMetricId } from './metric';

const formatter = createFormatter(TEST_LOCALE, {
  weight: 'lb',
  temperature: '°F',
  glucose: 'mmol/L',
  volume: 'ml',
});

test.each([
  ['Eggs', 'egg'],
  ['berries', 'berry'],
  ['potatoes', 'potato'],
  ['olives', 'olive'],
  ['cookies', 'cookie'],
  ['brownies', 'brownie'],
  ['quiches', 'quiche'],
  ['sandwiches', 'sandwich'],
  ['chillies', 'chilli'],
  ['cheeses', 'cheese'],
  ['pies', 'pie'],
  ['kiwis', 'kiwi'],
])('gives %s the id of %s', (plural, singular) => {
  expect(createMetricId('food', plural)).toBe(`food.${singular}`);
});

test.each(['hummus', 'couscous', 'asparagus', 'pavlova', 'french fries', 'oats', 'sea bass', 's'])(
  'keeps the food name %s',
  (name) => expect(createMetricId('food', name)).toBe(`food.${name}`),
);

test.each([
  ['trigger.high-fodmap', 'High-FODMAP'],
  ['trigger.other', 'Other trigger'],
  ['phase.luteal', 'Luteal phase'],
  ['substance.st. john’s wort', 'St. john’s wort'],
])('labels %s', (id, label) => expect(getMetric(id).label).toBe(label));

test.each(['', 'food.', 'constructor', 'toString.x', 'Mood'])('rejects the id "%s"', (text) => {
  expect(isMetricId(text)).toBe(false);
});

test.each([
  ['sleepMinutes', 366, '6 h 6 m'],
  ['mood', 3.75, '3.8 of 5'],
  ['steps', 8140, '8,140 steps'],
  ['alcoholDrinks', 1, '1 drink'],
  ['spo2', 96.54, '96.5%'],
  ['lastCaffeineTime', 850, '14:10'],
  ['weightKg', 64.2, '141.5 lb'],
  ['glucose', 99, '5.5 mmol/L'],
  ['food.onion', 0, 'No'],
])('formats a value of %s', (id, value, expected) => {
  expect(formatMetricValue(id, value, formatter)).toBe(expected);
});

test('formats the average of a tag as a share of days', () => {
  expect(formatMetricAverage('trigger.dairy', 0.35, formatter)).toBe('35% of days');
});

test('converts a temperature difference without the offset of its unit', () => {
  expect(formatMetricDifference('bodyTemp', -0.5, formatter)).toBe('0.9 °F');
});
