import { AI_ON_SETTINGS } from '../../../test/helpers/aiSettings';
import { createTestServices, type TestServices } from '../../../test/helpers/createTestServices';
import { runAiJob } from './runAiJob';
import { removeAiProvider, saveAiProvider } from './saveAiProvider';

const REQUEST = { call: 'parseMeal', input: { transcript: 'toast' } } as const;
const OWN_PROVIDER = { baseUrl: 'https://own.test/v1', model: 'own-model' };

const createServices = () => createTestServices({ settings: AI_ON_SETTINGS });
const sendMeal = (services: TestServices) =>
  runAiJob(services, (sendRequest) => sendRequest(REQUEST));

describe('guard', () => {
  test.each([
    ['consent is off', { aiConsent: false, aiConsentHost: 'ai.test' }],
    ['consent is for another host', { aiConsent: true, aiConsentHost: 'other.test' }],
  ])('sends nothing if %s', async (_name, settings) => {
    const services = await createTestServices({ settings });
    await expect(sendMeal(services)).rejects.toMatchObject({ code: 'consentMissing' });
    expect(services.aiClient.calls).toEqual([]);
  });

  test('sends nothing offline', async () => {
    const services = await createServices();
    services.networkStatus.setValue(false);
    await expect(sendMeal(services)).rejects.toMatchObject({ code: 'offline' });
    expect(services.aiClient.calls).toEqual([]);
  });

  test.each([
    ['ai.test', 'test-key'],
    ['other.test', null],
  ])('passes a key saved for %s as %p', async (host, expectedKey) => {
    const services = await createServices();
    await services.secretStore.writeAiKey({ host, apiKey: 'test-key' });
    await sendMeal(services);
    expect(services.aiClient.calls[0].options.apiKey).toBe(expectedKey);
  });

  test('sends nothing that was prepared before cycle tracking was turned off', async () => {
    const services = await createTestServices({
      settings: { ...AI_ON_SETTINGS, cycleEnabled: true },
    });
    const result = runAiJob(services, async (sendRequest) => {
      await services.settingsStore.update({ cycleEnabled: false });
      return sendRequest(REQUEST);
    });
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(services.aiClient.calls).toEqual([]);
  });
});

describe('a pending request', () => {
  test.each([
    ['consent is withdrawn', (services) => services.settingsStore.update({ aiConsent: false })],
    [
      'AI jobs are suspended',
      (services) => services.jobRunner.runWithJobsSuspended(['ai'], async () => null),
    ],
  ])('is cancelled when %s', async (_name, interruptRequest) => {
    const services = await createServices();
    services.aiClient.mode.setValue('pending');
    const result = sendMeal(services).catch((error) => error);
    await new Promise(setImmediate);

    await interruptRequest(services);

    expect(await result).toMatchObject({ code: 'cancelled' });
    expect(services.aiClient.calls[0].options.signal.aborted).toBe(true);
  });
});

describe('changing the provider', () => {
  test('resets consent and deletes the key for a new host', async () => {
    const services = await createServices();
    await services.secretStore.writeAiKey({ host: 'ai.test', apiKey: 'test-key' });

    await saveAiProvider(services, { ...OWN_PROVIDER, apiKey: '' });

    expect(services.settingsStore.getValue()).toMatchObject({
      aiConsent: false,
      aiConsentHost: null,
    });
    expect(await services.secretStore.readAiKey()).toBeNull();
  });

  test('keeps consent and the key for another model on the same host', async () => {
    const services = await createServices();
    await services.secretStore.writeAiKey({ host: 'ai.test', apiKey: 'test-key' });

    await saveAiProvider(services, { baseUrl: 'https://ai.test/v1', model: 'larger', apiKey: '' });
    await sendMeal(services);

    expect(services.aiClient.calls[0].options).toMatchObject({
      apiKey: 'test-key',
      provider: { model: 'larger' },
    });
  });

  test('keeps the key out of the settings', async () => {
    const services = await createServices();
    await saveAiProvider(services, { ...OWN_PROVIDER, apiKey: 'test-key' });
    expect([...services.keyValueStorage.values.values()].join()).not.toContain('test-key');
  });

  test("does not carry consent over to the build's provider", async () => {
    const settings = { aiProvider: OWN_PROVIDER, aiConsent: true, aiConsentHost: 'own.test' };
    const services = await createTestServices({ settings });
    await removeAiProvider(services);
    await expect(sendMeal(services)).rejects.toMatchObject({ code: 'consentMissing' });
  });
});
