import { screen } from '@testing-library/react-native';
import { upsertMutedTopic } from '../../src/db/queries/insights';
import { AI_ON_SETTINGS } from '../helpers/aiSettings';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { pressByTestId, renderApp, typeByTestId } from '../helpers/renderApp';

async function openAiSettings(
  settings = {},
  prepareServices?: (services: TestServices) => unknown,
) {
  const services = await createTestServices({ settings });
  await prepareServices?.(services);
  await renderApp(services, '/settings/ai');
  return services;
}

const removeEndpoint = (services: TestServices) => services.bundledAiProvider.setValue(null);

async function submitProvider(baseUrl: string) {
  await typeByTestId('aiProvider.baseUrl', baseUrl);
  await typeByTestId('aiProvider.model', 'own-model');
  await typeByTestId('aiProvider.apiKey', 'test-key');
  await pressByTestId('aiProvider.save');
}

test('turns AI on with one tap in a build that has an endpoint', async () => {
  const services = await openAiSettings();
  await pressByTestId('ai.consent');
  expect(services.settingsStore.getValue()).toMatchObject(AI_ON_SETTINGS);
});

test('leads through the provider form to consent in a build without one', async () => {
  const services = await openAiSettings({}, removeEndpoint);
  await pressByTestId('ai.consent');
  await submitProvider('own.test/v1/');
  expect(screen.getByTestId('dialog')).toHaveTextContent(/sent to the language model at own\.test/);

  await pressByTestId('aiProvider.consent');

  expect(await screen.findByTestId('ai.consent')).toBeChecked();
  expect(await services.secretStore.readAiKey()).toEqual({ host: 'own.test', apiKey: 'test-key' });
});

test('opens the provider form before onboarding is finished', async () => {
  await openAiSettings({ onboarded: false }, removeEndpoint);
  await pressByTestId('ai.consent');
  expect(await screen.findByTestId('aiProvider')).toBeOnTheScreen();
});

test('leaves AI off if consent for a new host is declined', async () => {
  await openAiSettings(AI_ON_SETTINGS);
  await pressByTestId('aiSettings.editProvider');
  await submitProvider('https://own.test/v1');

  await pressByTestId('dialog.dismiss');

  expect(await screen.findByTestId('ai.consent')).not.toBeChecked();
});

test('rejects an address without https and saves nothing', async () => {
  const services = await openAiSettings();
  await pressByTestId('aiSettings.editProvider');
  await submitProvider('http://own.test/v1');
  expect(screen.getByText(/Use an https address/)).toBeOnTheScreen();
  expect(await services.secretStore.readAiKey()).toBeNull();
});

test('tests the connection without any data', async () => {
  const services = await openAiSettings(AI_ON_SETTINGS);
  await pressByTestId('aiSettings.test');
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(services.aiClient.calls.map(({ request }) => request)).toEqual([
    { call: 'testConnection', input: {} },
  ]);
});

test.each([
  ['keyRejected', /didn't accept your key.*Enter a valid key/],
  ['modelUnknown', /doesn't know this model.*Check the model name/],
  ['creditExhausted', /out of credit.*Add credit/],
] as const)('gives the cause and the next step for %s', async (mode, expectedText) => {
  const services = await openAiSettings(AI_ON_SETTINGS);
  services.aiClient.mode.setValue(mode);
  await pressByTestId('aiSettings.test');
  expect(await screen.findByTestId('ai.failure')).toHaveTextContent(expectedText);
});

test('removes a saved key', async () => {
  const services = await openAiSettings(AI_ON_SETTINGS, ({ secretStore }) =>
    secretStore.writeAiKey({ host: 'ai.test', apiKey: 'test-key' }),
  );
  await pressByTestId('aiSettings.removeKey');
  expect(await services.secretStore.readAiKey()).toBeNull();
  expect(screen.queryByText('API key')).toBeNull();
});

test('allows a muted topic again', async () => {
  const topic = {
    id: 'topic',
    metrics: ['caffeineMg', 'sleepMinutes'],
    updatedAt: '2026-04-01T00:00:00.000Z',
  };
  await openAiSettings(AI_ON_SETTINGS, ({ database }) =>
    database.runTransaction((transaction) => upsertMutedTopic(transaction, topic)),
  );
  expect(await screen.findByText('Caffeine and Sleep')).toBeOnTheScreen();

  await pressByTestId('aiSettings.unmute');

  expect(screen.queryByText('Caffeine and Sleep')).toBeNull();
});
