// The sources that are fetched whole. Each yields what it knows of each title, and throws on anything unexpected.
import {
  bangumiFacts,
  bangumiItemSchema,
  groupByMalId,
  offlineEntrySchema,
  offlineFacts,
  type BangumiItem,
} from '@anime/catalog';
import type { Facts, Source } from '@anime/domain/catalog';
import { communityDay, communityDayStart } from '@anime/domain/time';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import * as z from 'zod';
import type { Context } from '../../platform/context.ts';
import { inChunks } from '../../platform/db/chunks.ts';
import { outsideClient } from '../../platform/outside.ts';

export type Download = (context: Context, signal: AbortSignal) => AsyncIterable<[id: number, facts: Facts]>;

const OFFLINE_DATABASE_MAX_BYTES = 200 * 1024 * 1024;

const bangumiFileSchema = z.object({
  siteMeta: z.record(z.string(), z.object({ urlTemplate: z.string() })),
  items: z.array(z.unknown()),
});
const dubListSchema = z.object({ dubbed: z.array(z.int()) });

async function* offlineDatabase({ settings }: Context, signal: AbortSignal): ReturnType<Download> {
  const options = { responseType: 'stream', maxContentLength: OFFLINE_DATABASE_MAX_BYTES, signal } as const;
  const { data: input } = await outsideClient(settings).get<Readable>(settings.OFFLINE_DATABASE_URL, options);
  let lines = 0;
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      // The first line is metadata.
      const known = lines++ > 0 && line && offlineFacts(offlineEntrySchema.parse(JSON.parse(line)));
      if (known) yield known;
      if (lines % 200 === 0) await setImmediate();
    }
  } finally {
    input.destroy();
  }
}

/** It marks no adult titles, so it only adds to those that the catalog has. */
async function* bangumiData({ settings, catalog, now }: Context, signal: AbortSignal): ReturnType<Download> {
  const file = bangumiFileSchema.parse((await outsideClient(settings).get(settings.BANGUMI_DATA_URL, { signal })).data);
  const items: BangumiItem[] = [];
  for (const chunk of inChunks(file.items)) items.push(...z.array(bangumiItemSchema).parse(await setImmediate(chunk)));
  const data = { siteMeta: file.siteMeta, items };
  for (const chunk of inChunks([...groupByMalId(data)])) {
    for (const [id, parts] of await setImmediate(chunk)) {
      if (catalog.get(id)) yield [id, bangumiFacts(parts, data, communityDayStart(communityDay(now())))];
    }
  }
}

async function* myDubList({ settings }: Context, signal: AbortSignal): ReturnType<Download> {
  const { dubbed } = dubListSchema.parse((await outsideClient(settings).get(settings.MYDUBLIST_URL, { signal })).data);
  for (const id of dubbed) yield [id, { dubbed: true }];
}

/** In this order: the first brings the titles that the second fills in. */
export const DOWNLOADS: [Source, Download][] = [
  ['anime-offline-database', offlineDatabase],
  ['bangumi-data', bangumiData],
  ['mydublist', myDubList],
];
