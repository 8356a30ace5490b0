import type { Job } from '../../jobs/job';
import { refuseMpp } from './mpp-errors';
import type { MppStorage } from './mpp-storage';
import { decodeInteger, sliceView } from './mpp-values';

export interface TableDefinition {
  storageName: string;
  /** Added to a base key, this gives the `Props` keys of the table's field maps. */
  number: number;
  uidField: number;
}

/** One entry of a field map, which gives the location of a field in this file. */
export interface Field {
  id: number;
  type: number;
  /** 0 for the `Fixed` streams, 1 for the `Fixed2` streams. */
  blockIndex: number;
  /** The field's bit in the block's bitmap. */
  bitIndex: number;
  /** Undefined for a flag, and for a field in the variable data. */
  fixedOffset: number | undefined;
  byteCount: number;
}

export interface Row {
  uid: number;
  getValue(fieldId: number): DataView | undefined;
  /** Returns undefined when the file's version has no such field. */
  getFlag(fieldId: number): boolean | undefined;
}

export interface Table {
  fields: Map<number, Field>;
  /** Without deleted and blank rows. */
  rows: Row[];
  hasVariableValues(fieldId: number): boolean;
}

/** A `FixedMeta` stream, with an item for each row, and the `FixedData` stream that the items point into. */
interface Block {
  meta: DataView;
  data: DataView;
  itemByteCount: number;
  /** Reliable only in the first block. */
  itemCount: number;
}

/** The values in `Var2Data`, by field ID and then by row UID. */
type VariableValues = Map<number, Map<number, DataView>>;

const FIELD_MAP_KEY = { firstBlock: 0x03000000, bothBlocks: 0x00020000 };
const FIELD_ENTRY = { offset: 4, storageKind: 8, id: 12, type: 20, size: 22, byteCount: 28 };
const FIXED_STORAGE_KIND = 10;
const META = { magic: 0xfadfadba, count: 8, fixedItems: 16, variableItems: 24 };
const FIXED_ITEM = { dataOffset: 4, bitmap: 8, deletedOrBlankFlags: 2 | 4 };
const VARIABLE_ITEM = { dataOffset: 4, fieldId: 8, byteCount: 12 };
const MAX_ROW_COUNT = 500_000;
const BATCH_SIZE = 1000;
const EMPTY_STREAM = new DataView(new ArrayBuffer(0));

function parseFieldMap(fieldMap: DataView, firstBlockCount: number): Field[] {
  const fields: Field[] = [];
  for (let index = 0; index < fieldMap.byteLength / FIELD_ENTRY.byteCount; index++) {
    const offset = index * FIELD_ENTRY.byteCount;
    const isFixed = fieldMap.getUint32(offset + FIELD_ENTRY.storageKind, true) === FIXED_STORAGE_KIND;
    fields.push({
      id: fieldMap.getUint16(offset + FIELD_ENTRY.id, true),
      type: fieldMap.getUint16(offset + FIELD_ENTRY.type, true),
      blockIndex: index < firstBlockCount ? 0 : 1,
      bitIndex: index < firstBlockCount ? index : index - firstBlockCount,
      fixedOffset: isFixed ? fieldMap.getUint16(offset + FIELD_ENTRY.offset, true) : undefined,
      byteCount: fieldMap.getUint16(offset + FIELD_ENTRY.size, true),
    });
  }
  return fields;
}

/** Stale items can follow those that the header counts. */
function getItemCount(meta: DataView): number {
  if (meta.getUint32(0, true) !== META.magic) refuseMpp('damaged');
  return meta.getUint32(META.count, true);
}

function readBlock(storage: MppStorage, pathPrefix: string, fieldCount: number): Block {
  const meta = storage.findStream(`${pathPrefix}Meta`) ?? refuseMpp('damaged');
  return {
    meta: sliceView(meta, META.fixedItems),
    data: storage.findStream(`${pathPrefix}Data`) ?? EMPTY_STREAM,
    itemByteCount: FIXED_ITEM.bitmap + 1 + Math.floor(fieldCount / 8),
    itemCount: getItemCount(meta),
  };
}

export function* readVariableValues(storage: MppStorage, storageName: string): Job<VariableValues> {
  const meta = storage.findStream(`${storageName}/VarMeta`) ?? refuseMpp('damaged');
  const data = storage.findStream(`${storageName}/Var2Data`) ?? EMPTY_STREAM;
  const values: VariableValues = new Map();
  const itemCount = getItemCount(meta);
  let totalByteCount = 0;
  for (let index = 0; index < itemCount; index++) {
    const itemOffset = META.variableItems + index * VARIABLE_ITEM.byteCount;
    const dataOffset = meta.getUint32(itemOffset + VARIABLE_ITEM.dataOffset, true);
    const fieldId = meta.getUint16(itemOffset + VARIABLE_ITEM.fieldId, true);
    const value = sliceView(data, dataOffset + 4, data.getUint32(dataOffset, true));
    // Overlapping values could make a small file expand without bound.
    totalByteCount += value.byteLength;
    if (totalByteCount > data.byteLength) refuseMpp('damaged');
    if (!values.has(fieldId)) values.set(fieldId, new Map());
    values.get(fieldId)!.set(meta.getInt32(itemOffset, true), value);
    if (index % BATCH_SIZE === 0) yield;
  }
  return values;
}

function getBit(blocks: Block[], rowIndex: number, { blockIndex, bitIndex }: Field): boolean {
  const { meta, itemByteCount } = blocks[blockIndex];
  return (meta.getUint8(rowIndex * itemByteCount + FIXED_ITEM.bitmap + (bitIndex >> 3)) & (1 << (bitIndex % 8))) !== 0;
}

function getFixedValue(blocks: Block[], rowIndex: number, field: Field): DataView {
  const { meta, data, itemByteCount } = blocks[field.blockIndex];
  const recordOffset = meta.getUint32(rowIndex * itemByteCount + FIXED_ITEM.dataOffset, true);
  return sliceView(data, recordOffset + field.fixedOffset!, field.byteCount);
}

/** Reads a table by the file's own field maps, which differ between versions of Project and between files. */
export function* readTable(storage: MppStorage, { storageName, number, uidField }: TableDefinition): Job<Table> {
  const firstMap = storage.props.get(FIELD_MAP_KEY.firstBlock + number) ?? refuseMpp('damaged');
  const firstBlockCount = Math.floor(firstMap.byteLength / FIELD_ENTRY.byteCount);
  const fieldList = parseFieldMap(storage.props.get(FIELD_MAP_KEY.bothBlocks + number) ?? firstMap, firstBlockCount);
  const fields = new Map(fieldList.map((field) => [field.id, field]));
  if (fields.get(uidField)?.fixedOffset === undefined) refuseMpp('damaged');
  const blocks = [readBlock(storage, `${storageName}/Fixed`, firstBlockCount)];
  if (fieldList.length > firstBlockCount) {
    blocks.push(readBlock(storage, `${storageName}/Fixed2`, fieldList.length - firstBlockCount));
  }
  const variableValues = yield* readVariableValues(storage, storageName);

  const createRow = (rowIndex: number, uid: number): Row => ({
    uid,
    getValue(fieldId) {
      const field = fields.get(fieldId);
      if (field?.fixedOffset === undefined) return variableValues.get(fieldId)?.get(uid);
      return getFixedValue(blocks, rowIndex, field);
    },
    getFlag(fieldId) {
      const field = fields.get(fieldId);
      return field && getBit(blocks, rowIndex, field);
    },
  });
  const rows: Row[] = [];
  const { meta, itemCount, itemByteCount } = blocks[0];
  if (itemCount > MAX_ROW_COUNT) refuseMpp('damaged');
  for (let index = 0; index < itemCount; index++) {
    if (index % BATCH_SIZE === 0) yield;
    if (meta.getUint8(index * itemByteCount) & FIXED_ITEM.deletedOrBlankFlags) continue;
    const uid = decodeInteger(getFixedValue(blocks, index, fields.get(uidField)!)) ?? -1;
    if (uid >= 0) rows.push(createRow(index, uid));
  }
  return { fields, rows, hasVariableValues: (fieldId) => variableValues.has(fieldId) };
}
