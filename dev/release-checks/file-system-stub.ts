export interface Disk {
  bytesByUri: Map<string, Uint8Array>;
  isFull: boolean;
}

/** The native half of expo-file-system. `createBytes` copies into the bundle's realm, where `instanceof` must hold. */
export function createFileSystemStub(disk: Disk, createBytes: (bytes: Uint8Array) => Uint8Array): object {
  const { bytesByUri } = disk;

  class FileSystemFile {
    lastModified = 1;

    constructor(public uri: string) {}

    get exists(): boolean {
      return bytesByUri.has(this.uri);
    }

    get size(): number {
      return bytesByUri.get(this.uri)?.length ?? 0;
    }

    validatePath(): void {}

    bytesSync(): Uint8Array {
      const bytes = bytesByUri.get(this.uri);
      if (bytes === undefined) throw new Error(`${this.uri} does not exist`);
      return createBytes(bytes);
    }

    async bytes(): Promise<Uint8Array> {
      return this.bytesSync();
    }

    write(bytes: Uint8Array): void {
      if (disk.isFull) throw new Error(`No space left to write ${this.uri}`);
      bytesByUri.set(this.uri, bytes);
    }

    moveSync(target: FileSystemFile): void {
      bytesByUri.set(target.uri, this.bytesSync());
      this.delete();
      this.uri = target.uri;
    }

    delete(): void {
      bytesByUri.delete(this.uri);
    }
  }

  class FileSystemDirectory {
    exists = true;
    uri: string;

    constructor(uri: string) {
      this.uri = uri.replace(/\/?$/, '/');
    }

    validatePath(): void {}

    create(): void {}

    delete(): void {}

    listAsRecords(): { uri: string; isDirectory: boolean }[] {
      const isChild = (uri: string): boolean => uri.startsWith(this.uri) && !uri.includes('/', this.uri.length);
      return [...bytesByUri.keys()].filter(isChild).map((uri) => ({ uri, isDirectory: false }));
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemUploadTask: class {},
    FileSystemDownloadTask: class {},
    documentDirectory: 'file:///documents/',
    cacheDirectory: 'file:///cache/',
  };
}
