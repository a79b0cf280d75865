import {
  LoopbackAiServer,
  respondWith,
  respondWithMessage,
  type Responder,
} from '../../../test/helpers/LoopbackAiServer';
import { nativeRequestInits } from '../../../test/helpers/nodeFetchModule';
import { buildPromptMessages } from '../../domain/ai/prompts';
import { AI_TIMEOUT_MS } from './aiClient';
import { createHttpAiClient } from './httpAiClient';

// The client runs on the phone's JavaScript stack: axios's fetch adapter, Expo's fetch, and React
// Native's Request and Response.
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () =>
  require('../../../test/helpers/nodeFetchModule'),
);
jest.mock('axios', () => {
  const { Headers, Request, Response } = require('whatwg-fetch');
  Object.assign(globalThis, { Headers, Request, Response });
  return jest.requireActual('axios');
});

const API_KEY = 'test-key-4711';
const INPUT = { transcript: 'two eggs and a café crème' };
const DRAFT = {
  name: 'Eggs',
  items: [{ name: 'Café crème', portion: '1', kcal: 40 }],
  triggerTags: [],
};
const DRAFT_JSON = JSON.stringify(DRAFT);

let server: LoopbackAiServer;
beforeEach(async () => {
  server = new LoopbackAiServer();
  await server.start();
});
afterEach(() => server.stop());

const respondWithContent = (content: string) => respondWithMessage({ content });
const respondWithError = (status: number, error: unknown) => respondWith(status, { error });
const listBodies = () => server.requests.map(({ bodyText }) => JSON.parse(bodyText));

function buildOptions(changes = {}) {
  const provider = { baseUrl: `${server.origin}/v1`, model: 'test-model' };
  return { provider, apiKey: API_KEY, signal: new AbortController().signal, ...changes };
}

function parseMeal(responders: Responder[], { timeoutMs = AI_TIMEOUT_MS, ...changes } = {}) {
  server.responders = responders;
  return createHttpAiClient(timeoutMs).parseMeal(INPUT, buildOptions(changes));
}

describe('request', () => {
  test('posts the model, the previewed messages and a strict schema', async () => {
    await parseMeal([respondWithContent(DRAFT_JSON)]);

    expect(server.requests[0].path).toBe('/v1/chat/completions');
    expect(listBodies()).toEqual([
      {
        model: 'test-model',
        messages: buildPromptMessages({ call: 'parseMeal', input: INPUT }),
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'parseMeal', strict: true, schema: expect.any(Object) },
        },
      },
    ]);
  });

  test('has the key in its Authorization header and not in its body', async () => {
    await parseMeal([respondWithContent(DRAFT_JSON)]);
    expect(server.requests[0].headers.authorization).toBe(`Bearer ${API_KEY}`);
    expect(server.requests[0].bodyText).not.toContain(API_KEY);
  });

  test('has no Authorization header without a key', async () => {
    await parseMeal([respondWithContent(DRAFT_JSON)], { apiKey: null });
    expect(server.requests[0].headers).not.toHaveProperty('authorization');
  });

  test('neither sends nor stores cookies', async () => {
    await parseMeal([respondWithContent(DRAFT_JSON)]);
    expect(nativeRequestInits.at(-1).credentials).toBe('omit');
  });

  test('carries a photo as a data URL', async () => {
    server.responders = [respondWithContent(DRAFT_JSON)];
    await createHttpAiClient().analysePhoto({ jpegBase64: '/9j/AAAA' }, buildOptions());
    expect(listBodies()[0].messages[1].content[1].image_url.url).toBe(
      'data:image/jpeg;base64,/9j/AAAA',
    );
  });

  test.each([301, 302, 307, 308])('is not repeated after redirect %i', async (status) => {
    const responders = [
      respondWith(status, '', { Location: '/moved' }),
      respondWithContent(DRAFT_JSON),
    ];
    await expect(parseMeal(responders)).rejects.toMatchObject({ code: 'redirected' });
    expect(server.requests).toHaveLength(1);
  });
});

describe('output', () => {
  test.each([
    ['plain JSON', DRAFT_JSON],
    ['fenced JSON', `\`\`\`json\n${DRAFT_JSON}\n\`\`\``],
    ['JSON after a reasoning block', `<think>{"name": maybe}</think>\n${DRAFT_JSON}`],
    ['JSON inside prose', `Here you are: ${DRAFT_JSON} Enjoy!`],
    ['JSON after an apology', `Sorry for the wait: ${DRAFT_JSON}`],
  ])('is read from %s', async (_name, content) => {
    expect(await parseMeal([respondWithContent(content)])).toEqual(DRAFT);
  });

  test('keeps only built-in trigger tags, in their stored spelling', async () => {
    const content = JSON.stringify({ ...DRAFT, triggerTags: ['High-fodmap', 'nightshade'] });
    expect((await parseMeal([respondWithContent(content)])).triggerTags).toEqual(['high-FODMAP']);
  });

  test('is requested again after unparseable text', async () => {
    expect(await parseMeal([respondWithContent('Sure!'), respondWithContent(DRAFT_JSON)])).toEqual(
      DRAFT,
    );
  });

  test.each([
    ['text', respondWithContent('Sure!')],
    ['another shape', respondWithContent('{"items":"eggs"}')],
    ['a truncated answer', respondWithMessage({ content: DRAFT_JSON }, 'length')],
    ['no choices', respondWith(200, { choices: [] })],
    ['an empty body', respondWith(200, '')],
  ])('is unreadable after %s twice', async (_name, responder) => {
    await expect(parseMeal([responder])).rejects.toMatchObject({ code: 'unreadable' });
    expect(server.requests).toHaveLength(2);
  });

  test.each([
    [400, { message: 'This response_format type is unavailable now' }],
    [422, 'Failed to deserialize the JSON body'],
  ])('is requested without response_format after HTTP %i', async (status, error) => {
    expect(
      await parseMeal([respondWithError(status, error), respondWithContent(DRAFT_JSON)]),
    ).toEqual(DRAFT);
    expect(listBodies().map((body) => 'response_format' in body)).toEqual([true, false]);
  });

  test.each([
    ['the refusal field', { content: null, refusal: 'Not this.' }, 'Not this.'],
    ['prose', { content: "I'm sorry, but I can't help." }, "I'm sorry, but I can't help."],
    ['prose after reasoning', { content: '<think>No.</think>\nI can’t help.' }, 'I can’t help.'],
  ])("is a refusal with the model's own words from %s", async (_name, message, refusal) => {
    const result = parseMeal([respondWithMessage(message)]);
    await expect(result).rejects.toMatchObject({ code: 'refused', refusal });
    expect(server.requests).toHaveLength(1);
  });
});

describe('failure', () => {
  const oversizedBody = 'x'.repeat(600_000);

  test.each([
    ['busy', 'HTTP 429', respondWithError(429, { message: 'Rate limit reached' })],
    [
      'busy',
      'an error inside HTTP 200',
      respondWithError(200, { code: 429, message: 'Slow down' }),
    ],
    ['providerFailed', 'a string error inside HTTP 200', respondWithError(200, 'Upstream failed')],
    ['providerFailed', 'HTTP 500', respondWith(500, '<html>Internal error</html>')],
    ['keyRejected', 'HTTP 401', respondWith(401, '')],
    [
      'keyRejected',
      'HTTP 400 about the key',
      respondWithError(400, { message: 'API key not valid' }),
    ],
    ['creditExhausted', 'HTTP 402', respondWith(402, '')],
    [
      'creditExhausted',
      'HTTP 429 with insufficient_quota',
      respondWithError(429, { code: 'insufficient_quota' }),
    ],
    [
      'modelUnknown',
      'HTTP 404 about the model',
      respondWithError(404, "model 'test-model' not found"),
    ],
    [
      'modelUnknown',
      'HTTP 400 about the model',
      respondWithError(400, { code: 'model_not_found' }),
    ],
    [
      'modelUnknown',
      'a model error that mentions the key',
      respondWithError(404, 'The model does not exist or your API key has no access'),
    ],
    ['timeout', 'HTTP 504', respondWith(504, '')],
    ['addressInvalid', 'any other HTTP 404', respondWith(404, 'Not Found')],
    ['addressInvalid', 'a web page', respondWith(200, '<!doctype html><title>Sign in</title>')],
    [
      'requestTooLarge',
      'an exceeded context',
      respondWithError(400, { code: 'context_length_exceeded' }),
    ],
    ['refused', 'a content filter error', respondWithError(400, { code: 'content_filter' })],
    ['refused', 'a filtered answer', respondWithMessage({ content: null }, 'content_filter')],
    [
      'responseTooLarge',
      'a declared oversized body',
      respondWith(200, oversizedBody, { 'Content-Length': 600_000 }),
    ],
    ['responseTooLarge', 'a chunked oversized body', respondWith(200, oversizedBody)],
    ['offline', 'a dropped connection', (response) => response.destroy()],
  ])('is %s for %s, without a retry', async (code, _name, responder) => {
    await expect(parseMeal([responder])).rejects.toMatchObject({ code });
    expect(server.requests).toHaveLength(1);
  });

  test('is imagesUnsupported if a text-only model gets a photo', async () => {
    server.responders = [
      respondWithError(400, { message: 'image_url is only supported by certain models' }),
    ];
    const result = createHttpAiClient().analysePhoto({ jpegBase64: '/9j/' }, buildOptions());
    await expect(result).rejects.toMatchObject({ code: 'imagesUnsupported' });
  });

  test.each([
    ['no response', () => undefined],
    ['a body that stalls', (response) => response.writeHead(200).write('{')],
  ])('is a timeout for %s', async (_name, responder) => {
    await expect(parseMeal([responder], { timeoutMs: 300 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  test('is a timeout after 30 seconds by default', async () => {
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    await parseMeal([respondWithContent(DRAFT_JSON)]);
    expect(setTimeoutSpy).toHaveBeenCalledWith(expect.any(Function), 30_000);
    setTimeoutSpy.mockRestore();
  });

  test('is a cancellation that closes the connection', async () => {
    const controller = new AbortController();
    let result: Promise<unknown>;
    await new Promise((resolveClosed) => {
      const abortOnArrival: Responder = (response) => {
        response.on('close', resolveClosed);
        controller.abort();
      };
      result = parseMeal([abortOnArrival], { signal: controller.signal }).catch((error) => error);
    });
    expect(await result).toMatchObject({ code: 'cancelled' });
  });

  test('holds neither the key nor the request', async () => {
    const error = await parseMeal([respondWithError(401, `Wrong key ${API_KEY}`)]).catch(
      (reason) => reason,
    );
    const errorText = JSON.stringify(error, Object.getOwnPropertyNames(error));
    expect(errorText).not.toMatch(/test-key|eggs/);
  });
});
