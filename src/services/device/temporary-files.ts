import { File, type Directory } from 'expo-file-system';

/** An undeleted temporary file only uses disk space, so a failure to delete it is ignored. */
export function deleteIfPossible(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {}
}

export async function readAndDeleteFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    deleteIfPossible(file);
  }
}
