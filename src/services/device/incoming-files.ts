import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { IncomingFiles, PickedFile } from '../types';
import { createExternalFile } from './external-file';

const UNNAMED_FILE_NAME = 'Shared file';

export function isFileUrl(url: string): boolean {
  return /^(file|content):/i.test(url);
}

function describeFile(uri: string): PickedFile {
  try {
    const file = new File(uri);
    // A content URI ends in a provider's ID, which may hold a path ("primary:Download/plan.xml") or no name at all.
    const fileName = /[^/:]+\.\w+$/.exec(file.name)?.[0] ?? UNNAMED_FILE_NAME;
    return createExternalFile(uri, fileName, () => file.size || null);
  } catch {
    // Reading fails for the same reason, and the import screen reports that.
    return createExternalFile(uri, UNNAMED_FILE_NAME, () => null);
  }
}

/**
 * expo-linking records the latest URL natively, also before JavaScript has started, and before the `url` event fires.
 * Reading and clearing that one record delivers each file exactly once.
 */
export const incomingFiles: IncomingFiles = {
  subscribe(onFile) {
    function deliverRecordedFile(): void {
      const url = getLinkingURL();
      if (url === null || !isFileUrl(url)) return;
      clearInitialURL();
      onFile(describeFile(url));
    }

    const subscription = addEventListener('url', deliverRecordedFile);
    deliverRecordedFile();
    return () => subscription.remove();
  },
};
