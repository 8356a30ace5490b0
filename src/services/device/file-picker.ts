import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../types';
import { createExternalFile } from './external-file';

export function createFilePicker(): FilePicker {
  let isOpen = false;
  return {
    async pickFile() {
      if (isOpen) return null;
      isOpen = true;
      try {
        // .gan, .xer and others have no dependable MIME type. Without a copy, the size is known before any read.
        const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
        if (result.canceled) return null;
        const [{ uri, name, size }] = result.assets;
        return createExternalFile(uri, name, () => size ?? null);
      } finally {
        isOpen = false;
      }
    },
  };
}
