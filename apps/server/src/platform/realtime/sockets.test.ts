import { socketCloseCodes } from '@anime/contract';
import { afterAll, expect, test } from 'vitest';
import { openTestSocket, startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test.each([{ type: 'auth', token: 'errado' }, { type: 'ping' }, 'texto'])(
  'a first frame %j closes the socket',
  async (frame) => {
    const client = await openTestSocket(server.url);
    client.send(frame);
    expect([await client.closed, client.events]).toEqual([socketCloseCodes.signedOut, []]);
  },
);

test('an unknown frame gets an error and leaves the socket open', async () => {
  const client = await (await server.signUp()).connect();
  client.socket.send('{nada');
  client.send({ type: 'ping' });
  await client.next('pong');
  expect(client.events.map(({ type }) => type)).toEqual(['ready', 'error', 'pong']);
});

test('signing out closes the sockets of that session alone', async () => {
  const member = await server.signUp();
  const { token } = await server.api.signIn({ body: member });
  const [leaving, staying] = [await member.connect(), await openTestSocket(server.url, token)];
  await member.api.signOut();
  expect(await leaving.closed).toBe(socketCloseCodes.signedOut);
  staying.send({ type: 'ping' });
  expect(await staying.next('pong')).toEqual({ type: 'pong' });
});

test('a burst shares frames, keeps its order and spares the excepted', async () => {
  const [ana, bia] = [await server.signUp(), await server.signUp()];
  const [anas, bias] = [await ana.connect(), await bia.connect()];
  let frames = 0;
  anas.socket.on('message', () => frames++);
  for (let n = 0; n < 5; n++) server.context.sockets.broadcast({ type: 'pong', n }, new Set(n === 2 ? [bia.id] : []));
  const numbers = ({ events }) => events.slice(1).map(({ n }) => n);
  await expect
    .poll(() => [numbers(anas), numbers(bias)], { timeout: 10_000 })
    .toEqual([
      [0, 1, 2, 3, 4],
      [0, 1, 3, 4],
    ]);
  expect(frames).toBe(2);
});
