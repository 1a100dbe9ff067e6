import { once } from 'node:events';

import WebSocket from 'ws';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- Tests read replies without declaring their shapes.
export type Json = any;

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else a Buffer. */
  body: Json;
}

export interface TestSocket {
  /** Less the news of prices, which goes to everyone at a time of its own. `next` does wait for it. */
  events: Json[];
  send(message: unknown): void;
  /** The oldest event of that type which no earlier call has taken, waiting for one if need be. */
  next(type: string): Promise<Json>;
  closed: Promise<number>;
  close(): void;
}

/** Calls the API over real HTTP. `request` returns any reply; the verbs return the body, or throw on a refusal. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token = '',
  ) {}

  async request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const parse = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: parse ? JSON.parse(bytes.toString()) : bytes };
  }

  private verb(method: string) {
    return async (path: string, body?: unknown, headers?: Record<string, string>): Promise<Json> => {
      const reply = await this.request(method, path, body, headers);
      if (reply.status >= 300) throw new Error(`${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body;
    };
  }

  get = this.verb('GET');
  post = this.verb('POST');
  put = this.verb('PUT');
  patch = this.verb('PATCH');
  delete = this.verb('DELETE');

  async socket(): Promise<TestSocket> {
    const socket = new WebSocket(`${this.url.replace('http', 'ws')}/socket`, ['tarazu', this.token]);
    const events: Json[] = [];
    const all: Json[] = [];
    const taken = new Set<Json>();
    socket.on('message', (data) => {
      const event = JSON.parse(data.toString());
      all.push(event);
      if (event.type !== 'prices.changed') events.push(event);
    });
    const closed = new Promise<number>((resolve) => socket.once('close', resolve));
    await once(socket, 'open');

    async function next(type: string): Promise<Json> {
      const event = all.find((candidate) => candidate.type === type && !taken.has(candidate));
      if (!event) return once(socket, 'message').then(() => next(type));
      taken.add(event);
      return event;
    }
    return {
      events,
      next,
      closed,
      send: (message) => socket.send(JSON.stringify(message)),
      close: () => socket.close(),
    };
  }
}
