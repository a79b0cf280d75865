import Constants from 'expo-constants';
import { readBundledAiProvider } from './bundledAiProvider';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test('reads the provider from the Expo config', () => {
  Constants.expoConfig.extra = { aiBaseUrl: 'https://ai.test/v1/', aiModel: 'test-model' };
  expect(readBundledAiProvider()).toEqual({ baseUrl: 'https://ai.test/v1', model: 'test-model' });
});

test.each([
  ['no configuration', {}],
  ['no model', { aiBaseUrl: 'https://ai.test/v1' }],
  ['an address without https', { aiBaseUrl: 'http://ai.test/v1', aiModel: 'test-model' }],
])('has no provider with %s', (_name, extra) => {
  Constants.expoConfig.extra = extra;
  expect(readBundledAiProvider()).toBeNull();
});
