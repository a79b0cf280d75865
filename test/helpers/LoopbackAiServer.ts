import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Responder = (response: ServerResponse) => void;

export function respondWith(status: number, body: unknown, headers = {}): Responder {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return (response) => response.writeHead(status, headers).end(text);
}

export function respondWithMessage(message: object, finishReason = 'stop'): Responder {
  return respondWith(200, { choices: [{ message, finish_reason: finishReason }] });
}

/** An HTTP server on 127.0.0.1 that answers with `responders` in order, and repeats the last. */
export class LoopbackAiServer {
  responders: Responder[] = [];
  readonly requests: { path: string; headers: IncomingHttpHeaders; bodyText: string }[] = [];

  private readonly server = createServer((request, response) => {
    const chunks: Buffer[] = [];
    request.on('data', (chunk) => chunks.push(chunk));
    request.on('end', () => {
      const responder = this.responders[this.requests.length] ?? this.responders.at(-1);
      const bodyText = Buffer.concat(chunks).toString();
      this.requests.push({ path: request.url ?? '', headers: request.headers, bodyText });
      responder?.(response);
    });
  });

  get origin(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  start(): Promise<void> {
    return new Promise((resolve) => this.server.listen(0, '127.0.0.1', resolve));
  }

  stop(): Promise<void> {
    this.server.closeAllConnections();
    return new Promise((resolve) => this.server.close(() => resolve()));
  }
}
