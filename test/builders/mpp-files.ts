import { utils, write } from 'cfb';

import { toEpochDay } from '@/lib/calendar/epoch-day';
import { toStartInstant } from '@/lib/calendar/instant';

/** Values by field ID. A Boolean is a flag, and bytes are stored where the table's layout says. */
export type MppRow = Record<number, Buffer | boolean> & { itemFlags?: number };

/** Stream contents by path. */
export type MppStreams = Record<string, Buffer>;

export interface MppContent {
  version?: 12 | 14;
  /** Reverses the order of the fields in each field map, and with it every offset and bit. */
  isReversed?: boolean;
  rootProps?: Record<number, Buffer>;
  props?: Record<number, Buffer>;
  tasks?: MppRow[];
  links?: MppRow[];
  resources?: MppRow[];
  assignments?: MppRow[];
  calendars?: MppRow[];
  lookupValues?: MppRow[];
  /** Names by task field ID. */
  aliases?: Record<number, string>;
}

interface TableLayout {
  name: string;
  number: number;
  uidField: number;
  /** The fields of each block that are not flags and not variable, with their sizes. */
  blocks: Record<number, number>[];
}

// prettier-ignore
const LAYOUTS = {
  tasks: {
    name: 'Task', number: 0x14, uidField: 86,
    blocks: [{ 86: 4, 23: 4, 249: 2, 29: 4, 181: 2, 35: 4, 36: 4, 32: 2, 41: 4, 42: 4, 5: 8 }, { 1145: 8, 1283: 4, 1284: 4 }],
  },
  resources: { name: 'Rsc', number: 0x15, uidField: 27, blocks: [{ 27: 4, 0: 4, 6: 8 }] },
  calendars: { name: 'Cal', number: 0x16, uidField: 9, blocks: [{ 9: 4, 6: 4 }] },
  assignments: { name: 'Assn', number: 0x17, uidField: 0, blocks: [{ 0: 4, 1: 4, 2: 4, 7: 8, 8: 8 }] },
  links: { name: 'Cons', number: 0x18, uidField: 0, blocks: [{ 0: 4, 2: 4, 5: 4, 7: 2, 9: 4, 10: 2 }] },
  lookupValues: { name: 'OutlCode', number: 0x19, uidField: 0, blocks: [{ 0: 4 }] },
} satisfies Record<string, TableLayout>;

/** The type codes of Start1, Flag1, Number1, Duration1 and Cost1. */
const CUSTOM_FIELD_TYPES: Record<number, number> = { 52: 0x13, 72: 0x0b, 87: 0x05, 103: 0x03, 106: 0x65 };
const META_MAGIC = 0xfadfadba;

export function encodeShorts(...values: number[]): Buffer {
  return Buffer.from(Uint16Array.from(values).buffer);
}

export function encodeIntegers(...values: number[]): Buffer {
  return Buffer.from(Int32Array.from(values).buffer);
}

export function encodeDouble(value: number): Buffer {
  return Buffer.from(Float64Array.of(value).buffer);
}

export function encodeText(text: string): Buffer {
  return Buffer.from(`${text}\0`, 'utf16le');
}

export function getDayNumber(date: string): number {
  return toEpochDay(date) - toEpochDay('1983-12-31');
}

export function encodeDate(dateTime: string): Buffer {
  return encodeShorts((toStartInstant(dateTime) % 1440) * 10, getDayNumber(dateTime));
}

export function encodeDays(days: number): Buffer {
  return encodeIntegers(days * 4800);
}

/** Encodes a calendar day from the hours at which its shifts start and end. */
export function encodeDay(shifts: [number, number][] | 'inherited'): Buffer {
  const day = Buffer.alloc(60);
  if (shifts === 'inherited') return day.fill(1, 0, 1);
  day.writeUInt16LE(shifts.length, 2);
  shifts.forEach(([start, end], index) => {
    day.writeUInt16LE(start * 600, 8 + 2 * index);
    day.writeUInt32LE((end - start) * 600, 20 + 4 * index);
  });
  return day;
}

function encodeProps(props: Record<number, Buffer>): Buffer {
  const entries = Object.entries(props).map(([key, value]) =>
    Buffer.concat([encodeIntegers(value.length, Number(key), 0), value, Buffer.alloc(value.length % 2)]),
  );
  return Buffer.concat([encodeIntegers(0, 0, 0, entries.length), ...entries]);
}

function encodeAliases(aliases: Record<number, string>): Buffer {
  const names = Object.values(aliases).map(encodeText);
  const pairs = Object.keys(aliases).flatMap((fieldId, index) => [
    0x0b400000 + Number(fieldId),
    8 + 8 * names.length + Buffer.concat(names.slice(0, index)).length,
  ]);
  return Buffer.concat([encodeIntegers(0, 0, names.length, ...pairs), ...names]);
}

/** `sizes` has the fixed ones among `fieldIds`. */
function encodeBlock(fieldIds: number[], sizes: Record<number, number>, rows: MppRow[]) {
  const fieldMap = Buffer.alloc(28 * fieldIds.length);
  let recordSize = 0;
  fieldIds.forEach((fieldId, index) => {
    const size = sizes[fieldId] ?? 0;
    const entry = encodeShorts(
      0,
      0,
      recordSize,
      0,
      size ? 10 : 4,
      0,
      fieldId,
      0,
      0,
      0,
      CUSTOM_FIELD_TYPES[fieldId],
      size,
    );
    entry.copy(fieldMap, 28 * index);
    recordSize += size;
  });
  const items = rows.map((row, rowIndex) => {
    const bitmap = Buffer.alloc(1 + (fieldIds.length >> 3));
    fieldIds.forEach((fieldId, index) => (bitmap[index >> 3] |= row[fieldId] ? 1 << (index % 8) : 0));
    return Buffer.concat([encodeIntegers(row.itemFlags ?? 0, rowIndex * recordSize), bitmap]);
  });
  const fixedIds = fieldIds.filter((fieldId) => fieldId in sizes);
  return {
    fieldMap,
    meta: Buffer.concat([encodeIntegers(META_MAGIC, 4, rows.length, 0), ...items]),
    data: Buffer.concat(rows.flatMap((row) => fixedIds.map((id) => (row[id] as Buffer) ?? Buffer.alloc(sizes[id])))),
  };
}

function encodeVariableData(fieldIds: number[], uidField: number, rows: MppRow[]): MppStreams {
  const items: Buffer[] = [];
  let data = Buffer.alloc(0);
  for (const row of rows) {
    for (const fieldId of fieldIds) {
      const value = row[fieldId];
      if (!Buffer.isBuffer(value)) continue;
      items.push(Buffer.concat([row[uidField] as Buffer, encodeIntegers(data.length, fieldId)]));
      data = Buffer.concat([data, encodeIntegers(value.length), value]);
    }
  }
  return { VarMeta: Buffer.concat([encodeIntegers(META_MAGIC, 0, items.length, 0, 0, 0), ...items]), Var2Data: data };
}

function encodeTable({ uidField, blocks }: TableLayout, rows: MppRow[], isReversed: boolean) {
  const usedIds = new Set(rows.flatMap((row) => Object.keys(row).map(Number)).filter(Number.isInteger));
  const otherIds = [...usedIds].filter((fieldId) => !blocks.some((sizes) => fieldId in sizes));
  const streams = encodeVariableData(otherIds, uidField, rows);
  const fieldMaps = blocks.map((sizes, index) => {
    const fieldIds = [...Object.keys(sizes).map(Number), ...(index === 0 ? otherIds : [])];
    const { fieldMap, meta, data } = encodeBlock(isReversed ? fieldIds.reverse() : fieldIds, sizes, rows);
    const prefix = index === 0 ? 'Fixed' : 'Fixed2';
    Object.assign(streams, { [`${prefix}Meta`]: meta, [`${prefix}Data`]: data });
    return fieldMap;
  });
  return { streams, fieldMaps };
}

/** Returns a top-level task of one day, sorted by its UID. */
export function buildMppTask(uid: number, name: string, fields: MppRow = {}): MppRow {
  const ids = { 86: encodeIntegers(uid), 23: encodeIntegers(uid), 1145: encodeDouble(uid) };
  return { ...ids, 14: encodeText(name), 249: encodeShorts(1), 29: encodeDays(1), 181: encodeShorts(7), ...fields };
}

/** Returns a finish-to-start link. */
export function buildMppLink(predecessorUid: number, successorUid: number, fields: MppRow = {}): MppRow {
  const uids = { 2: encodeIntegers(predecessorUid), 5: encodeIntegers(successorUid) };
  return { 0: encodeIntegers(successorUid), ...uids, 7: encodeShorts(1), 10: encodeShorts(7), ...fields };
}

export function buildMppCalendar(uid: number, name: string, fields: MppRow = {}): MppRow {
  return { 9: encodeIntegers(uid), 1: encodeText(name), ...fields };
}

/** Returns the streams of a plan that starts on Monday 4 January 2027, by default with one task and one calendar. */
export function buildMppStreams(content: MppContent = {}): MppStreams {
  const { version = 14, isReversed = false, rootProps = {}, aliases = {} } = content;
  const rowLists = { tasks: [buildMppTask(1, 'Dig')], calendars: [buildMppCalendar(1, 'Standard')], ...content };
  const storageName = `   1${version}`;
  const props: Record<number, Buffer> = { 0x02400002: encodeDate('2027-01-04T08:00'), ...content.props };
  const streams: MppStreams = {
    [`Props${version}`]: encodeProps(rootProps),
    [`${storageName}/TBkndTask/Props`]: encodeProps({ 0x04400001: encodeAliases(aliases) }),
  };
  for (const [key, layout] of Object.entries(LAYOUTS)) {
    const table = encodeTable(layout, rowLists[key as keyof typeof LAYOUTS] ?? [], isReversed);
    props[0x03000000 + layout.number] = table.fieldMaps[0];
    props[0x00020000 + layout.number] = Buffer.concat(table.fieldMaps);
    for (const [name, bytes] of Object.entries(table.streams)) {
      streams[`${storageName}/TBknd${layout.name}/${name}`] = bytes;
    }
  }
  return { ...streams, [`${storageName}/Props`]: encodeProps(props) };
}

export function packStreams(streams: MppStreams): Buffer {
  const container = utils.cfb_new();
  for (const [path, bytes] of Object.entries(streams)) utils.cfb_add(container, `/${path}`, bytes, { unsafe: true });
  return Buffer.from(write(container, { type: 'buffer' }));
}

export function buildMpp(content: MppContent = {}): Buffer {
  return packStreams(buildMppStreams(content));
}

/** A plan with a row in every table. */
export const SAMPLE_MPP_CONTENT: MppContent = {
  tasks: [
    buildMppTask(0, 'Depot', { 249: encodeShorts(0) }),
    buildMppTask(1, 'Groundworks'),
    buildMppTask(2, 'حفر', { 249: encodeShorts(2), 29: encodeDays(3), 51: encodeText('North') }),
    buildMppTask(3, '基础', { 249: encodeShorts(2), 15: Buffer.from("{\\rtf1\\ansi Caf\\'e9\\par}") }),
  ],
  links: [buildMppLink(2, 3, { 9: encodeDays(1) })],
  resources: [{ 27: encodeIntegers(1), 1: encodeText('Crew'), 298: true, 6: encodeDouble(50) }],
  assignments: [{ 0: encodeIntegers(1), 1: encodeIntegers(2), 2: encodeIntegers(1), 7: encodeDouble(5000) }],
  calendars: [buildMppCalendar(1, 'Standard', { 8: Buffer.concat(Array(7).fill(encodeDay('inherited'))) })],
  lookupValues: [{ 0: encodeIntegers(1), 22: encodeText('South') }],
  aliases: { 51: 'Zone' },
};
