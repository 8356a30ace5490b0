import { File } from 'expo-file-system';
import { getInitialURL } from 'expo-linking';

import type { IncomingFiles, PickedFile } from '../types';
import { createExternalFile } from './external-file';

const UNNAMED_FILE_NAME = 'Shared file';

interface IncomingFileReceiver extends IncomingFiles {
  /** Delivers `url` to the subscriber if it is a file, and returns whether it is. */
  receiveUrl(url: string, isLaunchUrl: boolean): boolean;
}

function describeFile(uri: string): PickedFile {
  try {
    const { name, size } = new File(uri);
    // A content URI ends in a provider's ID, which may hold a path ("primary:Download/plan.xml") or no name at all.
    const fileName = /[^/:]+\.\w+$/.exec(name)?.[0] ?? UNNAMED_FILE_NAME;
    return createExternalFile(uri, fileName, size || null);
  } catch {
    // Reading fails for the same reason, and the import screen reports that.
    return createExternalFile(uri, UNNAMED_FILE_NAME, null);
  }
}

export function createIncomingFileReceiver(): IncomingFileReceiver {
  let subscriber: ((file: PickedFile) => void) | null = null;
  let pendingUri: string | null = null;
  let hasReceivedLaunchUrl = false;

  function deliverPendingFile(): void {
    if (subscriber === null || pendingUri === null) return;
    const file = describeFile(pendingUri);
    pendingUri = null;
    subscriber(file);
  }

  function receiveUrl(url: string, isLaunchUrl: boolean): boolean {
    if (!/^(file|content):/i.test(url)) return false;
    if (isLaunchUrl && hasReceivedLaunchUrl) return true;
    if (isLaunchUrl) hasReceivedLaunchUrl = true;
    pendingUri = url;
    deliverPendingFile();
    return true;
  }

  return {
    receiveUrl,
    subscribe(onFile) {
      subscriber = onFile;
      deliverPendingFile();
      // The router drops Android's launch URL when it takes over 150 ms to arrive.
      void getInitialURL().then((url) => url !== null && receiveUrl(url, true));
      return () => {
        subscriber = null;
      };
    },
  };
}

/** One instance for the app, because the router loads `+native-intent` outside the React tree. */
export const incomingFiles = createIncomingFileReceiver();
