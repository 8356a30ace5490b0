import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../types';
import { writeFileCompletely } from './file-storage';
import { deleteIfPossible } from './temporary-files';

const EXPORT_DIRECTORY_NAME = 'exports';

/** Deletes the exports of earlier launches. A receiving app may read its file long after the sheet has closed. */
export function createShareSheet(): ShareSheet {
  deleteIfPossible(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
  let isOpen = false;

  return {
    async shareFile({ name, mimeType, bytes }) {
      if (isOpen) return;
      isOpen = true;
      try {
        // The receiver sees the file's own name, so a directory per share avoids name collisions.
        const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
        directory.create({ intermediates: true });
        // The library's own joining leaves square brackets unescaped, and Android refuses them in a URI.
        const file = new File(`${directory.uri.replace(/\/$/, '')}/${encodeURIComponent(name)}`);
        writeFileCompletely(file, bytes);
        await shareAsync(file.uri, { mimeType, dialogTitle: name });
      } finally {
        isOpen = false;
      }
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
