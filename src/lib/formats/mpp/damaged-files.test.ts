import { importContent, matchReason } from '@test/builders/file-exchange';
import {
  buildMpp,
  buildMppCalendar,
  buildMppStreams,
  encodeIntegers,
  encodeShorts,
  packStreams,
  SAMPLE_MPP_CONTENT,
} from '@test/builders/mpp-files';
import fc from 'fast-check';

import { projectSchema } from '../../model/project-schema';
import { UnreadableFileError } from '../shared/unreadable-file-error';

const RUN_OPTIONS = { seed: 13, numRuns: 300 };
const SAMPLE_STREAMS = buildMppStreams(SAMPLE_MPP_CONTENT);
const SAMPLE_FILE = packStreams(SAMPLE_STREAMS);
const DIRECTORY_SECTOR = SAMPLE_FILE.readInt32LE(48);
const ROOT_ENTRY_OFFSET = (DIRECTORY_SECTOR + 1) * 512;
const ALLOCATION_TABLE_OFFSET = (SAMPLE_FILE.readInt32LE(76) + 1) * 512;

/** Replaces 32-bit integers, each at its offset modulo the length. */
function replaceIntegers(bytes: Buffer, replacements: [offset: number, value: number][]): Buffer {
  const copy = Buffer.from(bytes);
  for (const [offset, value] of replacements) encodeIntegers(value).copy(copy, offset % (copy.length || 1));
  return copy;
}

function changeStream(path: string, changeBytes: (bytes: Buffer) => Buffer): Buffer {
  return packStreams({ ...SAMPLE_STREAMS, [path]: changeBytes(SAMPLE_STREAMS[path]) });
}

function changeTaskStream(name: string, offset: number, value: number): Buffer {
  return changeStream(`   114/TBkndTask/${name}`, (bytes) => replaceIntegers(bytes, [[offset, value]]));
}

function expectValidProjectOrRefusal(bytes: Buffer): void {
  try {
    for (const { project } of Object.values(importContent(bytes).outcomes)) projectSchema.parse(project);
  } catch (error) {
    expect(error).toBeInstanceOf(UnreadableFileError);
  }
}

test.each([
  ['a password', buildMpp({ rootProps: { 0x35400000: encodeShorts(1) } }), /password/],
  ['a write-reservation password', buildMpp({ rootProps: { 0x35400000: encodeShorts(2) } }), /password/],
  ['the format of Project 2003', packStreams({ '   19/Props': Buffer.alloc(16) }), /2003 or earlier.*Save As/],
  ['the streams of another program', packStreams({ Contents: Buffer.alloc(16) }), /another program/],
  ['more than 25 MB', Buffer.concat([SAMPLE_FILE], 25 * 2 ** 20 + 1), /25 MB.*Save As/],
  ['a stream that ends early', changeStream('   114/TBkndTask/FixedData', (bytes) => bytes.subarray(0, 50)), /damaged/],
  ['a row count out of range', changeTaskStream('FixedMeta', 8, 1000), /damaged/],
  ['a record offset out of range', changeTaskStream('FixedMeta', 20, 100_000), /damaged/],
  ['a value length out of range', changeTaskStream('Var2Data', 0, 100_000), /damaged/],
  [
    'a loop of sectors',
    replaceIntegers(SAMPLE_FILE, [[ALLOCATION_TABLE_OFFSET + 4 * DIRECTORY_SECTOR, DIRECTORY_SECTOR]]),
    /damaged/,
  ],
  ['a loop in its directory', replaceIntegers(SAMPLE_FILE, [[ROOT_ENTRY_OFFSET + 128 + 76, 1]]), /damaged/],
  [
    'a loop of calendars',
    buildMpp({ calendars: [1, 2].map((uid) => buildMppCalendar(uid, 'Site', { 6: encodeIntegers(3 - uid) })) }),
    /calendars.*loop/,
  ],
])('a file with %s is refused with the cause', (_, bytes, reason) => {
  expect(() => importContent(bytes)).toThrow(matchReason(reason));
});

describe('a damaged file', () => {
  const value = fc.oneof(fc.integer({ min: -4, max: 40 }), fc.integer());
  const replacements = fc.array(fc.tuple(fc.nat(), value), { minLength: 1, maxLength: 6 });

  test('is refused when a sector is truncated', () => {
    fc.assert(
      fc.property(fc.integer({ min: 4, max: SAMPLE_FILE.length - 512 }), (length) =>
        expect(() => importContent(SAMPLE_FILE.subarray(0, length))).toThrow(matchReason(/incomplete/)),
      ),
      RUN_OPTIONS,
    );
  });

  test('with wrong values in its container gives a valid project or a refusal', () => {
    const wordCount = (ROOT_ENTRY_OFFSET + 4096) / 4;

    fc.assert(
      fc.property(replacements, (pairs) => {
        const alignedPairs = pairs.map(([index, word]): [number, number] => [4 * (index % wordCount), word]);
        expectValidProjectOrRefusal(replaceIntegers(SAMPLE_FILE, alignedPairs));
      }),
      RUN_OPTIONS,
    );
  });

  test('with wrong values in a stream gives a valid project or a refusal', () => {
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(SAMPLE_STREAMS)), replacements, (path, pairs) =>
        expectValidProjectOrRefusal(changeStream(path, (bytes) => replaceIntegers(bytes, pairs))),
      ),
      RUN_OPTIONS,
    );
  });
});
