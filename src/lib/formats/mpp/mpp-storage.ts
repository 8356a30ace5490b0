import { parse, type CFB$Container } from 'cfb';

import { checkCompoundFile } from './check-compound-file';
import { MAX_FILE_MEGABYTES, refuseMpp } from './mpp-errors';
import { sliceView, toBytes, toView } from './mpp-values';

/** The values of a `Props` stream, by key. */
export type Props = Map<number, DataView>;

/** The part of the file that holds the plan. */
export interface MppStorage {
  props: Props;
  /** `path` is relative to the storage, such as `TBkndTask/FixedData`. */
  findStream(path: string): DataView | undefined;
}

const PROTECTION_KEY = 0x35400000;
const VERSIONS = [
  { propsName: 'Props14', storageName: '   114' },
  { propsName: 'Props12', storageName: '   112' },
];
/** The storages of Project 2000 to 2003, and of Project 98. */
const OLD_STORAGE_NAMES = ['   19', '   1'];

export function parseProps(stream: DataView): Props {
  const props: Props = new Map();
  let offset = 16;
  for (let count = stream.getUint16(12, true); count > 0; count--) {
    const byteCount = stream.getUint32(offset, true);
    props.set(stream.getUint32(offset + 4, true), sliceView(stream, offset + 12, byteCount));
    offset += 12 + byteCount + (byteCount % 2);
  }
  return props;
}

function parseContainer(file: DataView): CFB$Container {
  checkCompoundFile(file);
  try {
    return parse(toBytes(file));
  } catch {
    refuseMpp('damaged');
  }
}

/** Throws `UnreadableFileError` for a damaged, protected or old file. */
export function openStorage(bytes: Uint8Array): MppStorage {
  if (bytes.length > MAX_FILE_MEGABYTES * 2 ** 20) refuseMpp('tooLarge');
  const { FullPaths: paths, FileIndex: entries } = parseContainer(toView(bytes));
  const entryByPath = new Map(entries.map((entry, index) => [paths[index].slice(paths[0].length), entry]));
  function findStream(path: string): DataView | undefined {
    const entry = entryByPath.get(path);
    if (entry === undefined) return undefined;
    const content = new Uint8Array(entry.content ?? []);
    return content.length < entry.size ? refuseMpp('incomplete') : toView(content);
  }

  const version = VERSIONS.find(({ propsName }) => entryByPath.has(propsName));
  if (version === undefined) {
    refuseMpp(OLD_STORAGE_NAMES.some((name) => entryByPath.has(`${name}/`)) ? 'oldVersion' : 'notProject');
  }
  if (parseProps(findStream(version.propsName)!).get(PROTECTION_KEY)?.getUint8(0)) refuseMpp('password');
  return {
    props: parseProps(findStream(`${version.storageName}/Props`) ?? refuseMpp('damaged')),
    findStream: (path) => findStream(`${version.storageName}/${path}`),
  };
}
