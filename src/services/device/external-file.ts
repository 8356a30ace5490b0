import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { LIMITS } from '@/lib/model/limits';

import type { PickedFile } from '../types';
import { deleteIfPossible, readAndDeleteFile } from './temporary-files';

/** Wraps a file from the picker or another app. iOS provides a copy, which is deleted; Android, the original. */
export function createExternalFile(uri: string, name: string, getByteCount: () => number | null): PickedFile {
  const isCopy = Platform.OS === 'ios' && uri.includes('Inbox/');

  async function measureFile(): Promise<number | null> {
    const byteCount = getByteCount();
    // A file over the limit is refused without being read.
    if (isCopy && byteCount !== null && byteCount > LIMITS.fileBytes) deleteIfPossible(new File(uri));
    return byteCount;
  }

  const readFile = async (): Promise<Uint8Array> => (isCopy ? readAndDeleteFile(uri) : new File(uri).bytes());
  let byteCount: Promise<number | null> | undefined;
  let bytes: Promise<Uint8Array> | undefined;
  return {
    name,
    readByteCount: () => (byteCount ??= measureFile().catch(() => null)),
    readBytes: () => (bytes ??= readFile()),
  };
}
