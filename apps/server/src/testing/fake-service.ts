import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface FakeReply {
  status?: number;
  headers?: Record<string, string>;
  /** Anything but a string is sent as JSON. */
  body?: unknown;
}

export interface FakeService {
  url: string;
  calls: { url: string; headers: IncomingMessage['headers']; body: string }[];
  /** Returning nothing leaves the response to the test. */
  answer(call: FakeService['calls'][number], response: ServerResponse): FakeReply | undefined;
  stop(): void;
}

/** Stands in for an outside service, on a free loopback port. */
export async function startFakeService(answer: FakeService['answer'] = () => ({ status: 404 })): Promise<FakeService> {
  const server = createServer(async (request, response) => {
    const call = { url: request.url!, headers: request.headers, body: await text(request) };
    fake.calls.push(call);
    const reply = fake.answer(call, response);
    if (reply)
      response
        .writeHead(reply.status ?? 200, reply.headers)
        .end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const fake: FakeService = { url, calls: [], answer, stop: () => server.close().closeAllConnections() };
  return fake;
}
