import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from '../log.ts';

const CHANNEL = 'community';
/** NOTIFY refuses 8,000 bytes. */
const PACKET_BYTES = 7500;
/** Each NOTIFY takes a lock on the whole database, so messages share one. */
const GATHER_MS = 10;
const RECONNECT_MS = 500;

export interface Relay {
  send(topic: string, payload: object): void;
  close(): Promise<void>;
}

function takePacket(queue: string[]): string[] {
  let bytes = 0;
  const overflow = queue.findIndex((message) => (bytes += Buffer.byteLength(message) + 1) > PACKET_BYTES);
  return queue.splice(0, overflow === -1 ? queue.length : Math.max(overflow, 1));
}

/** Carries bus messages between processes by LISTEN/NOTIFY, which replays nothing: a gap is announced as `resumed`. */
export async function openPostgresRelay(
  connectionString: string,
  deliver: (topic: string, payload: object) => void,
  log: Logger,
): Promise<Relay> {
  const origin = randomUUID();
  const queue: string[] = [];
  let client: pg.Client | null = null;
  let gathering: NodeJS.Timeout | undefined;
  let retrying: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function flush(): Promise<void> {
    while (client && queue.length > 0) {
      const packet = `["${origin}",${takePacket(queue).join()}]`;
      await client
        .query('select pg_notify($1, $2)', [CHANNEL, packet])
        .catch((err) => log.warn({ err }, 'notify failed'));
    }
    gathering = undefined;
  }

  function send(topic: string, payload: object): void {
    if (!client) return;
    queue.push(JSON.stringify([topic, payload]));
    gathering ??= setTimeout(flush, GATHER_MS);
  }

  async function connect(): Promise<void> {
    const next = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 5000 });
    next.on('error', (err) => log.warn({ err }, 'lost the connection for notifications'));
    next.on('notification', ({ payload = '[]' }) => {
      const [sender, ...messages]: [string, ...[string, object][]] = JSON.parse(payload);
      if (sender !== origin) for (const message of messages) deliver(...message);
    });
    await next.connect();
    await next.query(`listen ${CHANNEL}`);
    if (isClosed) return next.end();
    client = next.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    client = null;
    if (isClosed) return;
    retrying = setTimeout(() => connect().then(announceGap, reconnectSoon), RECONNECT_MS);
  }

  /** Both ways: this process missed the others' messages, and they missed its own. */
  function announceGap(): void {
    deliver('resumed', {});
    send('resumed', {});
  }

  await connect();
  return {
    send,
    async close() {
      isClosed = true;
      clearTimeout(retrying);
      clearTimeout(gathering);
      await flush();
      await client?.end();
    },
  };
}
