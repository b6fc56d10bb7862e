import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createRxDatabase, type RxCollection, type RxDocumentData, type RxJsonSchema } from 'rxdb';
import { deviceStorage, isSharedByTabs } from '../platform/device-storage';

interface Stored {
  id: string;
  /** How many of its edits the server has not acknowledged. */
  unsent: number;
  value: object;
}

const schema: RxJsonSchema<Stored> = {
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: {
    id: { type: 'string', maxLength: 64 },
    unsent: { type: 'integer', minimum: 0, maximum: 1_000_000, multipleOf: 1 },
    value: { type: 'object' },
  },
  required: ['id', 'unsent', 'value'],
  indexes: ['unsent'],
};

const COLLECTIONS = { entries: { schema }, syncState: { schema }, drafts: { schema } };

/** Reads and writes go to the storage itself, never to RxDB's cache, which lags behind other tabs. */
export interface DeviceTable<Value> {
  get(id: string): Promise<Value | undefined>;
  unsent(): Promise<Value[]>;
  /** Atomic per document: `change` runs again when another tab wrote first. Returning the same value writes nothing. */
  update(ids: string[], change: (current: Value | undefined, id: string) => Value | undefined): Promise<void>;
  /** Calls back with every value, and from then on with those that change, in any tab. */
  watch(onValues: (values: Value[]) => void): Promise<void>;
}

/** One database per account. */
export interface DeviceStore {
  table<Value extends object>(
    name: keyof typeof COLLECTIONS,
    countUnsent?: (value: Value) => number,
  ): DeviceTable<Value>;
  close(): Promise<unknown>;
  erase(): Promise<unknown>;
}

function toTable<Value extends object>(
  collection: RxCollection<Stored>,
  countUnsent: (value: Value) => number,
): DeviceTable<Value> {
  const storage = collection.storageInstance;
  const valueOf = (document: Stored): Value => document.value as Value;
  const select = async (selector: object): Promise<RxDocumentData<Stored>[]> =>
    (await storage.query(collection.find({ selector }).getPreparedQuery())).documents;

  async function update(...[ids, change]: Parameters<DeviceTable<Value>['update']>): Promise<void> {
    const found = new Map((await storage.findDocumentsById(ids, true)).map((document) => [document.id, document]));
    const rows = ids.flatMap((id) => {
      const previous = found.get(id);
      const value = change(previous && valueOf(previous), id);
      if (!value || value === previous?.value) return [];
      const bookkeeping = { _deleted: false, _attachments: {}, _meta: { lwt: 1 }, _rev: '' };
      return [{ previous, document: { id, value, unsent: countUnsent(value), ...bookkeeping } }];
    });
    if (rows.length === 0) return;
    const { error: failures } = await storage.bulkWrite(rows, 'update');
    if (failures.some(({ status }) => status !== 409)) throw new Error('The device refused a write.');
    if (failures.length > 0)
      await update(
        failures.map(({ documentId }) => documentId),
        change,
      );
  }

  async function watch(onValues: (values: Value[]) => void): Promise<void> {
    const heights = new Map<string, number>();
    function deliver(documents: RxDocumentData<Stored>[]): void {
      const newer = documents.filter(({ id, _rev }) => parseInt(_rev, 10) > (heights.get(id) ?? 0));
      for (const { id, _rev } of newer) heights.set(id, parseInt(_rev, 10));
      onValues(newer.map(valueOf));
    }
    storage.changeStream().subscribe(({ events }) => deliver(events.map((event) => event.documentData)));
    deliver(await select({}));
  }

  return {
    update,
    watch,
    get: async (id) => (await storage.findDocumentsById([id], false)).map(valueOf)[0],
    unsent: async () => (await select({ unsent: { $gt: 0 } })).map(valueOf),
  };
}

export async function openDeviceStore(userId: string): Promise<DeviceStore> {
  const database = await createRxDatabase({
    name: `member-${userId}`,
    storage: deviceStorage,
    multiInstance: isSharedByTabs,
    closeDuplicates: true,
    hashFunction: async (input) => bytesToHex(sha256(utf8ToBytes(input as string))),
  });
  const collections = await database.addCollections(COLLECTIONS);
  return {
    table: (name, countUnsent = () => 0) => toTable(collections[name], countUnsent),
    close: () => database.close(),
    erase: () => database.remove(),
  };
}
