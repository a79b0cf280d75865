import { act, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { FAKE_REFUSAL } from '../../dev/FakeAiClient';
import { chatMessages } from '../../src/db/schema/ai';
import { openAsk, pauseHistoryRead, sendQuestion } from '../helpers/aiRoutes';
import { AI_ON_SETTINGS } from '../helpers/aiSettings';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { pressByLabel, pressByTestId, renderApp, typeByTestId } from '../helpers/renderApp';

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

  test('puts a suggested question in the field, and sends nothing yet', async () => {
    const services = await openAsk();
    await pressByLabel('Which foods upset my gut?');
    expect(screen.getByTestId('ask.input')).toHaveDisplayValue('Which foods upset my gut?');
    expect(services.aiClient.calls).toEqual([]);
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

  test('stops at once while the history is being read, and sends nothing afterwards', async () => {
    const services = await openAsk();
    const resumeRead = pauseHistoryRead(services);
    await sendQuestion('How am I?');

    await pressByTestId('ask.stop');

    expect(await screen.findByTestId('ask.retry')).toBeEnabled();
    await resumeRead();
    expect(services.aiClient.calls).toEqual([]);
  });

  test('keeps the sending notice while an overlong question is typed', async () => {
    const services = await openAsk();
    services.aiClient.mode.setValue('pending');
    await sendQuestion('How am I?');
    await typeByTestId('ask.input', 'x'.repeat(1001));
    expect(screen.getByText('Sending to AI at ai.test…')).toBeOnTheScreen();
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
