import fc from 'fast-check';
import { findSpokenMealType, splitTranscript } from './splitTranscript';

test.each([
  ['two eggs and toast', ['2|Eggs', '|Toast']],
  ['I had a bowl of soup with some bread for lunch.', ['1 bowl|Soup', '|Bread']],
  ['For breakfast, I ate an apple, and half a banana', ['1|Apple', '½|Banana']],
  ['200g rice, 1,5 cups of beans', ['200 g|Rice', '1,5 cups|Beans']],
  ['two glasses of milk\n3 grapes', ['2 glasses|Milk', '3|Grapes']],
  ['sandwich plus almonds', ['|Sandwich', '|Almonds']],
  ['Käsebrot, Äpfel', ['|Käsebrot', '|Äpfel']],
  ['one and a half cups of rice and a few nuts', ['1½ cups|Rice', 'a few|Nuts']],
  ['I also had a bit of cheese as a snack', ['a bit|Cheese']],
  [' and , ', []],
])('splits "%s"', (transcript, expected) => {
  const { items } = splitTranscript(transcript);

  expect(items.map((item) => `${item.portion}|${item.name}`)).toEqual(expected);
});

test('suggests a name and trigger tags', () => {
  expect(splitTranscript('two eggs, cheese and toast')).toMatchObject({
    name: 'Eggs, cheese and toast',
    triggerTags: ['dairy', 'gluten'],
  });
});

test.each([
  'oat milk',
  'peanut butter',
  'gluten-free bread',
  'rice noodles',
  'pineapple',
  'tea without milk',
])('suggests no trigger for %s', (transcript) => {
  expect(splitTranscript(transcript).triggerTags).toEqual([]);
});

test.each([
  ['For breakfast I had eggs', 'breakfast'],
  ['an apple as a snack', 'snack'],
  ['a breakfast burrito', undefined],
  ['soup for lunch and pasta for dinner', undefined],
])('the meal type of "%s" is %s', (transcript, expected) => {
  expect(findSpokenMealType(transcript)).toBe(expected);
});

test('never returns an item without a name', () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom('a', 'of', 'and', 'cup', 'some', '2', ','),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(wordArbitrary), (words) => {
      const names = splitTranscript(words.join(' ')).items.map((item) => item.name.trim());
      expect(names).not.toContain('');
    }),
  );
});
