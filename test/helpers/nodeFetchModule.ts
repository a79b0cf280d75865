import { request as sendHttpRequest, type ClientRequest } from 'node:http';

interface NativeRequestInit {
  method: string;
  headers: [string, string][];
  redirect: string;
  credentials: string;
}

/** The options that Expo's fetch handed to the native side, oldest first. */
export const nativeRequestInits: NativeRequestInit[] = [];

class NativeResponse {
  head = { status: 0, headers: [] as [string, string][] };
  bodyText = Promise.resolve('');

  get status() {
    return this.head.status;
  }

  get _rawHeaders() {
    return this.head.headers;
  }

  addListener() {}

  text() {
    return this.bodyText;
  }
}

class NativeRequest {
  private httpRequest?: ClientRequest;

  constructor(private readonly response: NativeResponse) {}

  start(url: string, init: NativeRequestInit, body: Uint8Array): Promise<void> {
    if (new URL(url).hostname !== '127.0.0.1') throw new Error(`url must be loopback: ${url}`);
    nativeRequestInits.push(init);
    return new Promise((resolve, reject) => {
      const options = { method: init.method, headers: Object.fromEntries(init.headers) };
      this.httpRequest = sendHttpRequest(url, options, (message) => {
        const { statusCode = 0, headers } = message;
        if (headers.location && init.redirect === 'follow') {
          return resolve(this.start(new URL(headers.location, url).href, init, body));
        }
        const chunks: Buffer[] = [];
        message.on('data', (chunk) => chunks.push(chunk));
        this.response.head = {
          status: statusCode,
          headers: Object.entries(headers).map(([name, value]) => [name, String(value)]),
        };
        // As on Android, the promise never settles if the body does not complete.
        this.response.bodyText = new Promise((resolveText) =>
          message.on('end', () => resolveText(Buffer.concat(chunks).toString())),
        );
        resolve();
      });
      this.httpRequest.on('error', reject).end(Buffer.from(body));
    });
  }

  cancel() {
    this.httpRequest?.destroy();
  }
}

/** Stands in for the Kotlin half of Expo's fetch, so that its JavaScript half runs in jest. */
export const ExpoFetchModule = { NativeRequest, NativeResponse };
