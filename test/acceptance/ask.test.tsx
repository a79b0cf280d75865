import { act, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { FAKE_REFUSAL } from '../../dev/FakeAiClient';
import { chatMessages } from '../../src/db/schema/ai';
import type { Settings } from '../../src/domain/settings';
import { buildCaffeineSleepLog, getLastSentText, sendQuestion } from '../helpers/aiRoutes';
import { AI_ON_SETTINGS } from '../helpers/aiSettings';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { buildEntry, storeEntries } from '../helpers/records';
import {
  flushPendingWork,
  pressByLabel,
  pressByTestId,
  renderApp,
  typeByTestId,
} from '../helpers/renderApp';

const NOTE_MARKER = 'marker-in-a-note';
const CYCLE_NOTE_MARKER = 'marker-in-a-cycle-note';

async function openAsk(settings: Partial<Settings> = AI_ON_SETTINGS) {
  const services = await createTestServices({ settings });
  await storeEntries(services, [
    ...buildCaffeineSleepLog(),
    buildEntry('mood', '2026-04-07 12:00', { note: NOTE_MARKER }),
    buildEntry('cycle', '2026-03-29 08:00', { symptoms: ['cramps'], note: CYCLE_NOTE_MARKER }),
  ]);
  await renderApp(services, '/ask');
  return services;
}

const listStoredMessages = ({ database }: TestServices) =>
  database.runTransaction(async (transaction) => transaction.select().from(chatMessages));

describe('asking', () => {
  test('shows a formatted answer with the dates of the data', async () => {
    await openAsk();
    await sendQuestion('What helps my sleep?');

    const answer = within(await screen.findByTestId('ask.answer'));
    expect(answer.getByText('Sleep')).toHaveStyle({ fontWeight: '700' });
    expect(answer.getByText('Based on your data from 25 Mar to 8 Apr')).toBeOnTheScreen();
    expect(screen.getByTestId('ask.input')).toHaveDisplayValue('');
  });

  test('sends a suggested question with one tap', async () => {
    const services = await openAsk();
    await pressByLabel('Which foods upset my gut?');
    await screen.findByTestId('ask.answer');
    expect(JSON.parse(getLastSentText(services)).question).toBe('Which foods upset my gut?');
  });

  test('renders neither images nor links', async () => {
    const services = await openAsk();
    const answer =
      '![chart](https://ai.test/a.png) Read [this page](https://ai.test/b) or https://ai.test/c';
    jest.spyOn(services.aiClient, 'sendChatMessage').mockResolvedValue({ answer });
    await sendQuestion('How am I?');

    const bubble = within(await screen.findByTestId('ask.answer'));
    expect(bubble.getByText('this page')).not.toHaveProp('onPress');
    expect(bubble.queryAllByRole('link')).toEqual([]);
    expect(bubble.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  test('refuses a question past the length limit and keeps its text', async () => {
    const services = await openAsk();
    await sendQuestion('x'.repeat(1001));
    expect(screen.getByText(/too long to send/)).toBeOnTheScreen();
    expect(screen.getByTestId('ask.input')).toHaveDisplayValue('x'.repeat(1001));
    expect(services.aiClient.calls).toEqual([]);
  });

  test('points to emergency help although the request fails', async () => {
    const services = await openAsk();
    services.aiClient.mode.setValue('timeout');
    await sendQuestion('I have chest pain');
    expect(await screen.findByTestId('ask.emergency')).toHaveTextContent(/emergency number/);
  });

  test('points to emergency help offline, as the question is typed', async () => {
    const services = await openAsk();
    act(() => services.networkStatus.setValue(false));
    await typeByTestId('ask.input', 'I want to hurt myself');
    expect(screen.getByTestId('ask.emergency')).toBeOnTheScreen();
  });

  test('clears the conversation, a pending question included', async () => {
    const services = await openAsk();
    services.aiClient.mode.setValue('pending');
    await sendQuestion('How am I?');

    await pressByTestId('ask.clear');
    await pressByTestId('ask.confirmClear');

    expect(await screen.findByTestId('ask.welcome')).toBeOnTheScreen();
    expect(await listStoredMessages(services)).toEqual([]);
  });
});

describe('failure', () => {
  test.each([
    ['busy', 'AI is busy, try in a minute.'],
    ['malformed', "Couldn't read the result; try again."],
    ['unreachable', 'Needs internet.'],
    ['timeout', 'AI took too long to answer.'],
    ['refusal', FAKE_REFUSAL],
  ] as const)('shows the message for %s under the question', async (mode, message) => {
    const services = await openAsk();
    services.aiClient.mode.setValue(mode);
    await sendQuestion('How am I?');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('retries without duplicating the question', async () => {
    const services = await openAsk();
    services.aiClient.mode.setValue('busy');
    await sendQuestion('How am I?');
    await screen.findByTestId('ask.retry');

    services.aiClient.mode.setValue('answer');
    await pressByTestId('ask.retry');

    await screen.findByTestId('ask.answer');
    expect(screen.getAllByTestId('ask.question')).toHaveLength(1);
  });

  test('offers a retry after the app is killed while sending, and sends nothing by itself', async () => {
    const services = await openAsk();
    services.aiClient.mode.setValue('pending');
    await sendQuestion('How am I?');
    await screen.findByTestId('ask.pending');
    const databaseBytes = services.sqlConnection.export();
    screen.unmount();

    const restartedServices = await createTestServices({ settings: AI_ON_SETTINGS, databaseBytes });
    await renderApp(restartedServices, '/ask');

    expect(await screen.findByTestId('ask.retry')).toBeEnabled();
    expect(restartedServices.aiClient.calls).toEqual([]);
  });

  test('keeps the typed question if it cannot be stored', async () => {
    const services = await openAsk();
    await typeByTestId('ask.input', 'How am I?');
    jest
      .spyOn(services.database, 'runTransaction')
      .mockRejectedValueOnce(new Error('disk is full'));
    await pressByTestId('ask.send');
    expect(screen.getByTestId('ai.failure')).toHaveTextContent(/storage/);
    expect(screen.getByTestId('ask.input')).toHaveDisplayValue('How am I?');
  });

  test('disables sending offline', async () => {
    const services = await openAsk();
    act(() => services.networkStatus.setValue(false));
    await typeByTestId('ask.input', 'How am I?');
    expect(screen.getByTestId('ask.send')).toBeDisabled();
    expect(screen.getByText('Needs internet.')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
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
});
