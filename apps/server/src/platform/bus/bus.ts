import { EventEmitter } from 'node:events';
import type { Logger } from '../log.ts';
import { openPostgresRelay } from './postgres-relay.ts';

/** Topics and their payloads, which hold ids and never content. A feature adds its own by declaration merging. */
export interface Topics {
  /** Messages from other processes may have been missed: catch up from the tables. */
  resumed: object;
  /** The member's sessions, role or standing changed. Their sockets are checked again and told. */
  accountChanged: { userId: string };
  /** A member deleted their account. */
  memberLeft: object;
  /** The member did something that may unlock an achievement. Sent with `publishLocally`. */
  memberActed: { userId: string };
}

export interface Bus {
  /** Reaches this process at once and the others on the same PostgreSQL soon. Call it after the commit. */
  publish<Topic extends keyof Topics>(topic: Topic, payload: Topics[Topic]): void;
  /** For work that one process should do, not each. */
  publishLocally<Topic extends keyof Topics>(topic: Topic, payload: Topics[Topic]): void;
  subscribe<Topic extends keyof Topics>(topic: Topic, listener: (payload: Topics[Topic]) => unknown): void;
  /** Resolves when no listener is at work. */
  settled(): Promise<void>;
  close(): Promise<void>;
}

export async function openBus(databaseUrl: string | undefined, log: Logger): Promise<Bus> {
  const emitter = new EventEmitter().setMaxListeners(0);
  const working = new Set<Promise<unknown>>();
  const deliver = (topic: string, payload: object): void => void emitter.emit(topic, payload);
  const relay = databaseUrl ? await openPostgresRelay(databaseUrl, deliver, log) : null;

  async function settled(): Promise<void> {
    while (working.size > 0) await Promise.all(working);
  }

  return {
    publish(topic, payload) {
      deliver(topic, payload);
      relay?.send(topic, payload);
    },
    publishLocally: deliver,
    subscribe(topic, listener) {
      emitter.on(topic, (payload) => {
        const work = (async () => listener(payload))()
          .catch((err) => log.error({ err, topic }, 'listener failed'))
          .finally(() => working.delete(work));
        working.add(work);
      });
    },
    settled,
    async close() {
      await settled();
      emitter.removeAllListeners();
      await relay?.close();
    },
  };
}
