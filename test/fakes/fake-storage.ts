import { serializeProject } from '@/lib/formats/gan/gan-document';
import { decodeText, encodeUtf8 } from '@/lib/formats/shared/text-codec';
import type { Project } from '@/lib/model/types';
import type { FileStorage } from '@/services/types';

export interface FakeStorage extends FileStorage {
  /** While true, a write stores half of its bytes and then throws. */
  isDiskFull: boolean;
  getFileNames(): string[];
  getText(name: string): string | null;
  putText(name: string, text: string): void;
  /** Stores `project` as an earlier run of the app would have. */
  putProject(project: Project): void;
}

export function createFakeStorage(): FakeStorage {
  const files = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();
  let writeCount = 0;
  const putBytes = (name: string, bytes: Uint8Array) => void files.set(name, { bytes, modifiedAt: ++writeCount });

  const storage: FakeStorage = {
    isDiskFull: false,
    list: async () =>
      [...files].map(([name, { bytes, modifiedAt }]) => ({ name, byteCount: bytes.length, modifiedAt })),
    exists: async (name) => files.has(name),
    read: async (name) => files.get(name)?.bytes ?? null,
    async write(name, bytes) {
      putBytes(name, storage.isDiskFull ? bytes.slice(0, bytes.length / 2) : bytes);
      if (storage.isDiskFull) throw new Error(`ENOSPC: no space left on device, write '${name}'`);
    },
    async rename(sourceName, targetName) {
      const file = files.get(sourceName);
      if (file === undefined) throw new Error(`ENOENT: no such file, rename '${sourceName}'`);
      files.delete(sourceName);
      files.set(targetName, file);
    },
    remove: async (name) => void files.delete(name),
    getFileNames: () => [...files.keys()].sort(),
    getText: (name) => (files.has(name) ? decodeText(files.get(name)!.bytes) : null),
    putText: (name, text) => putBytes(name, encodeUtf8(text)),
    putProject: (project) => storage.putText(`${project.id}.gan`, serializeProject(project)),
  };
  return storage;
}
