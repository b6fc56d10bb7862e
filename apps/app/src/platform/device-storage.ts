import { createMMKV } from 'react-native-mmkv';
import { categorizeBulkWriteRows, type RxStorage, type RxStorageInstanceCreationParams } from 'rxdb';
import { getRxStorageMemory, type RxStorageInstanceMemory } from 'rxdb/plugins/storage-memory';

const memory = getRxStorageMemory();

/** RxDB's free storages for phones stop at 500 documents or rewrite everything per edit. This writes one key. */
async function createStorageInstance<Doc>(
  params: RxStorageInstanceCreationParams<Doc, object>,
): Promise<RxStorageInstanceMemory<Doc>> {
  const disk = createMMKV({ id: `${params.databaseName}.${params.collectionName}` });
  const instance = (await memory.createStorageInstance(params)) as RxStorageInstanceMemory<Doc>;
  const [writeToMemory, removeFromMemory] = [instance.bulkWrite.bind(instance), instance.remove.bind(instance)];
  await writeToMemory(
    disk.getAllKeys().map((key) => ({ document: JSON.parse(disk.getString(key) as string) })),
    'load',
  );

  // The disk goes first: when it refuses, the write rejects and memory is left as it was.
  instance.bulkWrite = async (rows, context) => {
    instance.ensurePersistence();
    const { primaryPath, internals } = instance;
    const accepted = categorizeBulkWriteRows(instance, primaryPath as never, internals.documents, rows, context);
    for (const { document } of [...accepted.bulkInsertDocs, ...accepted.bulkUpdateDocs]) {
      disk.set(String(document[primaryPath]), JSON.stringify(document));
    }
    return writeToMemory(rows, context);
  };
  instance.remove = () => {
    disk.clearAll();
    return removeFromMemory();
  };
  return instance;
}

export const deviceStorage: RxStorage<unknown, unknown> = {
  ...memory,
  name: 'memory-over-mmkv',
  createStorageInstance,
};
export const isSharedByTabs = false;
