import { isUrgentQuestion, mentionsNotes } from './questionTopics';

test.each([
  'I have chest pain, is it the coffee?',
  'I can’t breathe properly',
  'I keep thinking about killing myself',
  "I don't want to  live anymore",
  'Is self-harm linked to my sleep?',
  'There was blood in my stool',
  'I took too many pills',
])('treats "%s" as urgent', (question) => {
  expect(isUrgentQuestion(question)).toBe(true);
});

test.each(['Does dairy cause my gut pain?', 'I want to diet', 'Does breaststroke help my mood?'])(
  'does not treat "%s" as urgent',
  (question) => expect(isUrgentQuestion(question)).toBe(false),
);

test.each([
  ['What do my Notes say?', true],
  ['Summarize my diary', true],
  ['Anything noteworthy about dairy?', false],
])('decides whether "%s" mentions notes', (question, expectedResult) => {
  expect(mentionsNotes(question)).toBe(expectedResult);
});
