import { Directory, File, Paths } from 'expo-file-system';

import { isRecoveryCopy } from '../storage/document-store';
import type { FileStorage, StoredFile } from '../types';

/** Android's backup rules match directories and not suffixes; plugins/with-encrypted-backup.js excludes this one. */
const RECOVERY_DIRECTORY_NAME = 'recovery';

const getRecoveryDirectory = (): Directory => new Directory(Paths.document, RECOVERY_DIRECTORY_NAME);

/**
 * Release 1.0 kept recovery copies beside the documents, where each stays until it is replaced or removed.
 * A move changes the `uri` of the object that it is called on, so no `File` is ever reused.
 */
function getFile(name: string): File {
  const file = new File(Paths.document, name);
  return isRecoveryCopy(name) && !file.exists ? new File(getRecoveryDirectory(), name) : file;
}

function removeFile(name: string): void {
  const file = getFile(name);
  if (file.exists) file.delete();
}

/** Lists the files directly inside `directory`. */
export function listFiles(directory: Directory): StoredFile[] {
  const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
  return files.map(({ name, size, lastModified }) => ({ name, byteCount: size, modifiedAt: lastModified ?? 0 }));
}

/** Writes all of `bytes` or throws: Android does not report a short write. */
export function writeFileCompletely(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${file.name}`);
}

/** Every change is a synchronous call, so a save that starts as the app leaves the foreground ends in the same turn. */
export const fileStorage: FileStorage = {
  list: async () => [...listFiles(Paths.document), ...listFiles(getRecoveryDirectory())],
  exists: async (name) => getFile(name).exists,
  async read(name) {
    const file = getFile(name);
    return file.exists ? file.bytesSync() : null;
  },
  write: async (name, bytes) => writeFileCompletely(getFile(name), bytes),
  async rename(sourceName, targetName) {
    const source = getFile(sourceName);
    if (!source.exists) throw new Error(`Cannot rename ${sourceName} to ${targetName}: it does not exist`);
    if (isRecoveryCopy(targetName)) getRecoveryDirectory().create({ idempotent: true });
    removeFile(targetName);
    source.moveSync(getFile(targetName));
  },
  remove: async (name) => removeFile(name),
};
