import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { TestSocket } from './test-socket.ts';

export function reviewOf(changes: object = {}): any {
  return {
    state: 'published',
    title: 'Vale a viagem',
    body: 'Uma resenha de exemplo. '.repeat(10),
    score: 9,
    spoiler: false,
    ...changes,
  };
}

export function tierListOf(changes: object = {}, items: object[] = [{ label: 'Ação' }]): any {
  return { title: 'Melhores', subject: 'other', state: 'published', tiers: [{ label: 'S', items }], ...changes };
}

export function votingListOf(title = 'Melhor abertura'): any {
  return { title, options: [{ label: 'Uma' }, { label: 'Outra' }] };
}

export function pictureOf(width = 64, height = 64): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: '#ff0000' } });
}

/** Sends a chat message and gives it back as the room received it. */
export async function say(socket: TestSocket, body: string, more: object = {}): Promise<any> {
  socket.send({ type: 'sendMessage', clientId: randomUUID(), body, ...more });
  for (;;) {
    const { message } = await socket.next('onMessageReceived');
    if (message.body === body) return message;
  }
}
