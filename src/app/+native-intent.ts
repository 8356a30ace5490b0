import { isFileUrl } from '@/services/device/incoming-files';

/**
 * The router would treat the URL of a file opened from another app as a route. `Services.incomingFiles` delivers the
 * file instead, and its subscriber opens the import screen over the current one.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isFileUrl(path)) return path;
  return initial ? '/' : null;
}
