import { incomingFiles } from '@/services/device/incoming-files';

/**
 * The router would treat the URL of a file opened from another app as a route, and would corrupt it in a parameter.
 * The file goes to `Services.incomingFiles` instead, whose subscriber opens the import screen over the current one.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!incomingFiles.receiveUrl(path, initial)) return path;
  return initial ? '/' : null;
}
