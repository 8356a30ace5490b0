import { refuseMpp } from './mpp-errors';
import { sliceView } from './mpp-values';

// `cfb` trusts the sector chains and the directory tree ([MS-CFB] 2.3 to 2.6). A loop in either makes it run until
// memory is exhausted, which cannot be caught or cancelled, so both are checked before it is called.

const HEADER = { sectorShift: 30, directoryStart: 48, difatStart: 68, difatCount: 72, difat: 76, byteCount: 512 };
const ENTRY = { nameByteCount: 64, links: 68, start: 116, size: 120, byteCount: 128 };
const MAX_ENTRY_COUNT = 5000;
/** For all names together, because an unused entry can state any length. */
const MAX_NAME_BYTE_COUNT = MAX_ENTRY_COUNT * 64;
/** A smaller stream lies inside the mini stream, and has no chain of its own. */
const MIN_CHAINED_BYTE_COUNT = 4096;
/** `cfb` copies each chain into an array of numbers, some of them several times. */
const MAX_COPIED_BYTE_COUNT = 64 * 2 ** 20;

interface Sectors {
  count: number;
  size: number;
  getSector(index: number): DataView;
}

function listIntegers(view: DataView): number[] {
  const integers: number[] = [];
  for (let offset = 0; offset + 4 <= view.byteLength; offset += 4) integers.push(view.getInt32(offset, true));
  return integers;
}

function splitSectors(file: DataView): Sectors {
  const size = 2 ** file.getUint16(HEADER.sectorShift, true);
  if (size !== 512 && size !== 4096) refuseMpp('damaged');
  return {
    count: Math.ceil(file.byteLength / size) - 1,
    size,
    getSector(index) {
      if ((index + 2) * size > file.byteLength) refuseMpp('incomplete');
      return sliceView(file, (index + 1) * size, size);
    },
  };
}

/** Returns the index of each sector's successor, which is negative at the end of a chain. */
function readAllocationTable(file: DataView, sectors: Sectors): number[] {
  const tableIndexes = listIntegers(sliceView(file, HEADER.difat, HEADER.byteCount - HEADER.difat));
  const difatCount = file.getUint32(HEADER.difatCount, true);
  if (difatCount * (sectors.size / 4) > sectors.count) refuseMpp('incomplete');
  let difatIndex = file.getInt32(HEADER.difatStart, true);
  for (let count = 0; count < difatCount && difatIndex >= 0; count++) {
    tableIndexes.push(...listIntegers(sectors.getSector(difatIndex)));
    difatIndex = tableIndexes.pop()!;
  }
  const usedIndexes = tableIndexes.filter((index) => index >= 0);
  if (difatIndex >= 0 || usedIndexes.some((index, position) => index !== tableIndexes[position])) refuseMpp('damaged');
  return usedIndexes
    .slice(0, Math.ceil(sectors.count / (sectors.size / 4)))
    .flatMap((index) => listIntegers(sectors.getSector(index)));
}

/** Returns a function that lists the sectors of a chain, and refuses the file once all its lists are too long. */
function createChainReader(file: DataView, sectors: Sectors): (startIndex: number) => number[] {
  const nextIndexes = readAllocationTable(file, sectors);
  let copiedByteCount = 0;
  return (startIndex) => {
    const chain: number[] = [];
    for (let index = startIndex; index >= 0; index = nextIndexes[index] ?? -1) {
      if (index >= sectors.count) refuseMpp('incomplete');
      copiedByteCount += sectors.size;
      if (copiedByteCount > MAX_COPIED_BYTE_COUNT) refuseMpp('damaged');
      chain.push(index);
    }
    return chain;
  };
}

/** Refuses a directory in which the left, right and child links do not form one tree. */
function checkDirectoryTree(entries: DataView[]): void {
  const links = entries.map((entry) => listIntegers(sliceView(entry, ENTRY.links, 12)));
  const reachedIndexes = new Set([0]);
  for (const index of reachedIndexes) {
    for (const link of links[index] ?? refuseMpp('damaged')) {
      if (reachedIndexes.has(link)) refuseMpp('damaged');
      if (link !== -1) reachedIndexes.add(link);
    }
  }
  // An unused entry has no links, or is filled with zeros.
  if (links.some((targets, index) => !reachedIndexes.has(index) && targets.some((link) => link > 0))) {
    refuseMpp('damaged');
  }
}

/** Throws `UnreadableFileError` unless `cfb` can parse `file` in bounded time and memory. */
export function checkCompoundFile(file: DataView): void {
  if (file.byteLength < HEADER.byteCount) refuseMpp('incomplete');
  const sectors = splitSectors(file);
  const readChain = createChainReader(file, sectors);
  const directoryStart = file.getInt32(HEADER.directoryStart, true);
  const directoryChain = readChain(directoryStart);
  const entriesPerSector = sectors.size / ENTRY.byteCount;
  if (directoryChain.length * entriesPerSector > MAX_ENTRY_COUNT) refuseMpp('damaged');
  const entries = directoryChain.flatMap((sectorIndex) =>
    Array.from({ length: entriesPerSector }, (_, index) =>
      sliceView(sectors.getSector(sectorIndex), index * ENTRY.byteCount, ENTRY.byteCount),
    ),
  );
  checkDirectoryTree(entries);
  const nameByteCount = entries.reduce((total, entry) => total + entry.getUint16(ENTRY.nameByteCount, true), 0);
  if (nameByteCount > MAX_NAME_BYTE_COUNT) refuseMpp('damaged');

  // `cfb` follows a chain from each sector that it has not visited, in this order, and then one for each stream.
  const visitedIndexes = new Set<number>();
  for (let step = 0; step < sectors.count; step++) {
    const index = (directoryStart + step) % sectors.count;
    if (!visitedIndexes.has(index)) readChain(index).forEach((chainIndex) => visitedIndexes.add(chainIndex));
  }
  for (const entry of entries) {
    if (entry.getInt32(ENTRY.size, true) >= MIN_CHAINED_BYTE_COUNT) readChain(entry.getInt32(ENTRY.start, true));
  }
}
