import fc from 'fast-check';
import { aiProviderFormSchema, aiProviderSchema, getAiAccess } from './aiProvider';

const parseAddress = (baseUrl: string) => aiProviderSchema.safeParse({ baseUrl, model: 'm' });
const parseKey = (apiKey: string) =>
  aiProviderFormSchema.safeParse({ baseUrl: 'https://ai.test', model: 'm', apiKey });

test.each([
  'https://ai.test/v1',
  ' https://ai.test/v1/ ',
  'ai.test/v1',
  'HTTPS://AI.test:443/v1',
  'https://ai.test/v1/chat/completions',
])('normalizes the address "%s"', (address) => {
  expect(parseAddress(address).data?.baseUrl).toBe('https://ai.test/v1');
});

test.each(['http://localhost:11434/v1', 'http://127.0.0.1:8080/v1', 'http://[::1]:1234/v1'])(
  'accepts plain HTTP on loopback: %s',
  (address) => expect(parseAddress(address).data?.baseUrl).toBe(address),
);

test.each([
  ['http://ai.test/v1', /https address/],
  ['http://localhost.ai.test/v1', /https address/],
  ['ftp://ai.test', /https address/],
  ['https://user:secret@ai.test/v1', /API key/],
  ['https://ai.test/v1?key=secret', /API key/],
  ['my provider', /isn't a web address/],
  ['', /Enter the provider's address/],
])('rejects the address "%s" and names the cause', (address, message) => {
  expect(parseAddress(address).error?.issues[0].message).toMatch(message);
});

test('leaves a normalized address unchanged', () => {
  fc.assert(
    fc.property(fc.webUrl({ validSchemes: ['https'] }), (address) => {
      const baseUrl = parseAddress(address).data?.baseUrl;
      fc.pre(baseUrl !== undefined);
      expect(parseAddress(baseUrl).data?.baseUrl).toBe(baseUrl);
    }),
  );
});

test.each(['abc-123', ' abc-123\n', 'Bearer abc-123'])('reads the pasted key %j', (text) => {
  expect(parseKey(text).data?.apiKey).toBe('abc-123');
});

test('rejects a key that cannot be a header value', () => {
  expect(parseKey('abc\n123').success).toBe(false);
});

describe('getAiAccess', () => {
  const provider = { baseUrl: 'https://ai.test/v1', model: 'm' };
  const consent = { aiConsent: true, aiConsentHost: 'ai.test', aiProvider: null };

  test('is on for the host that the user consented to', () => {
    expect(getAiAccess(consent, provider).status).toBe('on');
  });

  test.each(['https://other.test/v1', 'https://ai.test:8443/v1'])('is off for %s', (baseUrl) => {
    expect(getAiAccess(consent, { ...provider, baseUrl }).status).toBe('off');
  });

  test("prefers the user's provider to the build's", () => {
    const aiProvider = { baseUrl: 'https://own.test', model: 'm' };
    expect(getAiAccess({ ...consent, aiProvider }, provider).host).toBe('own.test');
  });

  test('is unconfigured for a stored address without https', () => {
    const aiProvider = { ...provider, baseUrl: 'http://ai.test/v1' };
    expect(getAiAccess({ ...consent, aiProvider }, null).status).toBe('unconfigured');
  });
});
