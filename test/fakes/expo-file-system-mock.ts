/**
 * The part of expo-file-system that the app uses, with the native module's behaviour: a write truncates in place, an
 * overwriting move deletes its target first, and a move changes the source object's `uri`.
 */

export const DOCUMENT_URI = 'file:///documents';
export const CACHE_URI = 'file:///cache';

/** `kill` stops the process, so every later step throws too. `error` fails one step. */
type FaultKind = 'kill' | 'error' | 'short-write';

export const mockDisk = {
  files: new Map<string, { bytes: Uint8Array; modifiedAt: number }>(),
  stepCount: 0,
  fault: null as { kind: FaultKind; stepNumber: number } | null,

  reset() {
    mockDisk.files.clear();
    mockDisk.fault = null;
  },
  /** Schedules a fault after `skippedStepCount` more steps that change the disk. */
  injectFault(kind: FaultKind, skippedStepCount: number) {
    mockDisk.fault = { kind, stepNumber: mockDisk.stepCount + skippedStepCount + 1 };
  },
  putFile(uri: string, bytes: Uint8Array) {
    mockDisk.files.set(uri, { bytes, modifiedAt: mockDisk.stepCount });
  },
  getUris: () => [...mockDisk.files.keys()].sort(),
};

/** Throws when a fault is due, and returns false when the step must be skipped silently. */
function beginStep(isShortWritePossible = false): boolean {
  const stepNumber = ++mockDisk.stepCount;
  const { fault } = mockDisk;
  if (fault === null || stepNumber < fault.stepNumber) return true;
  if (fault.kind !== 'kill' && stepNumber > fault.stepNumber) return true;
  if (fault.kind === 'short-write') return !isShortWritePossible;
  throw new Error(`Injected ${fault.kind} at step ${stepNumber}`);
}

function getRecord(uri: string) {
  const record = mockDisk.files.get(uri);
  if (record === undefined) throw new Error(`${uri} does not exist`);
  return record;
}

class Entry {
  uri: string;

  constructor(parent: string | Entry, ...names: string[]) {
    this.uri = [
      typeof parent === 'string' ? parent : parent.uri,
      ...names.map((name) => name.replaceAll(' ', '%20')),
    ].join('/');
    if (/[[\]^|]/.test(this.uri)) throw new Error(`Illegal character in ${this.uri}`);
    if (!this.uri.includes('://')) throw new Error(`URI is not absolute: ${this.uri}`);
  }

  get name() {
    return decodeURIComponent(this.uri).split('/').pop();
  }
}

export class File extends Entry {
  get exists() {
    return mockDisk.files.has(this.uri);
  }

  get size() {
    return mockDisk.files.get(this.uri)?.bytes.length ?? 0;
  }

  get lastModified() {
    return getRecord(this.uri).modifiedAt;
  }

  bytesSync() {
    return getRecord(this.uri).bytes;
  }

  async bytes() {
    return this.bytesSync();
  }

  write(bytes: Uint8Array) {
    for (const byteCount of [0, bytes.length >> 1, bytes.length]) {
      if (!beginStep(true)) return;
      mockDisk.putFile(this.uri, bytes.subarray(0, byteCount));
    }
  }

  moveSync(target: File, { overwrite = false } = {}) {
    const record = getRecord(this.uri);
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists`);
    if (target.exists) target.delete();
    this.delete();
    mockDisk.files.set(target.uri, record);
    this.uri = target.uri;
  }

  delete() {
    getRecord(this.uri);
    beginStep();
    mockDisk.files.delete(this.uri);
  }
}

export class Directory extends Entry {
  private getDescendantUris() {
    return mockDisk.getUris().filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.getDescendantUris().length > 0;
  }

  create() {}

  list() {
    const paths = this.getDescendantUris().map((uri) => uri.slice(this.uri.length + 1).split('/'));
    return paths.map(([name, ...rest]) => new (rest.length > 0 ? Directory : File)(`${this.uri}/${name}`));
  }

  delete() {
    const uris = this.getDescendantUris();
    if (uris.length === 0) throw new Error(`${this.uri} does not exist`);
    uris.forEach((uri) => mockDisk.files.delete(uri));
  }
}

export const Paths = { document: new Directory(DOCUMENT_URI), cache: new Directory(CACHE_URI) };
