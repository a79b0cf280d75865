import { createTagInput, tagInputSchema, toggleTag } from './tagInput';

test('offers each recent tag once, after the built-in ones', () => {
  const input = createTagInput(['work'], ['Travel', ' WORK ', 'travel']);

  expect(input.options).toEqual(['work', 'Travel']);
});

test('offers a selected tag that is neither built in nor recent', () => {
  expect(createTagInput(['work'], [], ['exams'])).toMatchObject({
    options: ['work', 'exams'],
    selectedTags: ['exams'],
  });
});

test('gives typed text the spelling of the tag that it matches', () => {
  const input = { ...createTagInput(['high-FODMAP'], []), pendingText: ' High-fodmap ' };

  expect(tagInputSchema.parse(input)).toEqual(['high-FODMAP']);
});

test('does not select a tag twice', () => {
  const input = { ...createTagInput(['work'], [], ['work']), pendingText: 'Work' };

  expect(tagInputSchema.parse(input)).toEqual(['work']);
});

test('keeps a deselected tag on offer', () => {
  const input = toggleTag(createTagInput([], [], ['exams']), 'exams');

  expect(input).toMatchObject({ options: ['exams'], selectedTags: [] });
});

test('rejects typed text of more than 200 characters', () => {
  const input = { ...createTagInput([], []), pendingText: 'x'.repeat(201) };

  expect(tagInputSchema.safeParse(input).error?.issues[0]?.message).toBe(
    'Use at most 200 characters.',
  );
});
