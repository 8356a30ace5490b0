import { Unzip, UnzipInflate, unzipSync, type UnzipFile } from 'fflate';

import type { Job } from '../../jobs/job';
import { LIMITS } from '../../model/limits';
import { UnreadableFileError } from '../shared/unreadable-file-error';

/** The files of a package by their lower-case path, without a leading slash. */
export type PackageParts = Map<string, Uint8Array>;

// Deflate expands at most about 1,000 times, which bounds the work and memory of one step.
const CHUNK_LENGTH = 4096;
const XML_PATH = /\.(?:xml|rels)$/i;
const UNUSED_PATH = /(?:^|\/)(?:theme|drawings|charts|pivotCache|externalLinks|customXml)\/|calcChain/i;

export function createDamagedWorkbookError(): UnreadableFileError {
  return new UnreadableFileError('The workbook is damaged or incomplete. Ask for it to be saved and sent again.');
}

export function toPartKey(path: string): string {
  return path.replace(/\\/g, '/').replace(/^\//, '').toLowerCase();
}

function isUsedPart(path: string): boolean {
  return XML_PATH.test(path) && !UNUSED_PATH.test(path);
}

function checkUnzippedSize(byteCount: number): void {
  if (byteCount <= LIMITS.fileBytes) return;
  throw new UnreadableFileError(`A file can be up to ${LIMITS.fileBytes / 1024 ** 2} MB, also after unzipping.`);
}

/** Returns the size that the archive's directory declares for each used part, without inflating any. */
function readDeclaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizesByPath = new Map<string, number>();
  let totalSize = 0;
  let entryCount = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      // A forged directory can declare billions of entries.
      if (++entryCount > bytes.length) throw createDamagedWorkbookError();
      if (!isUsedPart(name)) return false;
      sizesByPath.set(name, originalSize);
      totalSize += originalSize;
      checkUnzippedSize(totalSize);
      return false;
    },
  });
  return sizesByPath;
}

/** Inflates in chunks, because `unzipSync` would inflate all of an entry that is larger than it declares. */
function* inflateParts(bytes: Uint8Array): Job<PackageParts> {
  const pendingSizes = readDeclaredSizes(bytes);
  const partCount = pendingSizes.size;
  const parts: PackageParts = new Map();
  let completedCount = 0;

  function startFile(file: UnzipFile): void {
    const size = pendingSizes.get(file.name);
    if (size === undefined) return;
    pendingSizes.delete(file.name);
    const part = new Uint8Array(size);
    let length = 0;
    file.ondata = (error, chunk, isFinal) => {
      if (error || length + chunk.length > size) throw createDamagedWorkbookError();
      part.set(chunk, length);
      length += chunk.length;
      if (isFinal && length === size) completedCount++;
    };
    parts.set(toPartKey(file.name), part);
    file.start();
  }

  const unzip = new Unzip(startFile);
  unzip.register(UnzipInflate);
  for (let index = 0; index < bytes.length && completedCount < partCount; index += CHUNK_LENGTH) {
    unzip.push(bytes.subarray(index, index + CHUNK_LENGTH));
    yield;
  }
  if (completedCount < partCount) throw createDamagedWorkbookError();
  return parts;
}

/** Returns the XML parts that can hold cells or describe them. Throws `UnreadableFileError` for a bad archive. */
export function* unzipParts(bytes: Uint8Array): Job<PackageParts> {
  try {
    return yield* inflateParts(bytes);
  } catch (error) {
    throw error instanceof UnreadableFileError ? error : createDamagedWorkbookError();
  }
}
