import type { FileStorage, StoredFile } from '@/services/types';

/** While this `localStorage` key is set, every write fails as on a full disk. */
export const DISK_FULL_KEY = 'ganttfold:disk-full';

const DATABASE_NAME = 'ganttfold';
const STORE_NAME = 'files';

interface FileRecord extends StoredFile {
  bytes: Uint8Array;
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function openDatabase(): Promise<{ database: IDBDatabase; files: Map<string, FileRecord> }> {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'name' });
  const database = await waitForRequest(request);
  const records = await waitForRequest<FileRecord[]>(database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll());
  return { database, files: new Map(records.map((record) => [record.name, record])) };
}

/**
 * Serves files from memory and mirrors them to IndexedDB. No operation waits for its transaction, so a save that
 * starts while the page unloads issues all of its steps in time, as the phone's synchronous file calls do.
 */
export function createBrowserStorage(): FileStorage {
  const opened = openDatabase();

  async function changeFiles(removedName: string, addedRecord?: FileRecord): Promise<void> {
    const { database, files } = await opened;
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    files.delete(removedName);
    transaction.objectStore(STORE_NAME).delete(removedName);
    if (addedRecord !== undefined) {
      files.set(addedRecord.name, addedRecord);
      transaction.objectStore(STORE_NAME).put(addedRecord);
    }
    transaction.commit();
  }

  return {
    list: async () => [...(await opened).files.values()],
    exists: async (name) => (await opened).files.has(name),
    read: async (name) => (await opened).files.get(name)?.bytes ?? null,
    async write(name, bytes) {
      if (localStorage.getItem(DISK_FULL_KEY) !== null) throw new Error(`No space left to write ${name}`);
      await changeFiles(name, { name, bytes, byteCount: bytes.length, modifiedAt: Date.now() });
    },
    async rename(sourceName, targetName) {
      const record = (await opened).files.get(sourceName);
      if (record === undefined) throw new Error(`Cannot rename ${sourceName}: it does not exist`);
      await changeFiles(sourceName, { ...record, name: targetName });
    },
    remove: (name) => changeFiles(name),
  };
}
