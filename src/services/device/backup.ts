import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DeviceBackup } from '../types';
import { listFiles } from './file-storage';

/** Google backs up nothing of an app whose data is larger. */
const GOOGLE_QUOTA_BYTES = 25 * 1024 * 1024;
/** Android 9, the first release that encrypts backups end to end. */
const MIN_ENCRYPTED_BACKUP_API_LEVEL = 28;

export function getDeviceBackup(): DeviceBackup {
  if (Platform.OS !== 'android') return { kind: 'apple' };
  if (Platform.Version < MIN_ENCRYPTED_BACKUP_API_LEVEL) return { kind: 'none' };
  return {
    kind: 'google',
    quotaBytes: GOOGLE_QUOTA_BYTES,
    readByteCount: async () => listFiles(Paths.document).reduce((total, file) => total + file.byteCount, 0),
  };
}
