import { IntactFileError } from '@/lib/formats/shared/migrations';
import { decodeText, encodeUtf8 } from '@/lib/formats/shared/text-codec';
import { UnreadableFileError } from '@/lib/formats/shared/unreadable-file-error';

import { createSerialExecutor } from '../serial-executor';
import type { FileStorage } from '../types';

const TEMPORARY_SUFFIX = '.tmp';
const BACKUP_SUFFIX = '.bak';
const CORRUPT_SUFFIX = '.corrupt';
/** The document as an earlier release saved it, kept from its first save in the current format until its removal. */
const ORIGINAL_SUFFIX = '.original';
const COPY_SUFFIXES = [BACKUP_SUFFIX, CORRUPT_SUFFIX, ORIGINAL_SUFFIX];
/** The files that can hold a document's content, in order of preference. */
const VERSION_SUFFIXES = ['', TEMPORARY_SUFFIX, BACKUP_SUFFIX, ORIGINAL_SUFFIX];

/** True for a file that only recovery reads: an earlier version of a document, or a damaged one. */
export function isRecoveryCopy(fileName: string): boolean {
  return COPY_SUFFIXES.some((suffix) => fileName.endsWith(suffix));
}

/** Throws `UnreadableFileError` when `text` is not a valid document. */
type Parser<Value> = (text: string) => Value | Promise<Value>;

interface LoadedDocument<Value> {
  value: Value;
  /** True when the newest version was damaged or missing, so `value` may lack the latest changes. */
  wasRecovered: boolean;
}

/** Text documents that survive a crash or a full disk at any step of a save. */
export interface DocumentStore {
  /** Maps each document's name to a signature that changes when it is saved, or to null when it needs recovery. */
  listSignatures(): Promise<Map<string, string | null>>;
  /**
   * Resolves to null when there is no such document. Rejects with `UnreadableFileError` when no version is valid.
   * When `isMigrated` is true for the value, the next save keeps the file as a copy.
   */
  load<Value>(
    name: string,
    parse: Parser<Value>,
    isMigrated?: (value: Value) => boolean,
  ): Promise<LoadedDocument<Value> | null>;
  /** Returns the preferred version's bytes without validating them. */
  readRawBytes(name: string): Promise<Uint8Array | null>;
  save(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Returns null when `bytes` are damaged. The error of an intact file propagates and stops recovery. */
async function parseVersion<Value>(bytes: Uint8Array, parse: Parser<Value>): Promise<Value | null> {
  try {
    return await parse(decodeText(bytes));
  } catch (error) {
    if (error instanceof UnreadableFileError && !(error instanceof IntactFileError)) return null;
    throw error;
  }
}

export function createDocumentStore(storage: FileStorage): DocumentStore {
  // A load between the steps of a save would start crash recovery.
  const runExclusively = createSerialExecutor();
  const migratedNames = new Set<string>();

  async function listSignatures(): Promise<Map<string, string | null>> {
    const signatures = new Map<string, string | null>();
    for (const { name, byteCount, modifiedAt } of await storage.list()) {
      const suffix = [TEMPORARY_SUFFIX, ...COPY_SUFFIXES].find((ending) => name.endsWith(ending));
      if (suffix === undefined) {
        signatures.set(name, `${byteCount}:${modifiedAt}`);
      } else if (suffix !== CORRUPT_SUFFIX) {
        const documentName = name.slice(0, -suffix.length);
        if (!signatures.has(documentName)) signatures.set(documentName, null);
      }
    }
    return signatures;
  }

  /** Loads the first valid version, and moves it into place. */
  async function recoverDocument<Value>(name: string, parse: Parser<Value>): Promise<LoadedDocument<Value> | null> {
    let isDamaged = false;
    for (const suffix of VERSION_SUFFIXES) {
      const bytes = await storage.read(name + suffix);
      if (bytes === null) continue;
      const value = await parseVersion(bytes, parse);
      if (value === null) {
        // An incomplete temporary file is a save that never finished, not a damaged document.
        if (suffix !== TEMPORARY_SUFFIX) isDamaged = true;
        continue;
      }
      if (isDamaged) await storage.rename(name, name + CORRUPT_SUFFIX);
      if (suffix !== '') await storage.rename(name + suffix, name);
      return { value, wasRecovered: isDamaged || COPY_SUFFIXES.includes(suffix) };
    }
    if (isDamaged) throw new UnreadableFileError('It is damaged or incomplete.');
    await storage.remove(name + TEMPORARY_SUFFIX);
    return null;
  }

  async function loadDocument<Value>(
    name: string,
    parse: Parser<Value>,
    isMigrated?: (value: Value) => boolean,
  ): Promise<LoadedDocument<Value> | null> {
    // `parse` may wait for timers, which Android stops in the background, so it must not hold up the save made then.
    const bytes = await runExclusively(() => storage.read(name));
    const value = bytes === null ? null : await parseVersion(bytes, parse);
    const document =
      value === null ? await runExclusively(() => recoverDocument(name, parse)) : { value, wasRecovered: false };
    if (document !== null && isMigrated?.(document.value)) migratedNames.add(name);
    return document;
  }

  async function readRawBytes(name: string): Promise<Uint8Array | null> {
    for (const suffix of VERSION_SUFFIXES) {
      const bytes = await storage.read(name + suffix);
      if (bytes !== null) return bytes;
    }
    return null;
  }

  async function saveDocument(name: string, text: string): Promise<void> {
    // A stale temporary file of the same size would mask a write that stored nothing.
    await storage.remove(name + TEMPORARY_SUFFIX);
    await storage.write(name + TEMPORARY_SUFFIX, encodeUtf8(text));
    if (migratedNames.has(name)) {
      // Recovery prefers the backup, which is older than the original.
      await storage.remove(name + BACKUP_SUFFIX);
      await storage.rename(name, name + ORIGINAL_SUFFIX);
      migratedNames.delete(name);
    } else if (await storage.exists(name)) {
      await storage.rename(name, name + BACKUP_SUFFIX);
    }
    await storage.rename(name + TEMPORARY_SUFFIX, name);
  }

  async function removeDocument(name: string): Promise<void> {
    // The main file goes last, so an interrupted removal cannot restore an older version.
    for (const suffix of [CORRUPT_SUFFIX, ORIGINAL_SUFFIX, BACKUP_SUFFIX, TEMPORARY_SUFFIX, '']) {
      await storage.remove(name + suffix);
    }
    migratedNames.delete(name);
  }

  return {
    listSignatures: () => runExclusively(listSignatures),
    load: loadDocument,
    readRawBytes: (name) => runExclusively(() => readRawBytes(name)),
    save: (name, text) => runExclusively(() => saveDocument(name, text)),
    remove: (name) => runExclusively(() => removeDocument(name)),
  };
}
