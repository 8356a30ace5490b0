import { Zip, ZipDeflate } from 'fflate';

import { concatenateBytes } from '../../collections';
import type { Job } from '../../jobs/job';
import { encodeInChunks } from '../shared/text-codec';

const CHUNK_LENGTH = 16_384;
// A fixed time makes the bytes depend on the project alone. Higher levels take twice as long for little gain.
const MODIFICATION_TIME = '2000-01-01T12:00:00Z';
const COMPRESSION_LEVEL = 1;

/** Returns a zip archive of `partsByPath`. It deflates in chunks, because `zipSync` would block the UI for seconds. */
export function* zipParts(partsByPath: Record<string, string>): Job<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, text] of Object.entries(partsByPath)) {
    const bytes = yield* encodeInChunks(text);
    const file = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
    file.mtime = MODIFICATION_TIME;
    zip.add(file);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
      file.push(bytes.subarray(offset, offset + CHUNK_LENGTH));
      yield;
    }
    file.push(new Uint8Array(0), true);
  }
  zip.end();
  return concatenateBytes(chunks);
}
