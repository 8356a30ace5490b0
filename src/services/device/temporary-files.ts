import { File, type Directory } from 'expo-file-system';

/** A leftover only takes up space, so a failure to delete it is not worth failing the user's action. */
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
