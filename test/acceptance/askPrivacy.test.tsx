import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  getLastSentText,
  NOTE_MARKER,
  openAsk,
  pauseHistoryRead,
  sendQuestion,
} from '../helpers/aiRoutes';
import { AI_ON_SETTINGS } from '../helpers/aiSettings';
import { buildEntry, storeEntries } from '../helpers/records';
import { flushPendingWork, pressByTestId, typeByTestId } from '../helpers/renderApp';

test('shows the consent toggle, which names the host, in place of the field', async () => {
  await openAsk({});
  expect(await screen.findByTestId('ai.consent')).toHaveTextContent(/ai\.test/);
  expect(screen.queryByTestId('ask.input')).toBeNull();
});

test('sends nothing for consenting, typing, previewing or changing tabs', async () => {
  const services = await openAsk({});
  await pressByTestId('ai.consent');
  await typeByTestId('ask.input', 'How am I?');
  await pressByTestId('ai.seeWhatIsSent');
  await screen.findByTestId('ai.sentData');
  await pressByTestId('dialog.dismiss');
  await pressByTestId('tab.insights');
  await flushPendingWork(60_000);
  expect(services.aiClient.calls).toEqual([]);
});

test('previews the exact text that it then sends', async () => {
  const services = await openAsk();
  await typeByTestId('ask.input', 'What helps my sleep?');
  await pressByTestId('ai.seeWhatIsSent');
  await pressByTestId('ai.sentData.toggle');
  const previewedText = screen.getAllByTestId('ai.sentData.text')[0].props.children;
  await pressByTestId('dialog.dismiss');

  await pressByTestId('ask.send');

  await screen.findByTestId('ask.answer');
  expect(getLastSentText(services)).toBe(previewedText);
});

test('previews the notes and the medication names that would be sent', async () => {
  const services = await openAsk();
  const dose = { kind: 'other', name: 'Sertraline', amount: 50, unit: 'mg' } as const;
  await storeEntries(services, [buildEntry('substance', '2026-04-07 08:00', dose)]);
  await typeByTestId('ask.input', 'What do my notes say?');

  await pressByTestId('ai.seeWhatIsSent');

  expect(await screen.findByTestId('ai.sentData')).toHaveTextContent(
    new RegExp(`Sertraline.*${NOTE_MARKER}`),
  );
});

test('sends no note and no key with an ordinary question', async () => {
  const services = await openAsk();
  await services.secretStore.writeAiKey({ host: 'ai.test', apiKey: 'test-key' });
  await sendQuestion('How am I?');
  await screen.findByTestId('ask.answer');
  expect(getLastSentText(services)).not.toMatch(/marker|test-key/);
});

test('sends notes while the chip is shown', async () => {
  const services = await openAsk();
  await typeByTestId('ask.input', 'What do my notes say?');
  expect(screen.getByTestId('ask.notes')).toHaveTextContent(/Including your notes/);
  await pressByTestId('ask.send');
  await screen.findByTestId('ask.answer');
  expect(getLastSentText(services)).toContain(NOTE_MARKER);
});

test('sends no note once the chip is removed', async () => {
  const services = await openAsk();
  await typeByTestId('ask.input', 'What do my notes say?');
  await pressByTestId('ask.notes');
  await pressByTestId('ask.send');
  await screen.findByTestId('ask.answer');
  expect(getLastSentText(services)).not.toContain(NOTE_MARKER);
});

test('does not resend an answer that was built from notes', async () => {
  const services = await openAsk();
  await sendQuestion('What do my notes say?');
  await screen.findByText(new RegExp(NOTE_MARKER));

  await sendQuestion('And my sleep?');

  expect(services.aiClient.calls).toHaveLength(2);
  expect(getLastSentText(services)).not.toContain(NOTE_MARKER);
});

test('hides and withholds cycle data and earlier answers once tracking is off', async () => {
  const services = await openAsk({ ...AI_ON_SETTINGS, cycleEnabled: true });
  jest
    .spyOn(services.aiClient, 'sendChatMessage')
    .mockResolvedValueOnce({ answer: 'You are luteal.' });
  await sendQuestion('Where am I in my period?');
  await screen.findByText('You are luteal.');

  await act(() => services.settingsStore.update({ cycleEnabled: false }));
  expect(screen.queryByText(/luteal|period|cycle/)).toBeNull();
  await sendQuestion('What do my notes say?');

  await screen.findByTestId('ask.answer');
  expect(getLastSentText(services)).not.toMatch(/luteal|period|phase|cramps|cycle/i);
});

test('sends cycle data while tracking is on', async () => {
  const services = await openAsk({ ...AI_ON_SETTINGS, cycleEnabled: true });
  await sendQuestion('How am I?');
  await screen.findByTestId('ask.answer');
  expect(getLastSentText(services)).toMatch(/phase\.menstrual/);
});

test('does not send an entry that was deleted while an earlier question read the history', async () => {
  const services = await openAsk();
  const weight = buildEntry('weight', '2026-04-07 07:00');
  await storeEntries(services, [weight]);
  const resumeRead = pauseHistoryRead(services);
  await sendQuestion('How am I?');
  await pressByTestId('ask.stop');
  act(() => router.push(`/entry/${weight.id}`));
  await pressByTestId('form.delete');
  await pressByTestId('dialog.confirm');
  await resumeRead();

  await sendQuestion('And now?');

  await screen.findByTestId('ask.answer');
  expect(getLastSentText(services)).not.toContain('weightKg');
});
