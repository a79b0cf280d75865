import { listGutHints } from './gutHints';

const listTitles = (name: string, triggerTags: string[]) =>
  listGutHints({ name, items: [], triggerTags }).map((hint) => hint.title);

test('gives a hint for each tagged trigger', () => {
  expect(listTitles('Dinner', ['spicy', 'high-FODMAP'])).toEqual(['High-FODMAP', 'Spicy']);
});

test('marks a trigger that only the name of a food suggests as possible', () => {
  expect(listTitles('Onions', [])).toEqual(['Onions: possibly high-FODMAP']);
});

test('reads the name of a meal that also has items', () => {
  const items = [{ name: 'Rice', portion: '', kcal: null }];

  expect(listGutHints({ name: 'Curry', items, triggerTags: [] })).toMatchObject([
    { title: 'Curry: possibly spicy' },
  ]);
});

test("gives one hint for the user's own tags", () => {
  expect(listTitles('Dinner', ['soy', 'late'])).toEqual(['Soy, Late']);
});

test('says so if it finds no trigger', () => {
  expect(listTitles('Salmon and rice', [])).toEqual(['No triggers tagged']);
});
