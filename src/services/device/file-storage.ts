import { File, Paths } from 'expo-file-system';

import type { FileStorage } from '../types';

// A move changes the `uri` of the object that it is called on, so no `File` is ever reused.
const getFile = (name: string): File => new File(Paths.document, name);

/** Writes all of `bytes` or throws: Android does not report a short write. */
export function writeFileCompletely(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${file.name}`);
}

/** Every change is a synchronous call, so a save that starts as the app leaves the foreground ends in the same turn. */
export const fileStorage: FileStorage = {
  async list() {
    const files = Paths.document.list().filter((entry) => entry instanceof File);
    return files.map(({ name, size, lastModified }) => ({ name, byteCount: size, modifiedAt: lastModified ?? 0 }));
  },
  exists: async (name) => getFile(name).exists,
  async read(name) {
    const file = getFile(name);
    return file.exists ? file.bytesSync() : null;
  },
  write: async (name, bytes) => writeFileCompletely(getFile(name), bytes),
  rename: async (sourceName, targetName) => getFile(sourceName).moveSync(getFile(targetName), { overwrite: true }),
  async remove(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
};
